import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'tonal' | 'danger' | 'text';
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = variant === 'primary' || variant === 'danger' ? 'onPrimary' : 'primaryText';
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 16 : 18} color={contentColor} />}
      <AppText
        variant={isCompact ? 'metaStrong' : 'cardTitle'}
        color={contentColor}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  outline: {
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surfaceBackground,
  },
  tonal: { backgroundColor: colors.insetBackground },
  danger: { backgroundColor: colors.tones.danger.color },
  text: {},
}));
