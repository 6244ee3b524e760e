import type { Database } from '../database/connection';
import { notifications } from '../database/schema';
import type { NotificationContent } from '../domain/notification';

export interface NewNotification {
  userId: string;
  appraisalId: string;
  content: NotificationContent;
  /** A second notification with the same key for the same user is skipped. */
  deduplicationKey?: string;
}

export async function createNotifications(
  database: Database,
  items: NewNotification[],
  now: Date,
): Promise<void> {
  if (items.length === 0) return;
  const createdAt = now.toISOString();
  await database
    .insert(notifications)
    .values(items.map((item) => ({ ...item, kind: item.content.kind, createdAt })))
    .onConflictDoNothing();
}
