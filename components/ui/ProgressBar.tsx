import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({ progress, accessibilityLabel, tone }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = tone
    ? colors.tones[tone]
    : { color: colors.primary, tint: colors.divider };
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
