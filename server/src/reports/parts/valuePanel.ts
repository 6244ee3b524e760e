import { getCountry } from '../../domain/countries';
import { formatCalendarDate } from '../../domain/forms/fieldFormat';
import { formatMoney } from '../../domain/numbers/numberFormat';
import { formatAmountSentence, formatRateEquation } from '../../domain/valuation/amountFormat';
import type { Canvas } from '../pdf/canvas';
import type { Block } from '../pdf/pagination';
import { COLORS, TEXT_STYLES, type TextStyle } from '../pdf/styles';
import type { ReportContent } from '../reportContent';

interface PanelLine {
  text: string;
  style: TextStyle;
}

const PADDING = 16;
const LINE_GAP = 2;

function listAmountLines(canvas: Canvas, content: ReportContent, width: number): PanelLine[] {
  const { valuation, countryCode, locale, text } = content;
  const { currencyCode, secondaryCurrencyCode = currencyCode } = getCountry(countryCode);
  const { localAmount, secondaryAmount } = valuation.concluded ?? {};
  const figure = localAmount
    ? formatMoney(localAmount, currencyCode, locale)
    : text.valuation.pending;
  const lines: PanelLine[] = [
    { text: figure, style: canvas.shrinkToFit(figure, TEXT_STYLES.figure, width) },
  ];
  if (localAmount) {
    lines.push({
      text: formatAmountSentence(localAmount, currencyCode, countryCode),
      style: TEXT_STYLES.body,
    });
  }
  if (!secondaryAmount) return lines;

  const secondaryFigure = formatMoney(secondaryAmount, secondaryCurrencyCode, locale);
  lines.push(
    { text: secondaryFigure, style: TEXT_STYLES.title },
    {
      text: formatAmountSentence(secondaryAmount, secondaryCurrencyCode, countryCode),
      style: TEXT_STYLES.body,
    },
  );
  if (valuation.exchangeRate) {
    const { rateDate } = valuation.exchangeRate;
    const equation = formatRateEquation(valuation.exchangeRate, countryCode, locale);
    lines.push({
      text: text.valuation.formatRate(equation, formatCalendarDate(rateDate, locale)),
      style: TEXT_STYLES.label,
    });
  }
  return lines;
}

/** The concluded value in figures and words, in the country's currency and its second unit. */
export function createValuePanel(canvas: Canvas, content: ReportContent): Block {
  const width = canvas.width - 2 * PADDING;
  const { currencyCode } = getCountry(content.countryCode);
  const title = `${content.text.valuation.concludedValue} · ${currencyCode}`.toUpperCase();
  const lines = [
    { text: title, style: TEXT_STYLES.labelStrong },
    ...listAmountLines(canvas, content, width),
  ];
  const height = lines.reduce(
    (sum, { text, style }) => sum + canvas.measureHeight(text, style, width) + LINE_GAP,
    2 * PADDING - LINE_GAP,
  );
  return {
    height: height + 24,
    draw(y) {
      const top = y + 12;
      canvas.document.rect(canvas.left, top, canvas.width, height).fill(COLORS.surface);
      canvas.document.rect(canvas.left, top, 3, height).fill(COLORS.accent);
      let lineY = top + PADDING;
      for (const { text, style } of lines) {
        lineY =
          canvas.drawText(text, style, { x: canvas.left + PADDING, y: lineY, width }) + LINE_GAP;
      }
    },
  };
}
