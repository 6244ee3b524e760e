import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/navigation/OfflineBanner';
import { Inbox } from '@/components/notifications/Inbox';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';
import { markAllNotificationsRead } from '@/lib/notifications/readMarks';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const session = useSession();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const unreadCount = useUnreadNotificationCount();

  async function markAllRead(): Promise<void> {
    if (await reportAction(markAllNotificationsRead(session))) showToast({ message: t('allRead') });
  }

  return (
    <Screen>
      <Header title={t('title')}>
        <IconButton
          icon="checkmark-done"
          label={t('markAllRead')}
          isDisabled={unreadCount === 0}
          onPress={() => void markAllRead()}
        />
      </Header>
      <OfflineBanner />
      <Inbox />
    </Screen>
  );
}
