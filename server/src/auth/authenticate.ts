import type { Request } from 'express';

import type { Dependencies } from '../dependencies';
import type { Actor } from '../domain/user';
import { ApiError } from '../http/errors';
import { findSessionUser } from './queries';
import { verifyAccessToken } from './tokens';

export type AuthenticatedUser = Actor & { email: string; locale: string };

/** Reads the session on every request, so that a revocation takes effect at once in all processes. */
export async function authenticateRequest(
  request: Request,
  { database, jwtSecret, getCurrentTime }: Dependencies,
): Promise<AuthenticatedUser> {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const sessionId =
    accessToken && (await verifyAccessToken(accessToken, jwtSecret, getCurrentTime()));
  const user = sessionId && (await findSessionUser(database, sessionId));
  if (!user) throw new ApiError('invalid_token', {});
  return user;
}
