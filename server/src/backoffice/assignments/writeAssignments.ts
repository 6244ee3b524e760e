import { and, eq, notInArray, sql } from 'drizzle-orm';

import { createRevisionColumns } from '../../appraisals/revision';
import type { Database } from '../../database/connection';
import { appraisals } from '../../database/schema';
import type { NotificationContent } from '../../domain/notification';
import { buildSearchText } from '../../domain/search/searchText';
import type { Correction } from './planImport';
import type { ResolvedAssignment } from './resolveAssignments';

const ASSIGNED_CONTENT: NotificationContent = { kind: 'assigned' };

function buildAppraisalRow(row: ResolvedAssignment, createdAt: string) {
  const { assignment, countryCode } = row;
  const {
    code,
    address,
    clientName,
    locality = null,
    clientTaxId = null,
    loanNumber = null,
  } = assignment;
  // Not a spread of assignment, which costs V8 about 0.5 KB of old-generation memory per row.
  const searchableFields = {
    code,
    address,
    clientName,
    locality,
    clientTaxId,
    loanNumber,
    countryCode,
  };
  return {
    code,
    bank_id: row.bankId,
    appraiser_id: row.appraiserId,
    specialist_id: row.specialistId,
    template_id: row.templateId,
    property_type: assignment.propertyType,
    address,
    locality,
    region: assignment.region,
    client_name: clientName,
    client_phone: assignment.clientPhone,
    client_tax_id: clientTaxId,
    loan_number: loanNumber,
    due_date: assignment.dueDate,
    search_text: buildSearchText(searchableFields),
    status_changed_at: createdAt,
    created_at: createdAt,
    updated_at: createdAt,
  };
}

/**
 * Inserts each appraisal with its first StageEvent and its appraiser's notification. Creation
 * times rise by 1 ms from firstCreatedAtMs, so lists keep the order of the file.
 */
export async function insertAssignments(
  database: Database,
  rows: ResolvedAssignment[],
  firstCreatedAtMs: number,
): Promise<void> {
  const values = rows.map((row, index) =>
    buildAppraisalRow(row, new Date(firstCreatedAtMs + index).toISOString()),
  );
  const columns = sql.raw(Object.keys(values[0] ?? {}).join(', '));
  // One JSON parameter for all rows: Drizzle builds a VALUES list slower than PostgreSQL inserts it.
  await database.execute(sql`
    with inserted as (
      insert into appraisals (${columns})
      select ${columns} from json_populate_recordset(null::appraisals, ${JSON.stringify(values)})
      returning id, appraiser_id, created_at
    ), events as (
      insert into stage_events (appraisal_id, stage, at)
      select id, 'assigned', created_at from inserted
    )
    insert into notifications (user_id, kind, appraisal_id, content, created_at)
    select appraiser_id, 'assigned', id, ${JSON.stringify(ASSIGNED_CONTENT)}, created_at from inserted`);
}

export async function applyCorrection(
  database: Database,
  { appraisal, countryCode }: Correction,
  now: Date,
): Promise<void> {
  const result = await database
    .update(appraisals)
    .set({
      address: appraisal.address,
      locality: appraisal.locality,
      region: appraisal.region,
      clientName: appraisal.clientName,
      clientPhone: appraisal.clientPhone,
      clientTaxId: appraisal.clientTaxId,
      loanNumber: appraisal.loanNumber,
      dueDate: appraisal.dueDate,
      searchText: buildSearchText({ ...appraisal, countryCode }),
      ...createRevisionColumns(now),
    })
    .where(
      and(
        eq(appraisals.id, appraisal.id),
        notInArray(appraisals.status, ['approved', 'delivered']),
      ),
    );
  if (result.rowCount === 0) {
    throw new Error(`${appraisal.code} was approved during the import. Nothing was imported.`);
  }
}
