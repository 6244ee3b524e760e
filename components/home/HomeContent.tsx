import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useErrorText } from '@/hooks/useErrorText';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncState } from '@/hooks/useSyncState';

import { Greeting } from './Greeting';
import { HomeSkeleton } from './HomeSkeleton';

interface HomeContentProps<Data> {
  query: UseQueryResult<Data>;
  /** Before the first sync has finished, empty data means "not downloaded" rather than "no work". */
  isEmpty: (data: Data) => boolean;
  renderData: (data: Data) => ReactNode;
  hasFeatureCard?: boolean;
}

/** The greeting, pull to refresh, and the loading and error states of a Home that reads SQLite. */
export function HomeContent<Data>({
  query,
  isEmpty,
  renderData,
  hasFeatureCard,
}: HomeContentProps<Data>): ReactNode {
  const { describeError, describeErrorCode } = useErrorText();
  const { isRefreshing, syncNow } = useManualSync();
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);
  const syncErrorCode = useSyncState((state) => (state.isSyncing ? null : state.errorCode));
  const { data, error, refetch } = query;

  function renderContent(): ReactNode {
    if (error) return <ErrorState message={describeError(error)} onRetry={() => void refetch()} />;
    if (data && (hasSynced || !isEmpty(data))) return renderData(data);
    if (!data || !syncErrorCode) return <HomeSkeleton hasFeatureCard={hasFeatureCard} />;
    return <ErrorState message={describeErrorCode(syncErrorCode)} onRetry={() => void syncNow()} />;
  }

  return (
    <ScrollContent isRefreshing={isRefreshing} onRefresh={() => void syncNow()}>
      <Greeting />
      {renderContent()}
    </ScrollContent>
  );
}
