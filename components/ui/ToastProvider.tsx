import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { type Toast, ToastContext } from '@/context/ToastContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and the detail screen's action bar. */
const BOTTOM_OFFSET = 84;
const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback(
    (nextToast: Toast) => {
      if (nextToast.kind !== 'info')
        haptics.play(nextToast.kind === 'error' ? 'warning' : 'success');
      AccessibilityInfo.announceForAccessibility(nextToast.message);
      setToast(nextToast);
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.toast,
            !toast.action && styles.passive,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <Icon name={ICONS[toast.kind ?? 'success']} color="onPrimary" />
          <AppText variant="bodyStrong" color="onPrimary" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <AppText variant="label" color="onPrimary">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.sheet,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
