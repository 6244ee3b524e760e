import Big from 'big.js';
import { getCountry } from '../countries';
import { CURRENCY_SYMBOLS } from '../currencies';
import { isDecimalString } from './decimal';
import { getNumberSeparators } from './numberFormat';

type NumberInputResult =
  { value: string; alternativeValue?: string } | { errorCode: 'empty' | 'invalid_number' };

// Longest first, so that "B/." is removed whole and leaves no separator behind.
const CURRENCY_PREFIXES = [...CURRENCY_SYMBOLS, 'S/.', 'U$S', '₡', '₲'].sort(
  (first, second) => second.length - first.length,
);

function removeSymbols(text: string): string {
  const compactText = text.toUpperCase().replace(/[\s'’´]/g, '');
  const prefix = CURRENCY_PREFIXES.find((symbol) => compactText.startsWith(symbol.toUpperCase()));
  return compactText
    .slice(prefix?.length ?? 0)
    .replace(/(M²|M2|%|UF|USD|\.-)$/, '')
    .replace('$', '')
    .replace('−', '-');
}

/** Reads `digits` with the given decimal separator; null when its digit groups are malformed. */
function readDigits(digits: string, decimalSeparator: string): string | null {
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  const [integerPart = '', fractionPart = '', ...rest] = digits.split(decimalSeparator);
  if (rest.length > 0 || fractionPart.includes(groupSeparator)) return null;
  const isGrouped = integerPart.includes(groupSeparator);
  if (isGrouped && !/^[1-9]\d{0,2}([.,]\d{3})+$/.test(integerPart)) return null;
  return `${integerPart.replace(/[.,]/g, '') || '0'}.${fractionPart || '0'}`;
}

/**
 * Reads a typed number. A text that is valid under both separator conventions, such as 1.250,
 * takes the country's reading as `value` and the other as `alternativeValue`.
 */
export function parseNumberInput(text: string, countryCode: string): NumberInputResult {
  if (text.trim() === '') return { errorCode: 'empty' };
  const match = /^(-?)([\d.,]+)$/.exec(removeSymbols(text));
  const [, sign = '', typedDigits = ''] = match ?? [];
  if (!/\d/.test(typedDigits)) return { errorCode: 'invalid_number' };

  // An apostrophe marks millions, so the separator after it can only be a group separator.
  const hasMillionsMark = /\d['’´]\d{3}[.,]\d{3}/.test(text);
  const digits = hasMillionsMark ? typedDigits.replace(/[.,]/g, removeGroupSeparator) : typedDigits;

  const { decimalSeparator } = getCountry(countryCode);
  const readings = [decimalSeparator, decimalSeparator === '.' ? ',' : '.']
    .map((separator) => readDigits(digits, separator))
    .filter((reading) => reading !== null)
    .map((reading) => new Big(sign + reading).toFixed());
  const [value, alternativeValue] = readings;
  if (value === undefined || !isDecimalString(value)) return { errorCode: 'invalid_number' };
  return alternativeValue === undefined || alternativeValue === value
    ? { value }
    : { value, alternativeValue };
}

function removeGroupSeparator(separator: string, _offset: number, digits: string): string {
  return separator === digits.match(/[.,]/)?.[0] ? '' : separator;
}

function countCommonPrefix(first: string, second: string): number {
  const index = [...first].findIndex((character, offset) => character !== second[offset]);
  return index < 0 ? first.length : index;
}

/**
 * Returns the text to parse after the first edit of a number that the app formatted for `locale`.
 * Its separators are not the user's: without this, backspace would turn 1.250 into 1.25.
 */
export function unformatEditedNumber(
  formattedText: string,
  editedText: string,
  locale: string,
  countryCode: string,
): string {
  const prefixLength = countCommonPrefix(formattedText, editedText);
  const suffixLength = Math.min(formattedText.length, editedText.length) - prefixLength;
  const suffix = formattedText.slice(formattedText.length - suffixLength);
  const isInsertionOrDeletion = editedText.endsWith(suffix);
  if (!isInsertionOrDeletion) return editedText;

  const { group, decimal } = getNumberSeparators(locale);
  const unformatPart = (part: string): string =>
    part.split(group).join('').replace(decimal, getCountry(countryCode).decimalSeparator);
  const insertedText = editedText.slice(prefixLength, editedText.length - suffixLength);
  return unformatPart(formattedText.slice(0, prefixLength)) + insertedText + unformatPart(suffix);
}
