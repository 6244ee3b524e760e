import { formatFractionAsPercent } from '../../domain/numbers/numberFormat';
import { layOutComparableChart } from '../../domain/valuation/comparableChart';
import type { MarketApproach } from '../../domain/valuation/marketApproach';
import type { Canvas } from '../pdf/canvas';
import type { Block } from '../pdf/pagination';
import { COLORS, TEXT_STYLES } from '../pdf/styles';
import type { ReportContent } from '../reportContent';

const ROW_HEIGHT = 12;
const NUMBER_WIDTH = 22;
const MARGIN = 10;
const LEGEND_HEIGHT = 18;

/** One row per comparable, with a dot at its unit value. */
export function createComparableChart(
  canvas: Canvas,
  market: MarketApproach,
  { text, locale }: ReportContent,
): Block {
  const { points, meanPosition, band } = layOutComparableChart(market);
  const { document } = canvas;
  const plotLeft = canvas.left + NUMBER_WIDTH;
  const plotWidth = canvas.width - NUMBER_WIDTH;
  const plotHeight = points.length * ROW_HEIGHT;
  const getX = (position: number): number => plotLeft + position * plotWidth;
  const limit = market.variationLimit && formatFractionAsPercent(market.variationLimit, locale);
  return {
    height: MARGIN + plotHeight + LEGEND_HEIGHT + MARGIN,
    draw(y) {
      const top = y + MARGIN;
      document.rect(plotLeft, top, plotWidth, plotHeight).fill(COLORS.surface);
      if (band) {
        document
          .rect(getX(band.start), top, getX(band.end) - getX(band.start), plotHeight)
          .fill(COLORS.band);
      }
      document.rect(getX(meanPosition) - 0.5, top, 1, plotHeight).fill(COLORS.text);
      points.forEach(({ rowIndex, position, isOutsideBand }, index) => {
        const rowY = top + index * ROW_HEIGHT;
        const numberBox = { x: canvas.left + 5, y: rowY, width: NUMBER_WIDTH };
        canvas.drawText(String(rowIndex + 1), TEXT_STYLES.label, numberBox);
        document
          .circle(getX(position), rowY + ROW_HEIGHT / 2, 3)
          .fill(isOutsideBand ? COLORS.warning : COLORS.text);
      });
      canvas.drawText(text.valuation.formatChartLegend(limit), TEXT_STYLES.label, {
        x: plotLeft,
        y: top + plotHeight + 4,
        width: plotWidth,
        align: 'center',
      });
    },
  };
}
