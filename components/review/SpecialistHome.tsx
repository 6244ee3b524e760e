import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTiles } from '@/components/home/CountTiles';
import { Greeting } from '@/components/home/Greeting';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { STATUS_APPEARANCE, SYNC_APPEARANCE } from '@/constants/statusAppearance';
import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useManualSync } from '@/hooks/useManualSync';
import { useSyncState } from '@/hooks/useSyncState';
import { readReviewOverview, type ReviewOverview } from '@/lib/review/reviewQueue';
import type { AppraisalStatus } from '@domain/appraisal';
import { PAGE_SIZE } from '@domain/limits';

import { RecentDecisions } from './RecentDecisions';
import { NextReviewCard, ReviewQueue } from './ReviewQueue';

const FIRST_QUEUE_LIMIT = 6;

export function SpecialistHome(): ReactNode {
  const { user } = useSession();
  const { describeError, describeErrorCode } = useErrorText();
  const { isRefreshing, syncNow } = useManualSync();
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);
  const syncErrorCode = useSyncState((state) => (state.isSyncing ? null : state.errorCode));
  const [queueLimit, setQueueLimit] = useState(FIRST_QUEUE_LIMIT);
  const { data, error, refetch } = useLocalQuery({
    key: ['reviewOverview', queueLimit],
    topics: ['summaries', 'queue'],
    keepsPreviousData: true,
    read: (reader) => readReviewOverview(reader, user.id, queueLimit),
  });

  function renderContent(): ReactNode {
    if (error) return <ErrorState message={describeError(error)} onRetry={() => void refetch()} />;
    if (data && (hasSynced || data.queueCount > 0)) {
      return <Overview overview={data} onShowMore={() => setQueueLimit(queueLimit + PAGE_SIZE)} />;
    }
    if (!data || !syncErrorCode) return <HomeSkeleton />;
    return <ErrorState message={describeErrorCode(syncErrorCode)} onRetry={() => void syncNow()} />;
  }

  return (
    <ScrollContent isRefreshing={isRefreshing} onRefresh={() => void syncNow()}>
      <Greeting />
      {renderContent()}
    </ScrollContent>
  );
}

function Overview(props: { overview: ReviewOverview; onShowMore: () => void }): ReactNode {
  const { t } = useTranslation('review');
  const { describeErrorCode } = useErrorText();
  const router = useRouter();
  const { queue, queueCount, returnedCount, approvedCount, decisions, rejection } = props.overview;
  const [nextAppraisal, ...laterAppraisals] = queue;

  const openList = (status: AppraisalStatus | 'all'): void =>
    router.navigate({ pathname: '/appraisals', params: { status } });
  const buildTile = (status: AppraisalStatus, label: string, count: number) => ({
    ...STATUS_APPEARANCE[status],
    label,
    count,
    onPress: () => openList(status),
  });

  return (
    <>
      {rejection && (
        <Banner
          {...SYNC_APPEARANCE.failed}
          title={t('decision.rejected', { code: rejection.context.code })}
          message={describeErrorCode(rejection.lastError ?? '')}
          action={{ label: t('decision.details'), onPress: () => router.push('/sync-status') }}
        />
      )}
      {nextAppraisal ? (
        <NextReviewCard appraisal={nextAppraisal} />
      ) : (
        <Card>
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={{ label: t('home.emptyAction'), onPress: () => openList('all') }}
          />
        </Card>
      )}
      <CountTiles
        tiles={[
          buildTile('in_review', t('home.toReview'), queueCount),
          buildTile('returned', t('home.returned'), returnedCount),
          buildTile('approved', t('home.approved'), approvedCount),
        ]}
      />
      {laterAppraisals.length > 0 && (
        <ReviewQueue
          appraisals={laterAppraisals}
          remainingCount={queueCount - queue.length}
          onShowMore={props.onShowMore}
        />
      )}
      {decisions.length > 0 && <RecentDecisions appraisals={decisions} />}
    </>
  );
}
