import { and, eq, gt, lt, or, sql } from 'drizzle-orm';

import { definePreparedQuery, type Database } from '../database/connection';
import { banks, loginSessions, rateLimits, users } from '../database/schema';
import type { Actor } from '../domain/user';

export type UserRow = typeof users.$inferSelect;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<(UserRow & { bankName: string | null }) | undefined> {
  const [row] = await database
    .select({ user: users, bankName: banks.name })
    .from(users)
    .leftJoin(banks, eq(banks.id, users.bankId))
    .where(eq(users.email, normalizeEmail(email)));
  return row && { ...row.user, bankName: row.bankName };
}

const getSessionUserQuery = definePreparedQuery((database) =>
  database
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      role: users.role,
      bankId: users.bankId,
      locale: users.locale,
    })
    .from(loginSessions)
    .innerJoin(users, eq(users.id, loginSessions.userId))
    .where(and(eq(loginSessions.id, sql.placeholder('sessionId')), eq(users.active, true)))
    .prepare('find_session_user'),
);

export async function findSessionUser(
  database: Database,
  sessionId: string,
): Promise<(Actor & { email: string; locale: string }) | undefined> {
  const [user] = await getSessionUserQuery(database).execute({ sessionId });
  return user;
}

export async function insertSession(
  database: Database,
  session: typeof loginSessions.$inferInsert,
): Promise<void> {
  await database.insert(loginSessions).values(session);
}

/** The presented token stays valid as the previous one until its successor is presented. */
export async function rotateSession(
  database: Database,
  rotation: { tokenHash: string; nextTokenHash: string; expiresAt: string; now: Date },
): Promise<{ sessionId: string; authSubject: string } | undefined> {
  const { tokenHash, nextTokenHash, expiresAt, now } = rotation;
  const [session] = await database
    .update(loginSessions)
    .set({ previousTokenHash: tokenHash, tokenHash: nextTokenHash, expiresAt })
    .from(users)
    .where(
      and(
        or(eq(loginSessions.tokenHash, tokenHash), eq(loginSessions.previousTokenHash, tokenHash)),
        gt(loginSessions.expiresAt, now.toISOString()),
        eq(users.id, loginSessions.userId),
        eq(users.active, true),
      ),
    )
    .returning({ sessionId: loginSessions.id, authSubject: users.authSubject });
  return session;
}

export async function deleteSessionByToken(database: Database, tokenHash: string): Promise<void> {
  await database
    .delete(loginSessions)
    .where(
      or(eq(loginSessions.tokenHash, tokenHash), eq(loginSessions.previousTokenHash, tokenHash)),
    );
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.delete(loginSessions).where(eq(loginSessions.userId, userId));
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.delete(loginSessions).where(lt(loginSessions.expiresAt, now.toISOString()));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
