import { and, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm';

import { buildScopeCondition } from '../appraisals/scope';
import type { Database } from '../database/connection';
import { appraisals, banks, formTemplates } from '../database/schema';
import type { FormTemplate } from '../domain/forms/template';
import type { Actor } from '../domain/user';

export interface TemplateBank {
  id: string;
  countryCode: string;
}

export function convertTemplateRow({
  definition,
  ...identity
}: typeof formTemplates.$inferSelect): FormTemplate {
  return { ...definition, ...identity };
}

export async function findTemplate(
  database: Database,
  id: string,
): Promise<FormTemplate | undefined> {
  const [row] = await database.select().from(formTemplates).where(eq(formTemplates.id, id));
  return row && convertTemplateRow(row);
}

async function listLatestTemplates(database: Database, condition?: SQL): Promise<FormTemplate[]> {
  const series = [formTemplates.propertyType, formTemplates.bankId, formTemplates.countryCode];
  const rows = await database
    .selectDistinctOn(series)
    .from(formTemplates)
    .where(condition)
    .orderBy(...series, desc(formTemplates.version));
  return rows.map(convertTemplateRow);
}

/** The latest version of each of the bank's templates and of each default that can apply to it. */
export function listCandidateTemplates(
  database: Database,
  bank: TemplateBank,
): Promise<FormTemplate[]> {
  const isApplicableDefault = and(
    isNull(formTemplates.bankId),
    or(isNull(formTemplates.countryCode), eq(formTemplates.countryCode, bank.countryCode)),
  );
  return listLatestTemplates(database, or(eq(formTemplates.bankId, bank.id), isApplicableDefault));
}

export function listDefaultTemplates(database: Database): Promise<FormTemplate[]> {
  return listLatestTemplates(database, isNull(formTemplates.bankId));
}

/** A bank is in scope for its own staff and for users who can open one of its appraisals. */
export async function findBankInScope(
  database: Database,
  user: Actor,
  bankId: string,
): Promise<TemplateBank | undefined> {
  const hasAppraisalInScope = sql`exists (select 1 from ${appraisals}
    where ${appraisals.bankId} = ${bankId} and ${buildScopeCondition(user)})`;
  const [bank] = await database
    .select({ id: banks.id, countryCode: banks.countryCode })
    .from(banks)
    .where(and(eq(banks.id, bankId), user.bankId === bankId ? undefined : hasAppraisalInScope));
  return bank;
}
