import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  message: string;
}

/** While active, asks before Back, a swipe or Android Back leaves the screen. */
export function DiscardGuard({ isActive, title, message }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('actions.keepEditing')}
      isDestructive
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
