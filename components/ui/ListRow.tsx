import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Text or an element at the end. A pressable row defaults to a chevron; null removes it. */
  accessory?: ReactNode;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  accessory,
  isSelected,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={isDestructive ? 'danger' : undefined}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="meta" color="secondaryText" numberOfLines={4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {typeof accessory === 'string' ? (
        <AppText variant="meta" color="secondaryText" style={styles.accessoryText}>
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
      {isSelected && <Icon name="checkmark-circle" size={22} />}
      {onPress && accessory === undefined && isSelected === undefined && (
        <Icon name="chevron-forward" size={18} />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  accessoryText: { maxWidth: '50%', textAlign: 'right' },
});
