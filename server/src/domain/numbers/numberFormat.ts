import Big from 'big.js';
import { getCurrency } from '../currencies';

interface NumberSeparators {
  decimal: string;
  group: string;
}

const NO_BREAK_SPACE = '\u00A0';
const separatorsByLocale = new Map<string, NumberSeparators>();

/** Taken from a formatted sample, because Hermes on iOS has no formatToParts. */
export function getNumberSeparators(locale: string): NumberSeparators {
  const cachedSeparators = separatorsByLocale.get(locale);
  if (cachedSeparators) return cachedSeparators;
  const marks = new Intl.NumberFormat(locale).format(1234567.5).replace(/\d/g, '');
  const separators = /^\D{3}$/.test(marks)
    ? { group: marks.charAt(0).replace(/\s/, NO_BREAK_SPACE), decimal: marks.charAt(2) }
    : { group: ',', decimal: '.' };
  separatorsByLocale.set(locale, separators);
  return separators;
}

export function formatWithSeparators(value: string, separators: NumberSeparators): string {
  const [integerPart = '', fractionPart] = value.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return fractionPart ? groupedPart + separators.decimal + fractionPart : groupedPart;
}

/** Formats a decimal string without passing through a float. Omit fractionDigits to keep all. */
export function formatDecimal(value: string, locale: string, fractionDigits?: number): string {
  return formatWithSeparators(new Big(value).toFixed(fractionDigits), getNumberSeparators(locale));
}

/** Leaves a number under 10,000 ungrouped, because it may be a year. */
export function formatPlainNumber(value: string, locale: string): string {
  const text = formatDecimal(value, locale);
  return new Big(value).abs().lt(10_000)
    ? text.replace(getNumberSeparators(locale).group, '')
    : text;
}

export function formatMoney(amount: string, currencyCode: string, locale: string): string {
  const { symbol, fractionDigits } = getCurrency(currencyCode);
  return symbol + NO_BREAK_SPACE + formatDecimal(amount, locale, fractionDigits);
}

/** Keeps digits beyond the currency's minor unit, which a price per m² can have. */
export function formatExactMoney(amount: string, currencyCode: string, locale: string): string {
  const { symbol, fractionDigits } = getCurrency(currencyCode);
  const digitCount = Math.max(fractionDigits, amount.split('.')[1]?.length ?? 0);
  return symbol + NO_BREAK_SPACE + formatDecimal(amount, locale, digitCount);
}

export function formatArea(squareMeters: string, locale: string): string {
  return `${formatDecimal(squareMeters, locale)}${NO_BREAK_SPACE}m²`;
}

/** Formats 0.14218 as 14.22 %. */
export function formatFractionAsPercent(fraction: string, locale: string): string {
  const percent = new Big(fraction).times(100).round(2).toFixed();
  return `${formatDecimal(percent, locale)}${NO_BREAK_SPACE}%`;
}
