import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

export function ChipRow({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
