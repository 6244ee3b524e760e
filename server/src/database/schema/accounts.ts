import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { instant, userRole } from './columns';

export const banks = pgTable(
  'banks',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    name: text().notNull(),
    countryCode: text().notNull(),
  },
  (table) => [check('banks_country_code', sql`${table.countryCode} ~ '^[A-Z]{2}$'`)],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authSubject: uuid().notNull().unique('users_auth_subject').defaultRandom(),
    name: text().notNull(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: userRole().notNull(),
    bankId: uuid().references(() => banks.id),
    locale: text().notNull(),
    licenseNumber: text(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    check('users_bank_matches_role', sql`(${table.role} = 'bank') = (${table.bankId} is not null)`),
    index('users_bank').on(table.bankId),
  ],
);

/** One row per sign-in. Deleting the row revokes its access and refresh tokens. */
export const loginSessions = pgTable(
  'login_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('login_sessions_token'),
    previousTokenHash: text().unique('login_sessions_previous_token'),
    expiresAt: instant().notNull(),
  },
  (table) => [index('login_sessions_user').on(table.userId)],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
