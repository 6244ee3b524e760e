import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/spacing';
import type { Appearance } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface HistoryEntryProps extends Appearance, PropsWithChildren {
  title: string;
  authorName: string;
  at: string;
  isLast: boolean;
}

export function HistoryEntry({
  icon,
  tone,
  title,
  authorName,
  at,
  isLast,
  children,
}: HistoryEntryProps): ReactNode {
  const styles = useStyles();
  const { formatDateTime } = useFormatter();
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={34} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="meta" color="secondaryText">
            {authorName} · {formatDateTime(at)}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: SPACING.xs, backgroundColor: colors.divider },
  content: { flex: 1, gap: SPACING.sm },
  spaced: { paddingBottom: SPACING.lg },
}));
