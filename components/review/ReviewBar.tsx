import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useReviewDecision } from '@/hooks/useReviewDecision';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { Decision } from '@/lib/review/decision';

import { ApproveSheet } from './ApproveSheet';
import type { Evidence } from './evidence';
import { ReturnSheet } from './ReturnSheet';
import { ReviewSummary } from './ReviewSummary';
import { useReviewFindings } from './useReviewFindings';
import { useValueText } from './useValueText';

/** The specialist's summary and decision. Mount it with the review round as its key. */
export function ReviewBar({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation('review');
  const router = useRouter();
  const { appraisal } = workspace;
  const findings = useReviewFindings(workspace);
  const valueText = useValueText(workspace);
  const sendDecision = useReviewDecision(appraisal);
  const [openSheet, setOpenSheet] = useState<'summary' | 'approve' | 'return' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function confirmDecision(decision: Decision): void {
    // A second tap can land while the sheet fades out.
    if (openSheet === null) return;
    closeSheet();
    sendDecision(decision);
  }

  function openEvidence(evidence: Evidence): void {
    closeSheet();
    router.setParams({ field: undefined, photoIds: undefined, ...evidence });
  }

  const isResubmission = appraisal.reviewRound > 1;
  return (
    <BottomBar>
      <View style={styles.column}>
        <Touchable onPress={() => setOpenSheet('summary')} style={styles.summary}>
          <View style={styles.value}>
            <AppText variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {valueText.value}
            </AppText>
            <View style={styles.link}>
              <AppText
                variant="meta"
                color="secondaryText"
                maxFontSizeMultiplier={1.3}
                style={styles.linkText}
              >
                {t(isResubmission ? 'summary.openWithChanges' : 'summary.open')}
              </AppText>
              <Icon name="chevron-up" size={14} color="secondaryText" />
            </View>
          </View>
          {findings.length > 0 ? (
            <Badge
              tone="warning"
              icon="warning"
              label={t('summary.warningCount', { count: findings.length })}
            />
          ) : (
            <Badge tone="success" icon="checkmark-circle" label={t('summary.noWarnings')} />
          )}
        </Touchable>
        <View style={styles.buttons}>
          <Button
            variant="outline"
            icon="arrow-undo"
            label={t('decision.return')}
            onPress={() => setOpenSheet('return')}
            style={styles.button}
          />
          <Button
            icon="checkmark"
            label={t('decision.approve')}
            onPress={() => setOpenSheet('approve')}
            style={styles.button}
          />
        </View>
      </View>
      <Sheet
        isVisible={openSheet === 'summary'}
        title={t('summary.title')}
        titleAccessory={
          isResubmission && (
            <Badge
              tone="review"
              icon="repeat"
              label={t('summary.round', { round: appraisal.reviewRound })}
            />
          )
        }
        onClose={closeSheet}
      >
        <ReviewSummary
          workspace={workspace}
          valueText={valueText}
          findings={findings}
          onOpenEvidence={openEvidence}
        />
      </Sheet>
      <ApproveSheet
        isVisible={openSheet === 'approve'}
        appraisal={appraisal}
        valueText={valueText}
        findings={findings}
        onApprove={() => confirmDecision({ action: 'approve', comment: null })}
        onClose={closeSheet}
      />
      <ReturnSheet
        isVisible={openSheet === 'return'}
        appraisal={appraisal}
        findings={findings}
        onReturn={(comment) => confirmDecision({ action: 'return', comment })}
        onClose={closeSheet}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.sm, marginTop: -SPACING.sm },
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  linkText: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
