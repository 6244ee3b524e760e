import type { Database } from '../database/connection';
import { countOlderUnread, getConflictForm, listNotificationRows } from './queries';
import { renderNotification, type Reader } from './renderNotification';
import { encodeCursor, type NotificationPage, type NotificationPosition } from './schemas';

/** One page of the user's notifications, newest first. */
export async function listNotifications(
  database: Database,
  { userId, reader }: { userId: string; reader: Reader },
  { cursor, limit }: { cursor?: NotificationPosition; limit: number },
): Promise<NotificationPage> {
  // One extra row tells whether another page follows.
  const rows = await listNotificationRows(database, userId, { cursor, limit: limit + 1 });
  const items: NotificationPage['items'] = [];
  for (const row of rows.slice(0, limit)) {
    const { id, kind, appraisalId, content, read, createdAt } = row;
    const { title, detail } = await renderNotification(content, reader, () =>
      getConflictForm(database, appraisalId),
    );
    // The author of a rejected change may be someone who cannot open the appraisal.
    const subject = kind === 'change_rejected' ? row.code : `${row.code} · ${row.address}`;
    const body = [subject, detail].filter(Boolean).join('\n');
    const status = content.kind === 'status_changed' ? content.status : null;
    items.push({ id, userId, kind, appraisalId, status, title, body, read, createdAt });
  }
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  if (!lastRow) return { items, nextCursor: null, olderUnreadCount: 0 };
  const olderUnreadCount = await countOlderUnread(database, userId, lastRow);
  return { items, nextCursor: encodeCursor(lastRow), olderUnreadCount };
}
