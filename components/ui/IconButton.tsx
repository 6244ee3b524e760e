import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  variant?: 'tonal' | 'primary' | 'plain';
  tone?: Tone;
  /** Shown in a corner when above 0. */
  badgeCount?: number;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  tone,
  badgeCount = 0,
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} tone={tone} color={variant === 'primary' ? 'onPrimary' : 'primaryText'} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
  tonal: { backgroundColor: colors.insetBackground },
  primary: { backgroundColor: colors.primary },
  plain: {},
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.danger.color,
  },
}));
