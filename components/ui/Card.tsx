import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.cardBackground,
    boxShadow: SHADOWS.card,
  },
}));
