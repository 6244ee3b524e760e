import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';
import type { AppraisalStatus } from '@domain/appraisal';

export const STAGE_COUNT = 6;

/** Returned and approved are the two outcomes of one stage. */
export const STAGE_NUMBERS: Record<AppraisalStatus, number> = {
  assigned: 1,
  scheduled: 2,
  visited: 3,
  in_review: 4,
  returned: 5,
  approved: 5,
  delivered: 6,
};

export function StageBar({ status }: { status: AppraisalStatus }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stage = STAGE_NUMBERS[status];

  function getSegmentColor(segmentNumber: number): string {
    if (segmentNumber > stage) return colors.divider;
    return segmentNumber === stage && status === 'returned'
      ? colors.tones.danger.color
      : colors.primary;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('stageProgress', { stage, stageCount: STAGE_COUNT })}
      style={styles.bar}
    >
      {Array.from({ length: STAGE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getSegmentColor(index + 1) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
