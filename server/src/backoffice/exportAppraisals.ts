import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { appraisals, stageEvents, users } from '../database/schema';
import { APPRAISAL_STATUSES, type AppraisalStatus } from '../domain/appraisal';
import { getCountry } from '../domain/countries';
import type { BankRow } from './banks';
import { writeSpreadsheet, type OutputColumn } from './spreadsheet/writeSpreadsheet';

function listExportRows(database: Database, bank: BankRow) {
  const { timeZone } = getCountry(bank.countryCode);
  // JSON.parse keeps the last of repeated keys: the first assignment, and otherwise the latest entry.
  const stageDates = sql<Partial<Record<AppraisalStatus, string>> | null>`(
    select json_object_agg(stage, (at at time zone ${timeZone})::date
      order by case when stage = 'assigned' then -event.id else event.id end)
    from ${stageEvents} event where event.appraisal_id = ${appraisals.id})`;
  return database
    .select({
      code: appraisals.code,
      loanNumber: appraisals.loanNumber,
      clientName: appraisals.clientName,
      propertyType: appraisals.propertyType,
      address: appraisals.address,
      locality: appraisals.locality,
      region: appraisals.region,
      appraiserName: users.name,
      status: appraisals.status,
      deleted: appraisals.deleted,
      dueDate: appraisals.dueDate,
      concludedValue: appraisals.concludedValue,
      stageDates,
    })
    .from(appraisals)
    .innerJoin(users, eq(users.id, appraisals.appraiserId))
    .where(eq(appraisals.bankId, bank.id))
    .orderBy(appraisals.createdAt, appraisals.id);
}

type ExportRow = Awaited<ReturnType<typeof listExportRows>>[number];

function listColumns(bank: BankRow): OutputColumn<ExportRow>[] {
  const { currencyCode } = getCountry(bank.countryCode);
  const stageColumns = APPRAISAL_STATUSES.map((stage): OutputColumn<ExportRow> => ({
    header: `${stage}_date`,
    type: 'date',
    getValue: (row) => row.stageDates?.[stage] ?? null,
  }));
  return [
    { header: 'code', type: 'text', getValue: (row) => row.code },
    { header: 'loan_number', type: 'text', getValue: (row) => row.loanNumber },
    { header: 'client_name', type: 'text', getValue: (row) => row.clientName },
    { header: 'property_type', type: 'text', getValue: (row) => row.propertyType },
    { header: 'address', type: 'text', getValue: (row) => row.address },
    { header: 'locality', type: 'text', getValue: (row) => row.locality },
    { header: 'region', type: 'text', getValue: (row) => row.region },
    { header: 'appraiser_name', type: 'text', getValue: (row) => row.appraiserName },
    { header: 'status', type: 'text', getValue: (row) => (row.deleted ? 'cancelled' : row.status) },
    { header: 'due_date', type: 'date', getValue: (row) => row.dueDate },
    ...stageColumns,
    { header: 'value', type: 'number', getValue: (row) => row.concludedValue },
    { header: 'currency', type: 'text', getValue: () => currencyCode },
  ];
}

/** Returns the number of rows. Stage dates are calendar dates in the bank's country. */
export async function exportAppraisals(
  database: Database,
  bank: BankRow,
  filePath: string,
): Promise<number> {
  const rows = await listExportRows(database, bank);
  await writeSpreadsheet(filePath, listColumns(bank), rows);
  return rows.length;
}
