import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/context/LocaleContext';
import { useNow } from '@/hooks/useNow';
import { useStoredVisits } from '@/hooks/useScheduledVisits';
import { getDayRange } from '@/lib/schedule/periods';
import { isDoneAheadOfSchedule } from '@/lib/schedule/visitDetails';
import type { Visit } from '@domain/appraisal';
import { getVisitEndMs, listOverlappingVisits } from '@domain/schedule';

/** None of these blocks the save. */
export function VisitWarnings({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatTime } = useFormatter();
  const now = useNow();
  // A visit lasts at most a day, so only the neighboring days can overlap it.
  const nearbyVisits = useStoredVisits(getDayRange(subDays(visit.startsAt, 1), 3)).data ?? [];
  const overlapLines = listOverlappingVisits(visit, nearbyVisits).map(
    (other) =>
      `${formatTime(other.startsAt)} – ${formatTime(new Date(getVisitEndMs(other)))} · ${other.appraisal.address}`,
  );
  const isPast = visit.status === 'planned' && getVisitEndMs(visit) < now.getTime();
  return (
    <>
      {overlapLines.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title={t('overlap')}
          message={overlapLines.join('\n')}
        />
      )}
      {isPast && <Banner tone="warning" icon="time" message={t('editor.inPast')} />}
      {isDoneAheadOfSchedule(visit, now) && (
        <Banner tone="warning" icon="calendar" message={t('markDone.movedToToday')} />
      )}
    </>
  );
}
