import { useRouter } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { useSaveEdit } from '@/hooks/useSaveEdit';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { Visit } from '@domain/appraisal';
import { listSubmitViolations } from '@domain/submitRequirements';

import { SubmitSheet } from './SubmitSheet';

/** The appraiser's next step: schedule the visit, mark it done, then submit. */
export function SubmitBar({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation(['submit', 'appraisal']);
  const { formatRelativeDateTime } = useFormatter();
  const { haptics } = useServices();
  const router = useRouter();
  const saveEdit = useSaveEdit();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'checklist' | 'visit' | null>(null);
  const { appraisal, template } = workspace;
  const violations = useMemo(
    () => listSubmitViolations(appraisal, template),
    [appraisal, template],
  );
  const plannedVisit = appraisal.visits.find((visit) => visit.status === 'planned');
  const needsVisit = violations.some((violation) => violation.code === 'visit_not_done');

  function continueVisit(): void {
    if (plannedVisit) setOpenSheet('visit');
    else router.push({ pathname: '/visit', params: { appraisalId: appraisal.id } });
  }

  async function markVisitDone({ id, appraiserId, ...details }: Visit): Promise<void> {
    setOpenSheet(null);
    const payload = { ...details, status: 'done' as const };
    const isSaved = await saveEdit(appraisal.id, {
      entity: 'visit',
      op: 'upsert',
      entityId: id,
      payload,
    });
    if (isSaved) showToast({ message: t('visit.saved') });
  }

  function startSubmit(): void {
    if (violations.length > 0) haptics.play('warning');
    setOpenSheet('checklist');
  }

  const visitAction = plannedVisit
    ? ({ label: t('visit.markDone'), icon: 'footsteps' } as const)
    : ({ label: t('appraisal:actions.scheduleVisit'), icon: 'calendar' } as const);

  return (
    <BottomBar>
      <Touchable onPress={() => setOpenSheet('checklist')} style={styles.summary}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {violations.length > 0 ? t('missingCount', { count: violations.length }) : t('ready')}
        </AppText>
        <View style={styles.link}>
          <AppText variant="meta" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {t('showChecklist')}
          </AppText>
          <Icon name="chevron-up" size={14} color="secondaryText" />
        </View>
      </Touchable>
      {needsVisit ? (
        <Button {...visitAction} onPress={continueVisit} style={styles.button} />
      ) : (
        <Button
          label={t('submit')}
          icon="paper-plane"
          onPress={startSubmit}
          style={styles.button}
        />
      )}
      <SubmitSheet
        isVisible={openSheet === 'checklist'}
        workspace={workspace}
        violations={violations}
        onFixVisit={continueVisit}
        onClose={() => setOpenSheet(null)}
      />
      {plannedVisit && (
        <ConfirmSheet
          isVisible={openSheet === 'visit'}
          title={t('visit.title')}
          message={t('visit.message', { date: formatRelativeDateTime(plannedVisit.startsAt) })}
          confirmLabel={t('visit.confirm')}
          onConfirm={() => void markVisitDone(plannedVisit)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, maxWidth: '42%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: { flex: 1, marginLeft: SPACING.sm },
});
