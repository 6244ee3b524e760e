import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/spacing';
import type { Appearance } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';

interface CountTile extends Appearance {
  label: string;
  count: number;
  onPress: () => void;
}

const MIN_TILE_WIDTH = 88;
/** A tile on the narrowest phone fits this many characters in the figure style. */
const MAX_FIGURE_LENGTH = 3;

/** A row of counts that each open a list. With large text the tiles wrap. */
export function CountTiles({ tiles }: { tiles: CountTile[] }): ReactNode {
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const hasLongCount = tiles.some(({ count }) => formatNumber(count).length > MAX_FIGURE_LENGTH);
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, icon, tone, onPress }) => (
        <Card
          key={label}
          accessibilityLabel={`${label}: ${formatNumber(count)}`}
          onPress={onPress}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <IconTile icon={icon} tone={tone} size={32} />
          <View>
            <AppText
              variant={hasLongCount ? 'heading' : 'figure'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatNumber(count)}
            </AppText>
            <AppText variant="meta" color="secondaryText">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: 10 },
});
