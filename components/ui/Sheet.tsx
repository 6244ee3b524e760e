import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SHADOWS, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Overlay, type OverlayProps } from './Overlay';

interface SheetProps extends OverlayProps {
  titleAccessory?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 80;

export function Sheet({ isVisible, onDismissed, ...panelProps }: SheetProps): ReactNode {
  return (
    <Overlay
      isVisible={isVisible}
      title={panelProps.title}
      onClose={panelProps.onClose}
      onDismissed={onDismissed}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  titleAccessory,
  footer,
  children,
}: Omit<SheetProps, 'isVisible' | 'onDismissed'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offsetY.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) onClose();
      offsetY.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              {titleAccessory}
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.sheet,
  },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
