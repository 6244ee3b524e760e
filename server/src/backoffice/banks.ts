import { eq } from 'drizzle-orm';

import { runTransaction, type Database, type DatabasePool } from '../database/connection';
import { banks } from '../database/schema';
import { publishDefaultTemplates } from '../templates/service';

export type BankRow = typeof banks.$inferSelect;

export function normalizeBankCode(code: string): string {
  return code.trim().toUpperCase();
}

/** Also publishes the default templates of the bank's country, if they are missing. */
export function createBank(database: DatabasePool, bank: Omit<BankRow, 'id'>): Promise<BankRow> {
  const code = normalizeBankCode(bank.code);
  return runTransaction(database, async (transaction) => {
    const [row] = await transaction
      .insert(banks)
      .values({ ...bank, code })
      .onConflictDoNothing({ target: banks.code })
      .returning();
    if (!row) throw new Error(`A bank with code ${code} already exists.`);
    await publishDefaultTemplates(transaction, row.countryCode);
    return row;
  });
}

export async function getBankByCode(database: Database, code: string): Promise<BankRow> {
  const [bank] = await database
    .select()
    .from(banks)
    .where(eq(banks.code, normalizeBankCode(code)));
  if (!bank) throw new Error(`No bank has code ${code}. Add it with create-bank.`);
  return bank;
}
