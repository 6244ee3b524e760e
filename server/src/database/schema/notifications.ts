import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';

import type { NotificationContent } from '../../domain/notification';
import { users } from './accounts';
import { appraisals } from './appraisals';
import { instant, notificationKind } from './columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: notificationKind().notNull(),
    appraisalId: uuid()
      .notNull()
      .references(() => appraisals.id),
    content: jsonb().$type<NotificationContent>().notNull(),
    /** At most one notification per user carries a given key. */
    deduplicationKey: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notifications_user_newest').on(table.userId, table.createdAt, table.id),
    index('notifications_user_unread')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`not ${table.read}`),
    uniqueIndex('notifications_deduplication')
      .on(table.userId, table.deduplicationKey)
      .where(sql`${table.deduplicationKey} is not null`),
  ],
);
