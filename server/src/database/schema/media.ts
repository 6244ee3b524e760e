import { sql } from 'drizzle-orm';
import { integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import type { DocumentMimeType } from '../../domain/appraisal';
import { users } from './accounts';
import { appraisals } from './appraisals';
import { bytea, instant, mediaEntity } from './columns';

export const mediaFiles = pgTable(
  'media_files',
  {
    remoteKey: uuid().primaryKey().defaultRandom(),
    appraisalId: uuid()
      .notNull()
      .references(() => appraisals.id),
    entity: mediaEntity().notNull(),
    entityId: uuid().notNull(),
    uploadedBy: uuid()
      .notNull()
      .references(() => users.id),
    mimeType: text().$type<DocumentMimeType>().notNull(),
    totalBytes: integer().notNull(),
    receivedBytes: integer().notNull().default(0),
    updatedAt: instant()
      .notNull()
      .default(sql`now()`),
    /** Null until every byte is stored and checked. */
    completedAt: instant(),
  },
  (table) => [unique('media_files_entity').on(table.appraisalId, table.entityId)],
);

export const mediaChunks = pgTable(
  'media_chunks',
  {
    remoteKey: uuid()
      .notNull()
      .references(() => mediaFiles.remoteKey, { onDelete: 'cascade' }),
    byteOffset: integer().notNull(),
    data: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.remoteKey, table.byteOffset] })],
);

export const mediaThumbnails = pgTable('media_thumbnails', {
  remoteKey: uuid()
    .primaryKey()
    .references(() => mediaFiles.remoteKey, { onDelete: 'cascade' }),
  data: bytea().notNull(),
});
