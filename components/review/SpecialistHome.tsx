import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTiles } from '@/components/home/CountTiles';
import { HomeContent } from '@/components/home/HomeContent';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { STATUS_APPEARANCE, SYNC_APPEARANCE } from '@/constants/statusAppearance';
import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useNow } from '@/hooks/useNow';
import { readReviewOverview, type ReviewOverview } from '@/lib/review/reviewQueue';
import type { AppraisalStatus } from '@domain/appraisal';
import { PAGE_SIZE } from '@domain/limits';

import { RecentDecisions } from './RecentDecisions';
import { NextReviewCard, ReviewQueue } from './ReviewQueue';

const FIRST_QUEUE_LIMIT = 6;

export function SpecialistHome(): ReactNode {
  const { user } = useSession();
  const [queueLimit, setQueueLimit] = useState(FIRST_QUEUE_LIMIT);
  const query = useLocalQuery({
    key: ['reviewOverview', queueLimit],
    topics: ['summaries', 'queue'],
    keepsPreviousData: true,
    read: (reader) => readReviewOverview(reader, user.id, queueLimit),
  });

  return (
    <HomeContent
      query={query}
      isEmpty={(overview) => overview.queueCount === 0}
      renderData={(overview) => (
        <Overview overview={overview} onShowMore={() => setQueueLimit(queueLimit + PAGE_SIZE)} />
      )}
    />
  );
}

function Overview(props: { overview: ReviewOverview; onShowMore: () => void }): ReactNode {
  const { t } = useTranslation('review');
  const { describeErrorCode } = useErrorText();
  const router = useRouter();
  const now = useNow();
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
        <NextReviewCard appraisal={nextAppraisal} now={now} />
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
          now={now}
          remainingCount={queueCount - queue.length}
          onShowMore={props.onShowMore}
        />
      )}
      {decisions.length > 0 && <RecentDecisions appraisals={decisions} />}
    </>
  );
}
