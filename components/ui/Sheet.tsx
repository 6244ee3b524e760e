import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SHADOWS, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called on a backdrop tap, a downward drag or Android Back. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS presents no other sheet or picker before then. */
  onDismissed?: () => void;
  titleAccessory?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 80;

export function Sheet({ isVisible, onDismissed, ...panelProps }: SheetProps): ReactNode {
  const wasVisible = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // Modal never calls onDismiss on Android.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyDismissed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismissed}
    >
      <SheetPanel {...panelProps} />
    </Modal>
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
  const { t } = useTranslation();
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
    <GestureHandlerRootView style={styles.root}>
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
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
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: FIXED_COLORS.backdrop },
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
