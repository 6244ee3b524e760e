import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

import { getSpreadsheetFormat } from './sheet';

export interface OutputColumn<Row> {
  header: string;
  /** A `date` value is YYYY-MM-DD and a `number` value is a decimal string. */
  type: 'text' | 'date' | 'number';
  getValue: (row: Row) => string | null;
}

const COLUMN_WIDTHS = { text: 24, date: 14, number: 18 };

function createXlsxCell(type: OutputColumn<never>['type'], value: string | null): Cell {
  if (value === null) return null;
  if (type === 'date') return { type: Date, value: new Date(value), format: 'yyyy-mm-dd' };
  if (type === 'number') return { type: Number, value: Number(value) };
  return { type: String, value, format: '@' };
}

/** Text that starts with =, +, - or @ never becomes a formula, in either format. */
export async function writeSpreadsheet<Row>(
  filePath: string,
  columns: OutputColumn<Row>[],
  rows: Row[],
): Promise<void> {
  if (getSpreadsheetFormat(filePath) === 'xlsx') {
    const headerCells = columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' }));
    const cells = rows.map((row) =>
      columns.map(({ type, getValue }) => createXlsxCell(type, getValue(row))),
    );
    await writeXlsxFile([headerCells, ...cells], {
      columns: columns.map(({ type }) => ({ width: COLUMN_WIDTHS[type] })),
      stickyRowsCount: 1,
    }).toFile(filePath);
    return;
  }
  const records = rows.map((row) => columns.map(({ getValue }) => getValue(row)));
  // Without a byte order mark, Excel reads UTF-8 as Windows-1252.
  const options = { bom: true, escape_formulas: true, record_delimiter: 'windows' };
  const headers = columns.map(({ header }) => header);
  await pipeline(stringify([headers, ...records], options), createWriteStream(filePath));
}
