import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls onDismiss, which iOS calls once the modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  const Platform = require('react-native/Libraries/Utilities/Platform').default;
  function Modal({ visible = true, onDismiss, ...props }) {
    const wasVisible = useRef(false);
    useEffect(() => {
      if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// Jest has no layout engine, so FlashList gets a 900-point viewport and 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
