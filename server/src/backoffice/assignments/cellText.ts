import { MAX_SHORT_TEXT_LENGTH } from '../../domain/limits';
import type { Cell } from '../spreadsheet/sheet';

/** The message states the cause and the correction; the caller adds the row and column. */
export class CellError extends Error {}

const PLACEHOLDER_PATTERN = /^(?:[-–—]+|n\/[ad]|n\.?a\.?|null|none|nan|no aplica)$/i;
const FORMULA_ERROR_PATTERN =
  /^#[¡¿]?(?:N\/[AD]|(?:REF|VALUE|VALOR|DIV\/0|NAME|NOMBRE|NOME|NUM)[!?])$/;
// A replacement character, a C1 control, or UTF-8 bytes that were once decoded as Windows-1252.
const CORRUPT_TEXT_PATTERN = /[\uFFFD\u0080-\u009F]|[ÃÂ][¡-¿]/;
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu;
// Exports write ="00142" or '00142 to keep leading zeros.
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'([\d=+@-].*)$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
// Data tools write the whole number 3001234567 as 3001234567.0 when its column has empty cells.
const FLOAT_SUFFIX_PATTERN = /^(\d+)\.0$/;
/** Excel keeps 15 significant digits and replaces the rest with zeros. */
const MIN_ROUNDED_NUMBER = 1e15;

export function isBlankCell(cell: Cell): boolean {
  return cell === null || (typeof cell === 'string' && cell.trim() === '');
}

/** Returns the cell as one line with single spaces, or null when it holds no value. */
export function readText(cell: Cell): string | null {
  if (cell === null || cell === '') return null;
  if (cell instanceof Date) {
    throw new CellError('the cell is a date; format it as Text and type the value again');
  }
  const sourceText = String(cell);
  if (CORRUPT_TEXT_PATTERN.test(sourceText)) {
    throw new CellError(`"${sourceText}" has wrongly encoded characters; type them again`);
  }
  const text = sourceText
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$1$2');
  if (FORMULA_ERROR_PATTERN.test(text)) throw new CellError(`${text} is a formula error`);
  if (text.length > MAX_SHORT_TEXT_LENGTH) {
    throw new CellError(`${text.length} characters exceed the limit of ${MAX_SHORT_TEXT_LENGTH}`);
  }
  return text === '' || PLACEHOLDER_PATTERN.test(text) ? null : text;
}

/** Reads a code, phone, tax id or loan number, refusing one whose digits a spreadsheet changed. */
export function readIdentifier(cell: Cell, hasZeroPaddedNumbers: boolean): string | null {
  const text = readText(cell);
  const isNumber = typeof cell === 'number';
  if (isNumber && hasZeroPaddedNumbers) {
    throw new CellError(
      `${cell} is a number, and this workbook's number formats may add leading zeros; save the sheet as CSV`,
    );
  }
  const isRounded = isNumber
    ? cell >= MIN_ROUNDED_NUMBER || !Number.isInteger(cell)
    : SCIENTIFIC_NOTATION_PATTERN.test(text ?? '');
  if (isRounded) {
    throw new CellError(
      `${text} was converted to a number and may have lost digits; format the column as Text and type it again`,
    );
  }
  return text?.replace(FLOAT_SUFFIX_PATTERN, '$1') ?? null;
}
