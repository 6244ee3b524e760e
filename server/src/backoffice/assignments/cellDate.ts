import { splitTokens } from '../../domain/search/tokens';
import type { Cell } from '../spreadsheet/sheet';
import { CellError, readText } from './cellText';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const MILLISECONDS_PER_DAY = 86_400_000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** The first three letters of each month in Spanish, Portuguese and English. */
const MONTH_PREFIXES = [
  ['ene', 'jan'],
  ['feb', 'fev'],
  ['mar'],
  ['abr', 'apr'],
  ['may', 'mai'],
  ['jun'],
  ['jul'],
  ['ago', 'aug'],
  ['sep', 'set'],
  ['oct', 'out'],
  ['nov'],
  ['dic', 'dez', 'dec'],
];

const TIME_SUFFIX_PATTERN = /(?:T|,? )\d{1,2}:\d{2}.*$/;
const SERIAL_NUMBER_PATTERN = /^(\d{5})(?:[.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(20\d{2})(\d{2})(\d{2})$/;

function formatDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** Returns the year, month and day as text. A date of numbers only is year-first or day-first. */
function splitDateParts(text: string): string[] {
  const tokens = splitTokens(text.replace(COMPACT_DATE_PATTERN, '$1-$2-$3'));
  const parts = tokens.filter((token) => token.isNumber).map((token) => token.text);
  // The last word is the month, because a weekday such as "martes" may come first.
  const monthWord = tokens.findLast((token) => !token.isNumber && !/^del?$/.test(token.text));
  if (monthWord) {
    const prefix = monthWord.text.slice(0, 3);
    const monthIndex = MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(prefix));
    parts.splice(1, 0, String(monthIndex + 1));
  }
  return parts[0]?.length === 4 ? parts : parts.reverse();
}

function parseDateText(text: string): Date | null {
  const serialNumber = SERIAL_NUMBER_PATTERN.exec(text)?.[1];
  if (serialNumber) return new Date(EXCEL_EPOCH_MS + Number(serialNumber) * MILLISECONDS_PER_DAY);

  const parts = splitDateParts(text.replace(TIME_SUFFIX_PATTERN, '')).map(Number);
  const [year, month, day] = parts;
  if (year === undefined || month === undefined || day === undefined || parts.length > 3) {
    return null;
  }
  const date = new Date(Date.UTC(year < 100 ? MIN_YEAR + year : year, month - 1, day));
  // Date.UTC carries an invalid month or day over into the next unit.
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date : null;
}

/** Returns YYYY-MM-DD, or null when the cell holds no value. A time of day is dropped. */
export function readDate(cell: Cell): string | null {
  const text = cell instanceof Date ? formatDate(cell) : readText(cell);
  if (text === null) return null;
  const date = parseDateText(text);
  if (!date) throw new CellError(`"${text}" is not a date; expected DD/MM/YYYY or YYYY-MM-DD`);
  if (date.getUTCFullYear() < MIN_YEAR || date.getUTCFullYear() > MAX_YEAR) {
    throw new CellError(`"${text}" is outside the years ${MIN_YEAR} to ${MAX_YEAR}`);
  }
  return formatDate(date);
}
