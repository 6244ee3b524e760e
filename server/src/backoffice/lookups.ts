import { and, eq } from 'drizzle-orm';

import { findUserByEmail, type UserRow } from '../auth/queries';
import type { Database } from '../database/connection';
import { appraisals, banks } from '../database/schema';
import { getBankByCode } from './banks';

export interface AppraisalReference {
  code: string;
  /** Needed only when several banks use `code`. */
  bankCode?: string;
}

export async function getUserByEmail(database: Database, email: string): Promise<UserRow> {
  const user = await findUserByEmail(database, email);
  if (!user) throw new Error(`No user has email ${email}.`);
  return user;
}

export async function getAppraisalByCode(
  database: Database,
  { code, bankCode }: AppraisalReference,
): Promise<{ id: string; deleted: boolean }> {
  const bank = bankCode === undefined ? undefined : await getBankByCode(database, bankCode);
  const rows = await database
    .select({ id: appraisals.id, deleted: appraisals.deleted, bankCode: banks.code })
    .from(appraisals)
    .innerJoin(banks, eq(banks.id, appraisals.bankId))
    .where(and(eq(appraisals.code, code), bank && eq(banks.id, bank.id)))
    .orderBy(banks.code);
  if (rows.length > 1) {
    const bankCodes = rows.map((row) => row.bankCode).join(', ');
    throw new Error(`Banks ${bankCodes} each have an appraisal ${code}. Pass --bank-code.`);
  }
  if (!rows[0]) throw new Error(`No appraisal${bank ? ` of ${bank.code}` : ''} has code ${code}.`);
  return rows[0];
}
