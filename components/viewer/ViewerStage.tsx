import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COLORS, FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';

interface ViewerStageProps extends PropsWithChildren {
  /** Floats over the bottom edge. */
  caption?: string;
  /** Float over the bottom right corner. */
  buttons: ReactNode;
}

/** The dark area behind a page or an image. */
export function ViewerStage({ caption, buttons, children }: ViewerStageProps): ReactNode {
  return (
    <View style={styles.stage}>
      {children}
      {caption !== undefined && (
        <View style={styles.caption}>
          <AppText variant="caption" aria-live="polite" style={styles.captionText}>
            {caption}
          </AppText>
        </View>
      )}
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.insetBackground },
  caption: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.brandBackground,
    pointerEvents: 'none',
  },
  captionText: { color: FIXED_COLORS.brandForeground },
  buttons: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});
