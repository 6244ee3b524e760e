import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '@/device/DateTimePicker';
import { PdfView } from '@/device/PdfView';
import { PinMap } from '@/device/PinMap';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe('PdfView', () => {
  it.each([
    ['password_required', 'Password required or incorrect password.'],
    ['unreadable', 'Load pdf failed. path=/1.pdf'],
  ])('reports %s when the library says "%s"', (expectedCode, message) => {
    const onError = jest.fn();
    render(<PdfView uri="file:///1.pdf" scale={1} onError={onError} />);

    screen.root.props.onError(new Error(message));

    expect(onError).toHaveBeenCalledWith(expectedCode);
  });

  it('does not trust every certificate', () => {
    render(<PdfView uri="file:///1.pdf" scale={1} />);

    expect(screen.root).toHaveProp('trustAllCerts', false);
  });
});

describe('PinMap', () => {
  const pin = { lat: 10, lng: -74 };

  it('reports the new position when the marker is dragged', () => {
    const onPinChange = jest.fn();
    render(
      <PinMap defaultCenter={pin} pin={pin} accuracyCircle={null} onPinChange={onPinChange} />,
    );

    fireEvent(screen.UNSAFE_getByType('Marker'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 11, longitude: -75 } },
    });

    expect(onPinChange).toHaveBeenCalledWith({ lat: 11, lng: -75 });
  });

  it('fixes the marker when the map is read-only', () => {
    render(<PinMap defaultCenter={pin} pin={pin} accuracyCircle={null} />);

    expect(screen.UNSAFE_getByType('Marker')).toHaveProp('draggable', false);
  });
});

describe('DateTimePicker', () => {
  function renderPicker() {
    const handlers = { onChange: jest.fn(), onClose: jest.fn() };
    render(<DateTimePicker mode="date" value={new Date(0)} {...handlers} />);
    const nativeProps =
      Platform.OS === 'android'
        ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
        : screen.root.props;
    return { ...handlers, nativeProps };
  }

  it('reports the date when the user chooses one', () => {
    const { nativeProps, onChange } = renderPicker();

    nativeProps.onValueChange({}, new Date(1000));

    expect(onChange).toHaveBeenCalledWith(new Date(1000));
  });

  it('closes without a change when the user dismisses it', () => {
    const { nativeProps, onChange, onClose } = renderPicker();

    nativeProps.onDismiss();

    expect([onClose.mock.calls.length, onChange.mock.calls.length]).toEqual([1, 0]);
  });
});
