import type { PropertyType } from '../../domain/appraisal';
import type { ColumnName } from './labels';

/** An optional value is undefined when the file lacks its column, and null when its cell is empty. */
export interface Assignment {
  /** One-based row of the source file, for error messages. */
  rowNumber: number;
  code: string;
  bankCode: string;
  appraiserEmail: string;
  propertyType: PropertyType;
  address: string;
  clientName: string;
  locality?: string | null;
  region?: string | null;
  clientPhone?: string | null;
  clientTaxId?: string | null;
  loanNumber?: string | null;
  /** YYYY-MM-DD. */
  dueDate?: string | null;
  specialistEmail?: string | null;
}

/** An error or a warning about one row. */
export interface RowIssue {
  rowNumber: number;
  /** Null when the issue concerns the whole row. */
  column: ColumnName | null;
  message: string;
}

export function formatRowIssue({ rowNumber, column, message }: RowIssue): string {
  return `Row ${rowNumber}${column ? `, ${column}` : ''}: ${message}`;
}

/** The import wrote nothing because of `issues`. */
export class InvalidRowsError extends Error {
  constructor(readonly issues: RowIssue[]) {
    const lines = issues.toSorted((a, b) => a.rowNumber - b.rowNumber).map(formatRowIssue);
    const rowCount = new Set(issues.map((issue) => issue.rowNumber)).size;
    super([...lines, `Nothing was imported. Rows with errors: ${rowCount}.`].join('\n'));
  }
}
