import type { FullAppraisal } from '@domain/appraisal';
import type { Change } from '@domain/change';

import type { SqlValue } from '../services';
import { JSON_LIST, type Reader, type Transaction } from './localDatabase';

/** `failed` waits for a manual retry; `rejected` was refused and is kept for its author to read. */
export type QueueState = 'pending' | 'failed' | 'rejected';

export type ChangeContext = Pick<FullAppraisal, 'code' | 'address' | 'countryCode' | 'templateId'>;

export interface QueuedChange {
  change: Change;
  context: ChangeContext;
  state: QueueState;
  /** True once a request has carried the change, even if no response arrived. */
  wasSent: boolean;
  attempts: number;
  /** An error or rejection code. */
  lastError: string | null;
}

interface QueueRow {
  change_json: string;
  context_json: string;
  state: QueueState;
  was_sent: number;
  attempts: number;
  last_error: string | null;
}

async function selectChanges(
  reader: Reader,
  condition: string,
  parameters: SqlValue[],
): Promise<QueuedChange[]> {
  const rows = await reader.getAll<QueueRow>(
    `select * from pending_changes where ${condition} order by sequence`,
    parameters,
  );
  return rows.map((row) => ({
    change: JSON.parse(row.change_json),
    context: JSON.parse(row.context_json),
    state: row.state,
    wasSent: row.was_sent === 1,
    attempts: row.attempts,
    lastError: row.last_error,
  }));
}

export function listQueue(reader: Reader): Promise<QueuedChange[]> {
  return selectChanges(reader, 'true', []);
}

export function listAppraisalQueue(reader: Reader, appraisalId: string): Promise<QueuedChange[]> {
  return selectChanges(reader, 'appraisal_id = ?', [appraisalId]);
}

export function listChangesById(reader: Reader, ids: string[]): Promise<QueuedChange[]> {
  return selectChanges(reader, `id in ${JSON_LIST}`, [JSON.stringify(ids)]);
}

export type QueueCounts = Record<QueueState, number>;

export async function countQueue(reader: Reader): Promise<QueueCounts> {
  const rows = await reader.getAll<{ state: QueueState; count: number }>(
    'select state, count(*) as count from pending_changes group by state',
  );
  const counts = { pending: 0, failed: 0, rejected: 0 };
  for (const { state, count } of rows) counts[state] = count;
  return counts;
}

function markQueueChanged(transaction: Transaction, change: Change): void {
  transaction.markChanged('queue', `appraisal:${change.appraisalId}`);
}

export async function insertQueuedChange(
  transaction: Transaction,
  { change, context, state, lastError }: Omit<QueuedChange, 'wasSent' | 'attempts'>,
): Promise<void> {
  const { code, address, countryCode, templateId } = context;
  await transaction.run(
    `insert into pending_changes
       (id, appraisal_id, entity_id, change_json, context_json, state, last_error)
     values (?, ?, ?, ?, ?, ?, ?)`,
    [
      change.id,
      change.appraisalId,
      change.entityId,
      JSON.stringify(change),
      JSON.stringify({ code, address, countryCode, templateId }),
      state,
      lastError,
    ],
  );
  markQueueChanged(transaction, change);
}

/** Does nothing when the change has left the queue. */
export async function updateQueuedChange(
  transaction: Transaction,
  item: QueuedChange,
): Promise<void> {
  const { change, state, wasSent, attempts, lastError } = item;
  await transaction.run(
    `update pending_changes
     set change_json = ?, state = ?, was_sent = ?, attempts = ?, last_error = ? where id = ?`,
    [JSON.stringify(change), state, Number(wasSent), attempts, lastError, change.id],
  );
  markQueueChanged(transaction, change);
}

export async function deleteQueuedChange(transaction: Transaction, change: Change): Promise<void> {
  await transaction.run('delete from pending_changes where id = ?', [change.id]);
  markQueueChanged(transaction, change);
}

export async function moveChangeToQueueEnd(
  transaction: Transaction,
  change: Change,
): Promise<void> {
  await transaction.run(
    'update pending_changes set sequence = (select max(sequence) + 1 from pending_changes) where id = ?',
    [change.id],
  );
  markQueueChanged(transaction, change);
}
