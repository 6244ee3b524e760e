import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppraisalRow } from '@/components/home/AppraisalRow';
import { FeatureCard } from '@/components/home/FeatureCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/LocaleContext';
import { useOpenAppraisal } from '@/hooks/useOpenAppraisal';
import { countElapsedDays, getToday } from '@/lib/format/calendarDays';
import type { AppraisalSummary } from '@domain/appraisal';
import { countDaysUntilDue } from '@domain/dueDate';

/** From this many days on, the wait is shown as a warning. */
const LONG_WAIT_DAY_COUNT = 3;

interface QueueItemProps {
  appraisal: AppraisalSummary;
  now: Date;
}

interface QueueFacts {
  waitText: string;
  isLongWait: boolean;
  isResubmission: boolean;
  isOverdue: boolean;
}

function useQueueFacts(appraisal: AppraisalSummary, now: Date): QueueFacts {
  const { t } = useTranslation('review');
  const count = countElapsedDays(appraisal.statusChangedAt, now);
  return {
    waitText: count === 0 ? t('home.waitingToday') : t('home.waiting', { count }),
    isLongWait: count >= LONG_WAIT_DAY_COUNT,
    isResubmission: appraisal.reviewRound > 1,
    isOverdue: (countDaysUntilDue(appraisal, getToday()) ?? 0) < 0,
  };
}

export function NextReviewCard({ appraisal, now }: QueueItemProps): ReactNode {
  const { t } = useTranslation('review');
  const openAppraisal = useOpenAppraisal();
  const { waitText, isResubmission, isOverdue } = useQueueFacts(appraisal, now);
  const marks = [isResubmission && t('home.resubmitted'), isOverdue && t('home.overdue')];
  return (
    <FeatureCard
      label={t('home.next')}
      highlight={waitText}
      appraisal={appraisal}
      details={[
        `${appraisal.code} · ${appraisal.bankName}`,
        [appraisal.appraiserName, ...marks].filter(Boolean).join(' · '),
      ]}
      action={{
        label: t('home.start'),
        icon: 'arrow-forward',
        onPress: () => openAppraisal(appraisal.id),
      }}
    />
  );
}

function QueueRow({ appraisal, now }: QueueItemProps): ReactNode {
  const { t } = useTranslation('review');
  const { waitText, isLongWait, isResubmission, isOverdue } = useQueueFacts(appraisal, now);
  return (
    <AppraisalRow appraisal={appraisal} detail={appraisal.appraiserName}>
      <Badge tone={isLongWait ? 'warning' : 'neutral'} icon="hourglass" label={waitText} />
      {isResubmission && <Badge tone="review" icon="repeat" label={t('home.resubmitted')} />}
      {isOverdue && <Badge tone="danger" icon="alarm" label={t('home.overdue')} />}
    </AppraisalRow>
  );
}

interface ReviewQueueProps {
  appraisals: AppraisalSummary[];
  now: Date;
  remainingCount: number;
  onShowMore: () => void;
}

export function ReviewQueue({
  appraisals,
  now,
  remainingCount,
  onShowMore,
}: ReviewQueueProps): ReactNode {
  const { t } = useTranslation('review');
  const { formatNumber } = useFormatter();
  return (
    <SectionCard title={t('home.queue')} icon="list" layout="rows">
      {appraisals.map((appraisal) => (
        <QueueRow key={appraisal.id} appraisal={appraisal} now={now} />
      ))}
      {remainingCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={t('home.showMore', { remainingCount: formatNumber(remainingCount) })}
          onPress={onShowMore}
        />
      )}
    </SectionCard>
  );
}
