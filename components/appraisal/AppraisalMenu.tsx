import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';

import { AssignmentSheet } from './AssignmentSheet';

export function AppraisalMenu({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation(['appraisal', 'common']);
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<'menu' | 'assignment' | null>(null);
  const { appraisal, isEditable } = workspace;
  const plannedVisit = appraisal.visits.find((visit) => visit.status === 'planned');

  const actions: SheetAction[] = [
    {
      label: t('assignment.title'),
      icon: 'information-circle',
      onPress: () => setOpenSheet('assignment'),
    },
    {
      label: t('actions.openReport'),
      icon: 'document-text',
      onPress: () => router.push(`/report/${appraisal.id}`),
    },
  ];
  if (isEditable) {
    const params = { appraisalId: appraisal.id, visitId: plannedVisit?.id };
    actions.unshift({
      label: t(plannedVisit ? 'actions.editVisit' : 'actions.scheduleVisit'),
      icon: 'calendar',
      onPress: () => router.push({ pathname: '/visits/edit', params }),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={appraisal.code}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <AssignmentSheet
        isVisible={openSheet === 'assignment'}
        appraisal={appraisal}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
