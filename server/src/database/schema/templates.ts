import { sql } from 'drizzle-orm';
import {
  check,
  date,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { TemplateDefinition } from '../../domain/forms/template';
import { banks } from './accounts';
import { propertyType } from './columns';

/** Rows are immutable: publishing inserts the next version. */
export const formTemplates = pgTable(
  'form_templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyType: propertyType().notNull(),
    bankId: uuid().references(() => banks.id),
    countryCode: text(),
    version: integer().notNull(),
    definition: jsonb().$type<TemplateDefinition>().notNull(),
  },
  (table) => [
    unique('form_templates_version')
      .on(table.propertyType, table.bankId, table.countryCode, table.version)
      .nullsNotDistinct(),
  ],
);

export const exchangeRates = pgTable(
  'exchange_rates',
  {
    countryCode: text().notNull(),
    rateDate: date().notNull(),
    currencyCode: text().notNull(),
    // Text, because a numeric nested in a JSON aggregate would reach JavaScript as a float.
    rate: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.countryCode, table.rateDate] }),
    check('exchange_rates_positive', sql`${table.rate}::numeric > 0`),
  ],
);
