import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/connection';
import { formTemplates } from '../database/schema';
import { PROPERTY_TYPES } from '../domain/appraisal';
import type { FormTemplate, TemplateDefinition } from '../domain/forms/template';
import { selectTemplate } from '../domain/forms/templateSelection';
import { buildDefaultTemplate, TEMPLATE_COUNTRY_CODES } from './defaults/defaultTemplates';
import {
  convertTemplateRow,
  findTemplate,
  listCandidateTemplates,
  type TemplateBank,
} from './queries';

/** A bank's own template, a country's default, or with neither the general default. */
interface TemplateOwner {
  bankId?: string;
  countryCode?: string;
}

// A template never changes and its id is random, so an entry is never stale.
const templatesById = new LRUCache<string, FormTemplate>({ max: 500 });

export async function findCachedTemplate(
  database: Database,
  id: string,
): Promise<FormTemplate | undefined> {
  const template = templatesById.get(id) ?? (await findTemplate(database, id));
  if (template) templatesById.set(id, template);
  return template;
}

/** For an id that must exist, such as an appraisal's templateId. */
export async function getTemplate(database: Database, id: string): Promise<FormTemplate> {
  const template = await findCachedTemplate(database, id);
  if (!template) throw new Error(`No template has id ${id}`);
  return template;
}

/** The template that a new assignment of the bank is pinned to, for each property type. */
export async function listCurrentTemplates(
  database: Database,
  bank: TemplateBank,
): Promise<FormTemplate[]> {
  const candidates = await listCandidateTemplates(database, bank);
  return PROPERTY_TYPES.flatMap((type) => selectTemplate(candidates, type, bank) ?? []);
}

/** Inserts the owner's next version. Existing appraisals keep the version that they have. */
export async function publishTemplate(
  database: Database,
  definition: TemplateDefinition,
  owner: TemplateOwner,
): Promise<FormTemplate> {
  const { propertyType } = definition;
  const bankId = owner.bankId ?? null;
  const countryCode = bankId === null ? (owner.countryCode ?? null) : null;
  const version = sql`(select coalesce(max(version), 0) + 1 from ${formTemplates}
    where property_type = ${propertyType}
      and bank_id is not distinct from ${bankId}
      and country_code is not distinct from ${countryCode})`;
  const [row] = await database
    .insert(formTemplates)
    .values({ propertyType, bankId, countryCode, version, definition })
    .onConflictDoNothing()
    .returning();
  // No row means that a concurrent publish took this version number.
  return row ? convertTemplateRow(row) : publishTemplate(database, definition, owner);
}

/** Publishes version 1 of each default that banks of the country use, unless it exists. */
export async function publishDefaultTemplates(
  database: Database,
  countryCode: string,
): Promise<void> {
  const ownerCountryCode = TEMPLATE_COUNTRY_CODES.includes(countryCode) ? countryCode : null;
  await database
    .insert(formTemplates)
    .values(
      PROPERTY_TYPES.map((propertyType) => ({
        propertyType,
        countryCode: ownerCountryCode,
        version: 1,
        definition: buildDefaultTemplate(propertyType, ownerCountryCode),
      })),
    )
    .onConflictDoNothing();
}
