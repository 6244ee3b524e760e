import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Greeting } from '@/components/home/Greeting';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useErrorText } from '@/hooks/useErrorText';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncState } from '@/hooks/useSyncState';
import { readBankFigures } from '@/lib/tracking/bankFigures';

import { BankFiguresView } from './BankFiguresView';

export function BankHome(): ReactNode {
  const { t } = useTranslation('tracking');
  const { describeError, describeErrorCode } = useErrorText();
  const { isRefreshing, syncNow } = useManualSync();
  const syncErrorCode = useSyncState((state) => (state.isSyncing ? null : state.errorCode));
  const { data: figures, error } = useLocalQuery({
    key: ['bankFigures'],
    topics: ['bankFigures'],
    read: readBankFigures,
  });
  const refresh = (): void => void syncNow();

  function renderContent(): ReactNode {
    if (error) return <ErrorState message={describeError(error)} onRetry={refresh} />;
    if (figures === null && syncErrorCode) {
      return <ErrorState message={describeErrorCode(syncErrorCode)} onRetry={refresh} />;
    }
    if (!figures) return <HomeSkeleton hasFeatureCard={false} />;
    if (figures.stages.some((stage) => stage.appraisalCount > 0)) {
      return <BankFiguresView figures={figures} />;
    }
    return (
      <EmptyState
        icon="stats-chart"
        title={t('overview.emptyTitle')}
        message={t('overview.emptyMessage')}
        action={{ label: t('overview.refresh'), icon: 'refresh', onPress: refresh }}
      />
    );
  }

  return (
    <ScrollContent isRefreshing={isRefreshing} onRefresh={refresh}>
      <Greeting />
      {renderContent()}
    </ScrollContent>
  );
}
