import { and, desc, eq, getTableColumns, inArray, not, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { appraisals, banks, notifications } from '../database/schema';
import { getTemplate } from '../templates/service';
import type { ConflictForm } from './renderNotification';
import type { NotificationPosition } from './schemas';

type NotificationRow = typeof notifications.$inferSelect & {
  code: string;
  address: string;
};

function buildOlderCondition({ createdAt, id }: NotificationPosition): SQL {
  return sql`(${notifications.createdAt}, ${notifications.id}) < (${createdAt}, ${id})`;
}

function buildUnreadCondition(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.read));
}

export function listNotificationRows(
  database: Database,
  userId: string,
  { cursor, limit }: { cursor?: NotificationPosition; limit: number },
): Promise<NotificationRow[]> {
  return database
    .select({
      ...getTableColumns(notifications),
      code: appraisals.code,
      address: appraisals.address,
    })
    .from(notifications)
    .innerJoin(appraisals, eq(appraisals.id, notifications.appraisalId))
    .where(and(eq(notifications.userId, userId), cursor && buildOlderCondition(cursor)))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
}

export function countOlderUnread(
  database: Database,
  userId: string,
  position: NotificationPosition,
): Promise<number> {
  return database.$count(
    notifications,
    and(buildUnreadCondition(userId), buildOlderCondition(position)),
  );
}

/** Ids of other users' notifications are ignored. */
export async function markNotificationsRead(
  database: Database,
  userId: string,
  { ids, olderThanCursor }: { ids: string[]; olderThanCursor?: NotificationPosition },
): Promise<void> {
  const olderCondition = olderThanCursor && buildOlderCondition(olderThanCursor);
  await database
    .update(notifications)
    .set({ read: true })
    .where(and(buildUnreadCondition(userId), or(inArray(notifications.id, ids), olderCondition)));
}

export async function getConflictForm(
  database: Database,
  appraisalId: string,
): Promise<ConflictForm> {
  const { templateId, formData } = appraisals;
  const [row] = await database
    .select({ templateId, formData, countryCode: banks.countryCode })
    .from(appraisals)
    .innerJoin(banks, eq(banks.id, appraisals.bankId))
    .where(eq(appraisals.id, appraisalId));
  if (!row) throw new Error(`No appraisal has appraisalId ${appraisalId}`);
  return { ...row, template: await getTemplate(database, row.templateId) };
}
