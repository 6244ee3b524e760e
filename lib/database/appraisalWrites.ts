import type { AppraisalRecord, AppraisalSummary, Visit } from '@domain/appraisal';
import { buildSearchText } from '@domain/search/searchText';
import { pickSummary } from '@domain/summary';
import type { Actor } from '@domain/user';

import type { SqlValue } from '../services';
import { buildWorkspace, readServerRecord, readSummary, type LocalSummary } from './appraisals';
import type { Transaction } from './localDatabase';

const NOTHING_QUEUED = { hasUnsentChanges: false, pendingAction: null };

function listSummaryColumns(summary: LocalSummary): SqlValue[] {
  return [
    summary.id,
    summary.createdAt.slice(0, 'YYYY-MM'.length),
    summary.revisionId,
    summary.version,
    summary.status,
    summary.statusChangedAt,
    summary.bankId,
    summary.propertyType,
    summary.dueDate,
    summary.createdAt,
    buildSearchText(summary),
    JSON.stringify(summary),
  ];
}

/** One statement for all rows, because each call to SQLite is an asynchronous round trip. */
async function writeSummaries(transaction: Transaction, summaries: LocalSummary[]): Promise<void> {
  if (summaries.length === 0) return;
  // A keystroke in the form leaves the summary as it is, and must not reload every list.
  const changedRows = await transaction.getAll(
    `insert into appraisal_summaries
       (id, created_month, revision_id, version, status, status_changed_at, bank_id,
        property_type, due_date, created_at, search_text, summary_json)
     values ${summaries.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join()}
     on conflict (id) do update set
       (revision_id, version, status, status_changed_at, due_date, search_text, summary_json) =
       (excluded.revision_id, excluded.version, excluded.status, excluded.status_changed_at,
        excluded.due_date, excluded.search_text, excluded.summary_json)
     where summary_json <> excluded.summary_json
     returning id`,
    summaries.flatMap(listSummaryColumns),
  );
  if (changedRows.length > 0) transaction.markChanged('summaries');
}

async function replaceVisits(
  transaction: Transaction,
  appraisalId: string,
  visits: Visit[],
): Promise<void> {
  const rows = await transaction.getAll<{ visit_json: string }>(
    'select visit_json from visits where appraisal_id = ? order by starts_at, id',
    [appraisalId],
  );
  if (`[${rows.map((row) => row.visit_json).join()}]` === JSON.stringify(visits)) return;
  await transaction.run('delete from visits where appraisal_id = ?', [appraisalId]);
  for (const visit of visits) {
    await transaction.run(
      'insert into visits (appraisal_id, id, starts_at, status, visit_json) values (?, ?, ?, ?, ?)',
      [appraisalId, visit.id, visit.startsAt, visit.status, JSON.stringify(visit)],
    );
  }
  transaction.markChanged('visits');
}

async function writeListRows(
  transaction: Transaction,
  user: Actor,
  record: AppraisalRecord,
): Promise<void> {
  if (record.view === 'tracking') {
    return storeSummaries(transaction, [record]);
  }
  const { appraisal, queuedChanges, pendingTransition } = await buildWorkspace(
    transaction,
    user,
    record,
  );
  await replaceVisits(transaction, appraisal.id, appraisal.visits);
  await writeSummaries(transaction, [
    {
      ...pickSummary(appraisal),
      hasUnsentChanges: queuedChanges.some((item) => item.state !== 'rejected'),
      pendingAction: pendingTransition?.change.payload.action ?? null,
    },
  ]);
}

/** Recomputes an appraisal's summary and visits. Call it after any change to its queue. */
export async function refreshListRows(
  transaction: Transaction,
  user: Actor,
  id: string,
): Promise<void> {
  const record = await readServerRecord(transaction, id);
  if (record) await writeListRows(transaction, user, record);
}

/** The record's template must be stored already. */
export async function replaceServerRecord(
  transaction: Transaction,
  user: Actor,
  record: AppraisalRecord,
  { isListed = true } = {},
): Promise<void> {
  await transaction.run(
    'insert or replace into appraisal_records (id, version, record_json) values (?, ?, ?)',
    [record.id, record.version, JSON.stringify(record)],
  );
  if (isListed) await writeListRows(transaction, user, record);
  transaction.markChanged(`appraisal:${record.id}`);
}

/** Ignores a response that a newer one has overtaken. */
export async function storeRecordIfNewer(
  transaction: Transaction,
  user: Actor,
  record: AppraisalRecord,
): Promise<void> {
  const summary = await readSummary(transaction, record.id);
  const isNewer =
    !summary || record.version > summary.version || record.revisionId === summary.revisionId;
  // An old delivered appraisal that a search found is readable but stays out of the working set.
  const isListed = summary !== null || record.status !== 'delivered';
  if (isNewer) await replaceServerRecord(transaction, user, record, { isListed });
}

export function storeSummaries(
  transaction: Transaction,
  summaries: AppraisalSummary[],
): Promise<void> {
  return writeSummaries(
    transaction,
    summaries.map((summary) => ({ ...pickSummary(summary), ...NOTHING_QUEUED })),
  );
}

/** Leaves the appraisal's queued changes and their files. */
export async function removeAppraisal(transaction: Transaction, id: string): Promise<void> {
  await transaction.run('delete from appraisal_summaries where id = ?', [id]);
  await transaction.run('delete from appraisal_records where id = ?', [id]);
  await replaceVisits(transaction, id, []);
  transaction.markChanged('summaries', `appraisal:${id}`);
}
