import type { Cell, Sheet } from '../spreadsheet/sheet';
import { REQUIRED_COLUMNS, findColumnName } from './labels';
import type { ColumnName } from './labels';

export interface Header {
  sheet: Sheet;
  rowIndex: number;
  columnIndexes: Map<ColumnName, number>;
  ignoredLabels: string[];
}

const MAX_HEADER_ROW_NUMBER = 50;
const MIN_HEADER_SCORE = 3;

/** Returns how many different known columns row names. */
export function scoreHeader(row: Cell[]): number {
  const names = row.map((cell) => (typeof cell === 'string' ? findColumnName(cell) : undefined));
  return new Set(names.filter((name) => name !== undefined)).size;
}

function findHeaderRowIndex(sheet: Sheet): number {
  const scores = sheet.rows.slice(0, MAX_HEADER_ROW_NUMBER).map(scoreHeader);
  return scores.indexOf(Math.max(MIN_HEADER_SCORE, ...scores));
}

function listSheetNames(sheets: Sheet[]): string {
  return sheets.map((sheet) => `"${sheet.name}"`).join(', ');
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet {
  const namedSheets = sheets.filter((sheet) => sheetName === undefined || sheet.name === sheetName);
  if (namedSheets.length === 0) {
    throw new Error(`No sheet is named "${sheetName}"; found ${listSheetNames(sheets)}`);
  }
  const candidates = namedSheets.filter((sheet) => findHeaderRowIndex(sheet) !== -1);
  if (candidates.length > 1) {
    throw new Error(
      `Sheets ${listSheetNames(candidates)} each have a header; choose one with --sheet`,
    );
  }
  if (!candidates[0]) {
    throw new Error(
      `No header in the first ${MAX_HEADER_ROW_NUMBER} rows; expected ${REQUIRED_COLUMNS.join(', ')}`,
    );
  }
  return candidates[0];
}

export function findHeader(sheets: Sheet[], sheetName: string | undefined): Header {
  const sheet = selectSheet(sheets, sheetName);
  const rowIndex = findHeaderRowIndex(sheet);
  const header: Header = { sheet, rowIndex, columnIndexes: new Map(), ignoredLabels: [] };

  const labels = (sheet.rows[rowIndex] ?? []).map((cell) => String(cell ?? '').trim());
  labels.forEach((label, index) => {
    const name = findColumnName(label);
    if (!name) {
      if (label !== '') header.ignoredLabels.push(label);
      return;
    }
    const earlierIndex = header.columnIndexes.get(name);
    if (earlierIndex !== undefined) {
      throw new Error(
        `Row ${rowIndex + 1}: columns "${labels[earlierIndex]}" and "${label}" both mean ${name}; rename or remove one`,
      );
    }
    header.columnIndexes.set(name, index);
  });

  const missingColumns = REQUIRED_COLUMNS.filter((name) => !header.columnIndexes.has(name));
  if (missingColumns.length > 0) {
    const unrecognized = header.ignoredLabels.map((label) => `"${label}"`).join(', ') || 'none';
    throw new Error(
      `Row ${rowIndex + 1}: the header lacks ${missingColumns.join(', ')}; unrecognized columns: ${unrecognized}`,
    );
  }
  return header;
}
