import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';

export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => word.charAt(0).toUpperCase());
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="heading" color="onPrimary" allowFontScaling={false}>
        {initials.join('')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
