import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppraisalRow } from '@/components/home/AppraisalRow';
import { DueMarker } from '@/components/list/CardMarkers';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/SectionCard';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getToday } from '@/lib/format/calendarDays';
import { listOverdueSummaries } from '@/lib/tracking/bankFigures';

const ROW_COUNT = 3;

/** The longest overdue appraisals. Renders nothing when none is overdue. */
export function OverdueList({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation('tracking');
  const today = getToday();
  const { data: appraisals = [] } = useLocalQuery({
    key: ['overdueSummaries', today],
    topics: ['summaries'],
    // One extra row tells whether there are more.
    read: (reader) => listOverdueSummaries(reader, today, ROW_COUNT + 1),
  });
  if (appraisals.length === 0) return null;
  return (
    <SectionCard title={t('overview.overdueList')} icon="alarm" layout="rows">
      {appraisals.slice(0, ROW_COUNT).map((appraisal) => (
        <AppraisalRow key={appraisal.id} appraisal={appraisal} detail={appraisal.clientName}>
          <DueMarker appraisal={appraisal} today={today} />
          <StatusBadge status={appraisal.status} />
        </AppraisalRow>
      ))}
      {appraisals.length > ROW_COUNT && (
        <Button variant="text" isCompact label={t('overview.showAllOverdue')} onPress={onShowAll} />
      )}
    </SectionCard>
  );
}
