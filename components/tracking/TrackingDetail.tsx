import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/spacing';
import { useErrorText } from '@/hooks/useErrorText';
import type { StoredAppraisal } from '@/hooks/useStoredAppraisal';
import { isUnreachable } from '@/lib/api/apiError';
import type { AppraisalRecord, AppraisalSummary } from '@domain/appraisal';

import { DeliveredValueCard } from './DeliveredValueCard';
import { StageTimeline } from './StageTimeline';
import { TrackingSummaryCard } from './TrackingSummaryCard';

interface TrackingDetailProps {
  stored: StoredAppraisal<AppraisalRecord>;
  /** All that the phone holds of an appraisal that was first pulled after its delivery. */
  summary: AppraisalSummary | null | undefined;
}

export function TrackingDetail({ stored, summary }: TrackingDetailProps): ReactNode {
  const { t } = useTranslation('tracking');
  const router = useRouter();
  const { describeError } = useErrorText();

  switch (stored.status) {
    case 'loading':
      return (
        <>
          {summary && <TrackingSummaryCard appraisal={summary} />}
          <SkeletonGroup>
            {!summary && <Skeleton height={200} radius={RADII.card} />}
            <Skeleton height={420} radius={RADII.section} />
          </SkeletonGroup>
        </>
      );
    case 'not_found':
      return (
        <EmptyState
          icon="file-tray"
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={{ label: t('detail.backToList'), onPress: () => router.dismissTo('/tracking') }}
        />
      );
    case 'error': {
      const { error, retry } = stored;
      const message = isUnreachable(error) ? t('detail.offlineMessage') : describeError(error);
      return (
        <>
          {summary && <TrackingSummaryCard appraisal={summary} />}
          <ErrorState message={message} onRetry={retry} />
        </>
      );
    }
    case 'ready':
      return (
        <>
          <TrackingSummaryCard appraisal={stored.data} />
          {stored.data.status === 'delivered' && <DeliveredValueCard appraisal={stored.data} />}
          <StageTimeline appraisal={stored.data} />
        </>
      );
  }
}
