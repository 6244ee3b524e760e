import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { DocumentMimeType, FormValues, OverwrittenField } from '../../domain/appraisal';
import { users } from './accounts';
import { appraisals } from './appraisals';
import {
  appraisalStatus,
  documentType,
  instant,
  photoCategory,
  photoOrigin,
  visitStatus,
} from './columns';
import { mediaFiles } from './media';

const appraisalId = () =>
  uuid()
    .notNull()
    .references(() => appraisals.id);

// Phones generate the ids of photos, documents and visits, so each key includes appraisalId.

export const photos = pgTable(
  'photos',
  {
    appraisalId: appraisalId(),
    id: uuid().notNull(),
    category: photoCategory().notNull(),
    caption: text().notNull(),
    order: integer().notNull(),
    remoteKey: uuid().references(() => mediaFiles.remoteKey),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    origin: photoOrigin().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.appraisalId, table.id] }),
    check('photos_file_stored', sql`${table.remoteKey} is not null`),
    index('photos_remote_key').on(table.remoteKey),
  ],
);

export const documents = pgTable(
  'documents',
  {
    appraisalId: appraisalId(),
    id: uuid().notNull(),
    docType: documentType().notNull(),
    fileName: text().notNull(),
    mimeType: text().$type<DocumentMimeType>().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    remoteKey: uuid().references(() => mediaFiles.remoteKey),
    attachedAt: instant().notNull(),
    reviewed: boolean().notNull(),
    flagged: boolean().notNull(),
    reviewNote: text(),
    reviewedByName: text(),
    reviewedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.appraisalId, table.id] }),
    check('documents_file_stored', sql`${table.remoteKey} is not null`),
    check('documents_one_review_status', sql`not (${table.reviewed} and ${table.flagged})`),
    index('documents_remote_key').on(table.remoteKey),
  ],
);

export const visits = pgTable(
  'visits',
  {
    appraisalId: appraisalId(),
    id: uuid().notNull(),
    appraiserId: uuid()
      .notNull()
      .references(() => users.id),
    startsAt: instant().notNull(),
    timeZone: text().notNull(),
    durationMin: integer().notNull(),
    contactNote: text().notNull(),
    status: visitStatus().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.appraisalId, table.id] }),
    check('visits_duration_positive', sql`${table.durationMin} > 0`),
    index('visits_starts_at').on(table.startsAt),
  ],
);

/** Append-only; `id` gives the order. */
export const stageEvents = pgTable(
  'stage_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    appraisalId: appraisalId(),
    stage: appraisalStatus().notNull(),
    at: instant().notNull(),
    byUserId: uuid().references(() => users.id),
    byUserName: text(),
    reviewRound: integer().notNull().default(0),
    comment: text(),
  },
  (table) => [index('stage_events_appraisal').on(table.appraisalId, table.id)],
);

export const submissions = pgTable(
  'submissions',
  {
    appraisalId: appraisalId(),
    reviewRound: integer().notNull(),
    formData: jsonb().$type<FormValues>().notNull(),
    photoIds: jsonb().$type<string[]>().notNull(),
    documentIds: jsonb().$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.appraisalId, table.reviewRound] })],
);

export const overwrittenFields = pgTable(
  'overwritten_fields',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    appraisalId: appraisalId(),
    // One object, because Drizzle reads a top-level jsonb string such as "120.5" back as a number.
    details: jsonb().$type<OverwrittenField>().notNull(),
  },
  (table) => [index('overwritten_fields_appraisal').on(table.appraisalId, table.id)],
);
