import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/navigation/OfflineBanner';
import { Inbox } from '@/components/notifications/Inbox';
import { UnreadBar } from '@/components/notifications/UnreadBar';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  return (
    <Screen>
      <Header title={t('title')} />
      <UnreadBar />
      <OfflineBanner />
      <Inbox />
    </Screen>
  );
}
