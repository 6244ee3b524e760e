import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ExchangeRate, FormValues } from '../../domain/appraisal';
import type { FieldStamps } from '../../domain/formMerge';
import { banks, users } from './accounts';
import { appraisalStatus, instant, locationSource, propertyType } from './columns';
import { formTemplates } from './templates';

/** 40 random bits: the sum over one month, which is the manifest digest, fits SQLite's integer. */
export const RANDOM_REVISION_ID = sql`floor(random() * 1099511627776)::bigint`;

export const appraisals = pgTable(
  'appraisals',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull(),
    bankId: uuid()
      .notNull()
      .references(() => banks.id),
    appraiserId: uuid()
      .notNull()
      .references(() => users.id),
    specialistId: uuid().references(() => users.id),
    templateId: uuid()
      .notNull()
      .references(() => formTemplates.id),
    propertyType: propertyType().notNull(),
    address: text().notNull(),
    locality: text(),
    region: text(),
    clientName: text().notNull(),
    clientPhone: text(),
    clientTaxId: text(),
    loanNumber: text(),
    dueDate: date(),
    searchText: text().notNull(),
    status: appraisalStatus().notNull().default('assigned'),
    statusChangedAt: instant()
      .notNull()
      .default(sql`now()`),
    reviewRound: integer().notNull().default(0),
    returnComment: text(),
    formData: jsonb().$type<FormValues>().notNull().default({}),
    fieldStamps: jsonb().$type<FieldStamps>().notNull().default({}),
    mainPhotoId: uuid(),
    mainPhotoRemoteKey: uuid(),
    visitStartsAt: instant(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    gpsAccuracyM: doublePrecision(),
    locationCapturedAt: instant(),
    locationSource: locationSource(),
    locationMocked: boolean(),
    concludedValue: numeric(),
    frozenExchangeRate: jsonb().$type<ExchangeRate>(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
    updatedAt: instant()
      .notNull()
      .default(sql`now()`),
    version: integer().notNull().default(1),
    revisionId: bigint({ mode: 'number' }).notNull().default(RANDOM_REVISION_ID),
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    unique('appraisals_bank_code').on(table.bankId, table.code),
    check('appraisals_lat_range', sql`${table.lat} between -90 and 90`),
    check('appraisals_lng_range', sql`${table.lng} between -180 and 180`),
    check(
      'appraisals_location_complete',
      sql`num_nulls(${table.lat}, ${table.lng}, ${table.locationCapturedAt}, ${table.locationSource}) in (0, 4)`,
    ),
    index('appraisals_appraiser_newest').on(table.appraiserId, table.createdAt, table.id),
    index('appraisals_specialist_newest').on(table.specialistId, table.createdAt, table.id),
    index('appraisals_bank_newest').on(table.bankId, table.createdAt, table.id),
    index('appraisals_open')
      .on(table.status, table.createdAt, table.id)
      .where(sql`${table.status} <> 'delivered'`),
    index('appraisals_bank_status')
      .on(table.bankId, table.status)
      .where(sql`not ${table.deleted}`),
    index('appraisals_bank_status_change').on(table.bankId, table.statusChangedAt),
    index('appraisals_unclaimed_newest')
      .on(table.createdAt, table.id)
      .where(sql`${table.specialistId} is null and ${table.status} <> 'delivered'`),
    // The scope columns let a search skip other users' matches without reading their rows.
    index('appraisals_search').using(
      'gin',
      table.searchText.op('gin_trgm_ops'),
      table.appraiserId,
      table.bankId,
      table.specialistId,
    ),
  ],
);

/** Appraisers who lost an appraisal and may still hold unsent work for it. */
export const formerAssignees = pgTable(
  'former_assignees',
  {
    appraisalId: uuid()
      .notNull()
      .references(() => appraisals.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.appraisalId, table.userId] })],
);
