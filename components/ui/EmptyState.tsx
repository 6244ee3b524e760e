import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="heading" role="heading" style={[styles.text, styles.spaced]}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  spaced: { marginTop: SPACING.md },
});
