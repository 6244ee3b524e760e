import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSaveVisit } from '@/hooks/useSaveVisit';
import type { ScheduledVisit } from '@domain/schedule';

import { MarkVisitDoneSheet } from './MarkVisitDoneSheet';

interface VisitMenuProps {
  visit: ScheduledVisit;
  isVisible: boolean;
  onClose: () => void;
}

export function VisitMenu({ visit, isVisible, onClose }: VisitMenuProps): ReactNode {
  const { t } = useTranslation('schedule');
  const router = useRouter();
  const saveVisit = useSaveVisit();
  const [confirmation, setConfirmation] = useState<'done' | 'cancel' | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);
  const appraisalId = visit.appraisal.id;

  function cancelVisit(): void {
    closeConfirmation();
    void saveVisit(appraisalId, { ...visit, status: 'cancelled' });
  }

  const editAction: SheetAction = {
    icon: 'create',
    label: t('editor.editTitle'),
    onPress: () =>
      router.push({ pathname: '/visits/edit', params: { appraisalId, visitId: visit.id } }),
  };
  const plannedActions: SheetAction[] = [
    {
      icon: 'checkmark-circle',
      label: t('markDone.action'),
      onPress: () => setConfirmation('done'),
    },
    editAction,
    {
      icon: 'close-circle',
      label: t('cancel.action'),
      isDestructive: true,
      onPress: () => setConfirmation('cancel'),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={visit.appraisal.address}
        actions={visit.status === 'planned' ? plannedActions : [editAction]}
        onClose={onClose}
      />
      <MarkVisitDoneSheet
        isVisible={confirmation === 'done'}
        appraisalId={appraisalId}
        visit={visit}
        onClose={closeConfirmation}
      />
      <ConfirmSheet
        isVisible={confirmation === 'cancel'}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        onConfirm={cancelVisit}
        onClose={closeConfirmation}
      />
    </>
  );
}
