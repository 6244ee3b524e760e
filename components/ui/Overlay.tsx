import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FIXED_COLORS } from '@/constants/colors';

export interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called on a backdrop tap or Android Back. */
  onClose: () => void;
  /** Called once the overlay is gone. iOS presents no other overlay or picker before then. */
  onDismissed?: () => void;
}

/** The modal layer and backdrop under a sheet or the drawer. */
export function Overlay({
  isVisible,
  title,
  onClose,
  onDismissed,
  children,
}: OverlayProps): ReactNode {
  const { t } = useTranslation();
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
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: FIXED_COLORS.backdrop } });
