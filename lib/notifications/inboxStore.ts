import type { InboxNotification, NotificationPage } from '../api/notificationSchemas';
import { JSON_LIST, type Reader, type Transaction } from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';

/** The phone holds an unbroken run of the newest notifications. This describes what follows it. */
interface InboxState extends Omit<NotificationPage, 'items'> {
  /** The language that was requested for the stored texts. */
  language: string | null;
}

const OLDER_THAN = '(created_at, id) < (?, ?)';

/** Null until the first page has been downloaded. */
export async function readInboxState(reader: Reader): Promise<InboxState | null> {
  return JSON.parse((await readSetting(reader, 'inboxState')) ?? 'null');
}

export function writeInboxState(transaction: Transaction, state: InboxState): Promise<void> {
  transaction.markChanged('notifications');
  return writeSetting(transaction, 'inboxState', JSON.stringify(state));
}

export async function listNotifications(
  reader: Reader,
  limit: number,
): Promise<InboxNotification[]> {
  const rows = await reader.getAll<{ is_read: number; notification_json: string }>(
    'select is_read, notification_json from notifications order by created_at desc, id desc limit ?',
    [limit],
  );
  return rows.map((row) => ({ ...JSON.parse(row.notification_json), read: row.is_read === 1 }));
}

/** Includes the older ones that the server has counted and the phone has not downloaded. */
export async function countUnreadNotifications(reader: Reader): Promise<number> {
  const row = await reader.getFirst<{ count: number }>(
    'select count(*) as count from notifications where is_read = 0',
  );
  return (row?.count ?? 0) + ((await readInboxState(reader))?.olderUnreadCount ?? 0);
}

async function upsertNotifications(
  transaction: Transaction,
  items: InboxNotification[],
): Promise<void> {
  // Nothing becomes unread again, so a page fetched before a read mark cannot undo the mark.
  await transaction.run(
    `insert into notifications (id, created_at, is_read, notification_json)
     select value ->> 'id', value ->> 'createdAt', value ->> 'read', value from json_each(?) where true
     on conflict (id) do update set
       is_read = max(is_read, excluded.is_read), notification_json = excluded.notification_json`,
    [JSON.stringify(items)],
  );
}

/** True when the stored rows beyond `page` continue it, in its language and with its unread count. */
async function areOlderRowsCurrent(
  reader: Reader,
  { items, nextCursor, olderUnreadCount }: NotificationPage,
  language: string | null,
): Promise<boolean> {
  const state = await readInboxState(reader);
  const lastItem = items.at(-1);
  if (!state || state.language !== language || !lastItem || nextCursor === null) return false;
  const row = await reader.getFirst<{ is_continuous: number; unread_count: number }>(
    `select exists (select 1 from notifications where id = ?) as is_continuous,
       (select count(*) from notifications where is_read = 0 and ${OLDER_THAN}) as unread_count`,
    [lastItem.id, lastItem.createdAt, lastItem.id],
  );
  return row?.is_continuous === 1 && row.unread_count + state.olderUnreadCount === olderUnreadCount;
}

/** Older rows that no longer agree with the server are dropped, and paged in again on demand. */
export async function storeNewestPage(
  transaction: Transaction,
  page: NotificationPage,
  language: string | null,
): Promise<void> {
  const { items, ...continuation } = page;
  if (!(await areOlderRowsCurrent(transaction, page, language))) {
    await transaction.run(`delete from notifications where id not in ${JSON_LIST}`, [
      JSON.stringify(items.map((item) => item.id)),
    ]);
    await writeInboxState(transaction, { ...continuation, language });
  }
  await upsertNotifications(transaction, items);
  transaction.markChanged('notifications');
}

/** Ignores the page when a sync has replaced `requestState` since the request. */
export async function storeOlderPage(
  transaction: Transaction,
  { items, ...continuation }: NotificationPage,
  requestState: InboxState,
): Promise<void> {
  const state = await readInboxState(transaction);
  if (state?.nextCursor !== requestState.nextCursor || state.language !== requestState.language) {
    return;
  }
  await upsertNotifications(transaction, items);
  await writeInboxState(transaction, { ...continuation, language: state.language });
}
