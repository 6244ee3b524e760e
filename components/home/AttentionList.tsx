import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DueMarker } from '@/components/list/CardMarkers';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/SectionCard';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useFormatter } from '@/context/LocaleContext';
import { getToday } from '@/lib/format/calendarDays';
import type { AttentionItem } from '@/lib/home/fieldOverview';
import { PAGE_SIZE } from '@domain/limits';

import { AppraisalRow } from './AppraisalRow';

const FIRST_ROW_COUNT = 3;

export function AttentionList({ items }: { items: AttentionItem[] }): ReactNode {
  const { t } = useTranslation('home');
  const { formatRelativeDateTime } = useFormatter();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);

  function describeNextStep({
    appraisal: { status, visitStartsAt },
    returnComment,
  }: AttentionItem): string {
    if (returnComment) return t('attention.comment', { comment: returnComment });
    if (visitStartsAt === null) return t('attention.needsVisit');
    if (status === 'scheduled')
      return t('attention.visitOn', { date: formatRelativeDateTime(visitStartsAt) });
    return t('attention.needsSubmit');
  }

  return (
    <SectionCard
      title={t('attention.title')}
      icon="alert-circle"
      accessory={String(items.length)}
      layout="rows"
    >
      {items.slice(0, rowCount).map((item) => (
        <AppraisalRow
          key={item.appraisal.id}
          appraisal={item.appraisal}
          detail={describeNextStep(item)}
        >
          {item.appraisal.status === 'returned' && <StatusBadge status="returned" />}
          {item.hasUnmarkedVisit && (
            <Badge tone="warning" icon="calendar" label={t('attention.visitUnmarked')} />
          )}
          <DueMarker appraisal={item.appraisal} today={getToday()} isUrgentOnly />
        </AppraisalRow>
      ))}
      {items.length > rowCount && (
        <Button
          variant="text"
          isCompact
          label={t('attention.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
}
