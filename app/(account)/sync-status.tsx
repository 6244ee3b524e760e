import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueList } from '@/components/sync/QueueList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Screen>
      <Header title={t('title')} />
      <QueueList />
    </Screen>
  );
}
