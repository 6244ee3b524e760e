import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { JsonValue } from '../../domain/appraisal';
import type { ChangeResult, RejectionCode } from '../../domain/change';
import { users } from './accounts';
import { instant } from './columns';

/** Written in the transaction of the change's effect, so that a resend returns the same result. */
export const changeResults = pgTable(
  'change_results',
  {
    userId: uuid().notNull(),
    changeId: text().notNull(),
    result: json().$type<ChangeResult>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.changeId] })],
);

/** Work that arrived after a lock, reassignment or cancellation, kept for the back office. */
export const rejectedChanges = pgTable(
  'rejected_changes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    changeId: text().notNull(),
    appraisalId: uuid().notNull(),
    entity: text().notNull(),
    entityId: uuid().notNull(),
    op: text().notNull(),
    payload: json().$type<JsonValue | object>(),
    code: text().$type<RejectionCode>().notNull(),
    rejectedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.changeId] }),
    index('rejected_changes_appraisal').on(table.appraisalId, table.entityId),
  ],
);
