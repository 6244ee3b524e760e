import { and, eq, ne } from 'drizzle-orm';

import { createRevisionColumns } from '../appraisals/revision';
import { runTransaction, type Database, type DatabasePool } from '../database/connection';
import { appraisals, users } from '../database/schema';
import type { UserRole } from '../domain/appraisal';
import { hashPassword } from './passwords';
import { deleteUserSessions, normalizeEmail, type UserRow } from './queries';

interface NewUser {
  email: string;
  name: string;
  role: UserRole;
  bankId: string | null;
  locale: string;
  licenseNumber: string | null;
  password: string;
}

export async function createUser(
  database: Database,
  { password, ...user }: NewUser,
): Promise<UserRow> {
  const email = normalizeEmail(user.email);
  const [row] = await database
    .insert(users)
    .values({ ...user, email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!row) throw new Error(`A user with email ${email} already exists.`);
  return row;
}

/** Also revokes all of the user's tokens. */
export async function setPassword(
  database: DatabasePool,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await runTransaction(database, async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await deleteUserSessions(transaction, userId);
  });
}

/** Revokes the user's tokens and returns a specialist's open appraisals to the shared queue. */
export async function deactivateUser(
  database: DatabasePool,
  userId: string,
  now: Date,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.update(users).set({ active: false }).where(eq(users.id, userId));
    await deleteUserSessions(transaction, userId);
    await transaction
      .update(appraisals)
      .set({ specialistId: null, ...createRevisionColumns(now) })
      .where(and(eq(appraisals.specialistId, userId), ne(appraisals.status, 'delivered')));
  });
}
