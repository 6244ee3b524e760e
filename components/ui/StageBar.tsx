import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';
import type { AppraisalStatus } from '@domain/appraisal';
import { getStageNumber, STAGE_COUNT } from '@domain/status';

export function StageBar({ status }: { status: AppraisalStatus }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stage = getStageNumber(status);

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
