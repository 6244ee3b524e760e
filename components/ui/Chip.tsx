import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  count?: number;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

/** The pill is 34 high inside a 44 touch target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  isSelected,
  onPress,
  count,
  icon,
  role = 'radio',
  isDisabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatNumber } = useFormatter();
  const color = isSelected ? 'onPrimary' : 'primaryText';

  function handlePress(): void {
    haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="metaStrong" color={color} style={styles.label}>
          {label}
          {count !== undefined && (
            <AppText variant="meta" color={isSelected ? 'onPrimary' : 'secondaryText'}>
              {` ${formatNumber(count)}`}
            </AppText>
          )}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', minWidth: MIN_TOUCH_SIZE, paddingVertical: 5 },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceBackground,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
