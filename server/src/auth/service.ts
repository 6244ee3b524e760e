import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../dependencies';
import type { UserProfile } from '../domain/user';
import { ApiError } from '../http/errors';
import { verifyPassword } from './passwords';
import {
  findUserByEmail,
  insertSession,
  normalizeEmail,
  rotateSession,
  type UserRow,
} from './queries';
import { limitPasswordAttempts } from './rateLimit';
import type { Tokens } from './schemas';
import {
  calculateRefreshExpiry,
  createRefreshToken,
  deriveNextRefreshToken,
  hashToken,
  signAccessToken,
} from './tokens';
import { setPassword } from './users';

interface Credentials {
  email: string;
  password: string;
  ipAddress: string;
}

export async function startSession(
  { database, jwtSecret, getCurrentTime }: Dependencies,
  user: Pick<UserRow, 'id' | 'authSubject'>,
): Promise<Tokens> {
  const now = getCurrentTime();
  const sessionId = randomUUID();
  const refreshToken = createRefreshToken();
  await insertSession(database, {
    id: sessionId,
    userId: user.id,
    tokenHash: hashToken(refreshToken),
    expiresAt: calculateRefreshExpiry(now),
  });
  const accessToken = await signAccessToken(
    { authSubject: user.authSubject, sessionId },
    jwtSecret,
    now,
  );
  return { accessToken, refreshToken };
}

function findUserByCredentials(
  { database }: Dependencies,
  { email, password, ipAddress }: Credentials,
) {
  return limitPasswordAttempts(database, { email: normalizeEmail(email), ipAddress }, async () => {
    const user = await findUserByEmail(database, email);
    const isCorrect = await verifyPassword(user?.passwordHash, password);
    return isCorrect && user?.active ? user : undefined;
  });
}

export async function signIn(
  dependencies: Dependencies,
  credentials: Credentials,
): Promise<Tokens & { user: UserProfile }> {
  const user = await findUserByCredentials(dependencies, credentials);
  if (!user) throw new ApiError('invalid_credentials', {});
  const { id, name, email, role, bankId, bankName, locale } = user;
  const tokens = await startSession(dependencies, user);
  return { ...tokens, user: { id, name, email, role, bankId, bankName, locale } };
}

export async function refreshSession(
  { database, jwtSecret, getCurrentTime }: Dependencies,
  presentedToken: string,
): Promise<Tokens> {
  const now = getCurrentTime();
  const refreshToken = deriveNextRefreshToken(presentedToken, jwtSecret);
  const session = await rotateSession(database, {
    tokenHash: hashToken(presentedToken),
    nextTokenHash: hashToken(refreshToken),
    expiresAt: calculateRefreshExpiry(now),
    now,
  });
  if (!session) throw new ApiError('invalid_token', {});
  return { accessToken: await signAccessToken(session, jwtSecret, now), refreshToken };
}

/** Revokes every token of the user and returns new ones for the caller. */
export async function changePassword(
  dependencies: Dependencies,
  credentials: Credentials,
  newPassword: string,
): Promise<Tokens> {
  const user = await findUserByCredentials(dependencies, credentials);
  if (!user) throw new ApiError('incorrect_password', {});
  await setPassword(dependencies.database, user.id, newPassword);
  return startSession(dependencies, user);
}
