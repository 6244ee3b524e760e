import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import type { Appearance } from '@/constants/statusAppearance';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, tone, icon }: Appearance & { label: string }): ReactNode {
  const { colors } = useTheme();
  // The outer row keeps the pill at its content width inside a column.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: colors.tones[tone].tint }]}>
        <Icon name={icon} size={13} tone={tone} />
        <AppText variant="caption" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
