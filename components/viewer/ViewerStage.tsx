import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

/** The dark area behind a page or an image. `overlay` floats over its bottom edge. */
export function ViewerStage({
  overlay,
  children,
}: PropsWithChildren<{ overlay?: ReactNode }>): ReactNode {
  return (
    <View style={styles.stage}>
      {children}
      <View style={styles.overlay}>{overlay}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.insetBackground },
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
