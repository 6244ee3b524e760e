import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/spacing';

export function ChipGroup(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
