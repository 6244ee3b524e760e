import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import type { Appearance } from '@/constants/statusAppearance';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface BannerProps extends Appearance, PropsWithChildren {
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** A thin strip from edge to edge, for use under a header. */
  isFullWidth?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  isFullWidth,
  children,
}: BannerProps): ReactNode {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <View
      style={[styles.banner, isFullWidth ? styles.fullWidth : styles.rounded, { backgroundColor }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {title !== undefined && (
            <AppText variant="bodyStrong" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText variant={title ? 'meta' : 'metaStrong'} tone={title ? undefined : tone}>
            {message}
          </AppText>
        </View>
        {children}
        {action && <Button {...action} variant="outline" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.sm },
  rounded: { padding: SPACING.md, borderRadius: RADII.input },
  fullWidth: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  body: { flex: 1, gap: SPACING.sm },
  action: { alignSelf: 'flex-start' },
});
