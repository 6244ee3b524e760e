import { extname } from 'node:path';

export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  name: string;
  /** Empty rows are kept, so a row's index plus 1 is its number in a spreadsheet program. */
  rows: Cell[][];
  /** True for CSV, where a stray or missing delimiter moves values into other columns. */
  isDelimited: boolean;
  /** True when a numeric cell may be displayed with leading zeros that its value lacks. */
  hasZeroPaddedNumbers: boolean;
}

export type SpreadsheetFormat = 'csv' | 'xlsx';

const FORMATS_BY_EXTENSION = new Map<string, SpreadsheetFormat>([
  ['.csv', 'csv'],
  ['.tsv', 'csv'],
  ['.txt', 'csv'],
  ['.xlsx', 'xlsx'],
]);

export function getSpreadsheetFormat(filePath: string): SpreadsheetFormat {
  const format = FORMATS_BY_EXTENSION.get(extname(filePath).toLowerCase());
  if (!format) throw new Error(`${filePath}: the file name must end in .csv or .xlsx`);
  return format;
}
