import { sql } from 'drizzle-orm';

import { runTransaction, type Database, type DatabasePool } from '../../database/connection';
import { InvalidRowsError, type Assignment, type RowIssue } from './assignment';
import { extendImportPlan, type ImportPlan } from './planImport';
import { resolveAssignments } from './resolveAssignments';
import { applyCorrection, insertAssignments } from './writeAssignments';

interface ImportOptions {
  now: Date;
  isDryRun?: boolean;
  /** Replaces the address, client details and due date of appraisals that already exist. */
  shouldUpdate?: boolean;
  /** Errors in rows that could not be read. They are reported with the others and stop the import. */
  readErrors?: RowIssue[];
  onProgress?: (writtenCount: number, totalCount: number) => void;
}

export interface ImportResult {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  warnings: RowIssue[];
}

const BATCH_ROW_COUNT = 2000;

async function planImport(
  database: Database,
  assignments: Assignment[],
  { shouldUpdate = false, readErrors = [] }: ImportOptions,
): Promise<ImportPlan> {
  const { rows, errors } = await resolveAssignments(database, assignments);
  const plan = { newRows: [], corrections: [], errors: [...readErrors, ...errors], warnings: [] };
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    await extendImportPlan(
      database,
      plan,
      rows.slice(offset, offset + BATCH_ROW_COUNT),
      shouldUpdate,
    );
  }
  return plan;
}

async function writePlan(
  database: Database,
  { newRows, corrections }: ImportPlan,
  { now, onProgress }: ImportOptions,
): Promise<void> {
  const firstCreatedAtMs = now.getTime() - newRows.length + 1;
  for (let offset = 0; offset < newRows.length; offset += BATCH_ROW_COUNT) {
    const batch = newRows.slice(offset, offset + BATCH_ROW_COUNT);
    await insertAssignments(database, batch, firstCreatedAtMs + offset);
    onProgress?.(offset + batch.length, newRows.length);
  }
  // Last, because each correction locks its appraisal against syncing phones until the commit.
  for (const correction of corrections) await applyCorrection(database, correction, now);
}

/** Writes every assignment, or throws InvalidRowsError and writes none. */
export function importAssignments(
  database: DatabasePool,
  assignments: Assignment[],
  options: ImportOptions,
): Promise<ImportResult> {
  return runTransaction(database, async (transaction) => {
    // A concurrent import of the same file waits here, then finds its rows already stored.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('lindero_import'))`);
    const plan = await planImport(transaction, assignments, options);
    if (plan.errors.length > 0) throw new InvalidRowsError(plan.errors);
    if (!options.isDryRun) await writePlan(transaction, plan, options);
    return {
      createdCount: plan.newRows.length,
      updatedCount: plan.corrections.length,
      unchangedCount: assignments.length - plan.newRows.length - plan.corrections.length,
      warnings: plan.warnings,
    };
  });
}
