import { sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { appraisals } from '../../database/schema';
import { isApproved } from '../../domain/status';
import type { RowIssue } from './assignment';
import type { ColumnName } from './labels';
import type { ResolvedAssignment } from './resolveAssignments';

/** The values that a later file may correct, with the column of each. */
const CORRECTABLE_FIELDS = [
  ['address', 'address'],
  ['locality', 'locality'],
  ['region', 'region'],
  ['clientName', 'client_name'],
  ['clientPhone', 'client_phone'],
  ['clientTaxId', 'client_tax_id'],
  ['loanNumber', 'loan_number'],
  ['dueDate', 'due_date'],
] as const;

const STORED_COLUMNS = {
  id: appraisals.id,
  code: appraisals.code,
  bankId: appraisals.bankId,
  appraiserId: appraisals.appraiserId,
  propertyType: appraisals.propertyType,
  status: appraisals.status,
  deleted: appraisals.deleted,
  address: appraisals.address,
  locality: appraisals.locality,
  region: appraisals.region,
  clientName: appraisals.clientName,
  clientPhone: appraisals.clientPhone,
  clientTaxId: appraisals.clientTaxId,
  loanNumber: appraisals.loanNumber,
  dueDate: appraisals.dueDate,
};

type StoredAppraisal = Pick<typeof appraisals.$inferSelect, keyof typeof STORED_COLUMNS>;

export interface Correction {
  /** The stored appraisal with the row's values applied. */
  appraisal: StoredAppraisal;
  countryCode: string;
}

export interface ImportPlan {
  newRows: ResolvedAssignment[];
  corrections: Correction[];
  errors: RowIssue[];
  warnings: RowIssue[];
}

async function loadStoredAppraisals(
  database: Database,
  rows: ResolvedAssignment[],
): Promise<Map<string, StoredAppraisal>> {
  const bankIds = sql.param(rows.map((row) => row.bankId));
  const codes = sql.param(rows.map((row) => row.assignment.code));
  const storedRows = await database
    .select(STORED_COLUMNS)
    .from(appraisals)
    .where(
      sql`(${appraisals.bankId}, ${appraisals.code})
        in (select * from unnest(${bankIds}::uuid[], ${codes}::text[]))`,
    );
  return new Map(storedRows.map((stored) => [`${stored.bankId} ${stored.code}`, stored]));
}

function planStoredRow(
  plan: ImportPlan,
  { assignment, appraiserId, countryCode }: ResolvedAssignment,
  stored: StoredAppraisal,
  shouldUpdate: boolean,
): void {
  const createIssue = (column: ColumnName, cause: string): RowIssue => ({
    rowNumber: assignment.rowNumber,
    column,
    message: `${stored.code} ${cause}`,
  });
  if (stored.deleted) {
    plan.warnings.push(createIssue('code', 'is cancelled and stays cancelled'));
    return;
  }
  if (stored.appraiserId !== appraiserId) {
    const cause = 'has another appraiser, who keeps it; use reassign-appraisal to change that';
    plan.warnings.push(createIssue('appraiser_email', cause));
  }
  if (stored.propertyType !== assignment.propertyType) {
    const cause = `already exists as ${stored.propertyType}; cancel it and use a new code`;
    plan.errors.push(createIssue('property_type', cause));
  }

  const changedFields = CORRECTABLE_FIELDS.filter(
    ([field]) => assignment[field] !== undefined && assignment[field] !== stored[field],
  );
  if (changedFields.length === 0) return;
  if (shouldUpdate && !isApproved(stored.status)) {
    const changes = Object.fromEntries(changedFields.map(([field]) => [field, assignment[field]]));
    plan.corrections.push({ appraisal: { ...stored, ...changes }, countryCode });
    return;
  }
  const remedy = isApproved(stored.status)
    ? `it is ${stored.status} and cannot change`
    : 'pass --update to replace the value';
  for (const [field, column] of changedFields) {
    plan.errors.push(
      createIssue(column, `already exists with "${stored[field] ?? ''}"; ${remedy}`),
    );
  }
}

/** Adds rows to plan: each creates an appraisal, corrects a stored one, or changes nothing. */
export async function extendImportPlan(
  database: Database,
  plan: ImportPlan,
  rows: ResolvedAssignment[],
  shouldUpdate: boolean,
): Promise<void> {
  const storedAppraisals = await loadStoredAppraisals(database, rows);
  for (const row of rows) {
    const stored = storedAppraisals.get(`${row.bankId} ${row.assignment.code}`);
    if (stored) {
      planStoredRow(plan, row, stored, shouldUpdate);
    } else {
      plan.newRows.push(row);
      plan.errors.push(...row.creationErrors);
    }
  }
}
