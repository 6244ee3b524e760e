import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/context/ToastContext';
import { buildVisitDetails } from '@/lib/schedule/visitDetails';
import type { VisitDetails } from '@domain/change';

import { useSaveEdit } from './useSaveEdit';

/** The returned function confirms the save with a toast, and resolves to false when nothing was saved. */
export function useSaveVisit(): (
  appraisalId: string,
  visit: VisitDetails & { id: string },
) => Promise<boolean> {
  const { t } = useTranslation('schedule');
  const saveEdit = useSaveEdit();
  const showToast = useShowToast();
  return async (appraisalId, visit) => {
    const payload = buildVisitDetails(visit, new Date());
    const isSaved = await saveEdit(appraisalId, {
      entity: 'visit',
      op: 'upsert',
      entityId: visit.id,
      payload,
    });
    if (isSaved) showToast({ message: t(`saved.${visit.status}`) });
    return isSaved;
  };
}
