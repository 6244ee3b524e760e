import { z } from 'zod';

import { MAX_BATCH_RECORD_COUNT } from '@domain/limits';

import type { RequestBody } from '../api/types';
import { JSON_LIST, type Reader, type Transaction } from '../database/localDatabase';
import type { UserContext } from '../session/userContext';
import { readInboxState, writeInboxState } from './inboxStore';

// Read marks have a table of their own: they are no field work, so they never count as pending.

async function markRows(transaction: Transaction, id: string | null): Promise<void> {
  const condition = 'is_read = 0 and id = coalesce(?, id)';
  await transaction.run(
    `insert or ignore into read_marks (kind, target)
     select 'id', id from notifications where ${condition}`,
    [id],
  );
  await transaction.run(`update notifications set is_read = 1 where ${condition}`, [id]);
  transaction.markChanged('notifications');
}

export async function markNotificationRead(context: UserContext, id: string): Promise<void> {
  await context.database.transaction((transaction) => markRows(transaction, id));
  context.onChangesQueued();
}

/** Covers what the unread count includes now, and never a notification that arrives later. */
export async function markAllNotificationsRead(context: UserContext): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await markRows(transaction, null);
    const state = await readInboxState(transaction);
    if (!state?.nextCursor || state.olderUnreadCount === 0) return;
    await transaction.run(`insert or ignore into read_marks (kind, target) values ('cursor', ?)`, [
      state.nextCursor,
    ]);
    await writeInboxState(transaction, { ...state, olderUnreadCount: 0 });
  });
  context.onChangesQueued();
}

async function listTargets(reader: Reader, kind: string, limit: number): Promise<string[]> {
  const rows = await reader.getAll<{ target: string }>(
    'select target from read_marks where kind = ? limit ?',
    [kind, limit],
  );
  return rows.map((row) => row.target);
}

export async function sendReadMarks(context: UserContext): Promise<void> {
  const { api, database } = context;
  const ids = await listTargets(database, 'id', MAX_BATCH_RECORD_COUNT);
  const cursors = await listTargets(database, 'cursor', 1);
  const targets = [...ids, ...cursors];
  if (targets.length === 0) return;
  const body = { ids, olderThanCursor: cursors[0] } satisfies RequestBody<'/notifications/read'>;
  await api.post('/notifications/read', body, z.object({}));
  await database.transaction((transaction) =>
    transaction.run(`delete from read_marks where target in ${JSON_LIST}`, [
      JSON.stringify(targets),
    ]),
  );
  await sendReadMarks(context);
}
