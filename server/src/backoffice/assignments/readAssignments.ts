import { PROPERTY_TYPES } from '../../domain/appraisal';
import type { PropertyType } from '../../domain/appraisal';
import { readSpreadsheet } from '../spreadsheet/readSpreadsheet';
import type { Cell } from '../spreadsheet/sheet';
import type { Assignment, RowIssue } from './assignment';
import { readDate } from './cellDate';
import { CellError, isBlankCell, readIdentifier, readText } from './cellText';
import { findHeader, scoreHeader } from './header';
import type { Header } from './header';
import { REQUIRED_COLUMNS, findPropertyType } from './labels';
import type { ColumnName } from './labels';

export interface AssignmentFile {
  assignments: Assignment[];
  errors: RowIssue[];
  ignoredLabels: string[];
}

const MAX_ROW_COUNT = 200_000;
const REQUIRED_COLUMN_SET = new Set<ColumnName>(REQUIRED_COLUMNS);

function readPropertyType(cell: Cell): PropertyType | null {
  const text = readText(cell);
  if (text === null) return null;
  const propertyType = findPropertyType(text);
  if (!propertyType) {
    throw new CellError(
      `"${text}" is not a property type; expected ${PROPERTY_TYPES.join(', ')}, or its Spanish or Portuguese name`,
    );
  }
  return propertyType;
}

function readEmail(cell: Cell): string | null {
  return readText(cell)?.toLowerCase() ?? null;
}

/** Returns the row's assignment, or every fault in it. */
function readRow(row: Cell[], rowNumber: number, header: Header): Assignment | RowIssue[] {
  const errors: RowIssue[] = [];

  function readColumn<Value>(
    column: ColumnName,
    read: (cell: Cell) => Value | null,
  ): Value | null | undefined {
    const cellIndex = header.columnIndexes.get(column);
    if (cellIndex === undefined) return undefined;
    try {
      const value = read(row[cellIndex] ?? null);
      if (value === null && REQUIRED_COLUMN_SET.has(column))
        throw new CellError('the cell is empty');
      return value;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      errors.push({ rowNumber, column, message: error.message });
      return null;
    }
  }

  const readDigits = (cell: Cell): string | null =>
    readIdentifier(cell, header.sheet.hasZeroPaddedNumbers);
  const assignment = {
    rowNumber,
    code: readColumn('code', readDigits) ?? '',
    bankCode: readColumn('bank_code', readDigits) ?? '',
    appraiserEmail: readColumn('appraiser_email', readEmail) ?? '',
    propertyType: readColumn('property_type', readPropertyType) ?? 'house',
    address: readColumn('address', readText) ?? '',
    clientName: readColumn('client_name', readText) ?? '',
    locality: readColumn('locality', readText),
    region: readColumn('region', readText),
    clientPhone: readColumn('client_phone', readDigits),
    clientTaxId: readColumn('client_tax_id', readDigits),
    loanNumber: readColumn('loan_number', readDigits),
    dueDate: readColumn('due_date', readDate),
    specialistEmail: readColumn('specialist_email', readEmail),
  };
  // A required value is null only after an error, so the defaults above are never returned.
  return errors.length > 0 ? errors : assignment;
}

/** Reads and validates every row of filePath. Banks and users are checked by the import. */
export async function readAssignments(
  filePath: string,
  sheetName?: string,
): Promise<AssignmentFile> {
  const header = findHeader(await readSpreadsheet(filePath, scoreHeader), sheetName);
  const { rows, isDelimited } = header.sheet;
  if (rows.length - header.rowIndex - 1 > MAX_ROW_COUNT) {
    throw new Error(`The sheet exceeds the limit of ${MAX_ROW_COUNT} rows; split the file`);
  }

  const headerRow = rows[header.rowIndex] ?? [];
  const assignments: Assignment[] = [];
  const errors: RowIssue[] = [];
  rows.forEach((row, index) => {
    // A report printed in pages repeats its header.
    const isHeader = row.every((cell, cellIndex) => cell === headerRow[cellIndex]);
    if (index <= header.rowIndex || isHeader || row.every(isBlankCell)) return;

    const rowNumber = index + 1;
    if (isDelimited && row.length !== headerRow.length) {
      const message = `expected ${headerRow.length} cells as in the header, found ${row.length}; a value that contains the delimiter needs double quotes`;
      errors.push({ rowNumber, column: null, message });
      return;
    }
    const result = readRow(row, rowNumber, header);
    if (Array.isArray(result)) errors.push(...result);
    else assignments.push(result);
  });

  if (assignments.length === 0 && errors.length === 0) {
    throw new Error(`No rows follow the header in row ${header.rowIndex + 1}`);
  }
  return { assignments, errors, ignoredLabels: header.ignoredLabels };
}
