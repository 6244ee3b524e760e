import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFormatter } from '@/context/LocaleContext';
import { useSaveVisit } from '@/hooks/useSaveVisit';
import { isDoneAheadOfSchedule } from '@/lib/schedule/visitDetails';
import type { Visit } from '@domain/appraisal';

interface MarkVisitDoneSheetProps {
  isVisible: boolean;
  appraisalId: string;
  visit: Visit;
  onClose: () => void;
}

export function MarkVisitDoneSheet({
  isVisible,
  appraisalId,
  visit,
  onClose,
}: MarkVisitDoneSheetProps): ReactNode {
  const { t } = useTranslation(['schedule', 'submit']);
  const { formatRelativeDateTime } = useFormatter();
  const saveVisit = useSaveVisit();
  const doneVisit: Visit = { ...visit, status: 'done' };

  function markDone(): void {
    onClose();
    void saveVisit(appraisalId, doneVisit);
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('submit:visit.title')}
      message={t('submit:visit.message', { date: formatRelativeDateTime(visit.startsAt) })}
      confirmLabel={t('submit:visit.confirm')}
      onConfirm={markDone}
      onClose={onClose}
    >
      {isDoneAheadOfSchedule(doneVisit, new Date()) && (
        <Banner tone="warning" icon="calendar" message={t('markDone.movedToToday')} />
      )}
    </ConfirmSheet>
  );
}
