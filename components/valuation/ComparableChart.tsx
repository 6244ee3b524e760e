import { formatFractionAsPercent } from '@domain/numbers/numberFormat';
import { layOutComparableChart } from '@domain/valuation/comparableChart';
import type { MarketApproach } from '@domain/valuation/marketApproach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/spacing';
import { useLocale } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const DOT_SIZE = 20;

function formatPosition(position: number): `${number}%` {
  return `${position * 100}%`;
}

/** One numbered dot per comparable, at its unit value, around the mean. */
export function ComparableChart({ market }: { market: MarketApproach }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('valuation');
  const { deviceLocaleTag } = useLocale();
  const { points, meanPosition, band } = layOutComparableChart(market);
  const legend = market.variationLimit
    ? t('chart.legendWithLimit', {
        limit: formatFractionAsPercent(market.variationLimit, deviceLocaleTag),
      })
    : t('chart.legend');

  return (
    <View accessible role="img" aria-label={`${t('chart.title')}. ${legend}`} style={styles.chart}>
      <View style={styles.plot}>
        {band && (
          <View
            style={[
              styles.band,
              { left: formatPosition(band.start), width: formatPosition(band.end - band.start) },
            ]}
          />
        )}
        <View style={[styles.mean, { left: formatPosition(meanPosition) }]} />
        {points.map(({ rowIndex, position, isOutsideBand }) => (
          <View
            key={rowIndex}
            style={[
              styles.dot,
              isOutsideBand && styles.outside,
              { left: formatPosition(position) },
            ]}
          >
            <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1}>
              {rowIndex + 1}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="meta" color="secondaryText">
        {legend}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.xs },
  plot: {
    gap: 2,
    paddingVertical: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.pageBackground,
  },
  band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.tones.success.tint },
  mean: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.secondaryText,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  outside: { borderRadius: SPACING.xs, backgroundColor: colors.tones.warning.color },
}));
