import { useRouter } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkVisitDoneSheet } from '@/components/schedule/MarkVisitDoneSheet';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { listSubmitViolations } from '@domain/submitRequirements';

import { SubmitSheet } from './SubmitSheet';

/** The appraiser's next step: schedule the visit, mark it done, then submit. */
export function SubmitBar({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation(['submit', 'appraisal']);
  const { haptics } = useServices();
  const router = useRouter();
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
    else router.push({ pathname: '/visits/edit', params: { appraisalId: appraisal.id } });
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
        <MarkVisitDoneSheet
          isVisible={openSheet === 'visit'}
          appraisalId={appraisal.id}
          visit={plannedVisit}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, maxWidth: '42%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
