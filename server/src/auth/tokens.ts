import { createHash, createHmac, randomBytes } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
const REFRESH_TOKEN_LIFETIME_MS = 60 * 24 * 60 * 60 * 1000;

const claimsSchema = z.object({ sid: z.uuid(), exp: z.number() });

// WebCrypto verification costs more than the rest of a small request. Revocation is not cached.
const verifiedClaims = new LRUCache<string, z.infer<typeof claimsSchema>>({ max: 10_000 });

export function signAccessToken(
  claims: { authSubject: string; sessionId: string },
  jwtSecret: string,
  now: Date,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.authSubject)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(jwtSecret));
}

/** Returns the session id, or null when `accessToken` is forged or expired. */
export async function verifyAccessToken(
  accessToken: string,
  jwtSecret: string,
  now: Date,
): Promise<string | null> {
  const cacheKey = `${jwtSecret} ${accessToken}`;
  const cachedClaims = verifiedClaims.get(cacheKey);
  if (cachedClaims) return cachedClaims.exp * 1000 > now.getTime() ? cachedClaims.sid : null;
  try {
    const options = { algorithms: ['HS256'], currentDate: now };
    const { payload } = await jwtVerify(accessToken, Buffer.from(jwtSecret), options);
    const claims = claimsSchema.parse(payload);
    verifiedClaims.set(cacheKey, claims);
    return claims.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError || error instanceof z.ZodError) return null;
    throw error;
  }
}

export function createRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Deterministic, so a repeated or delayed refresh cannot invalidate the successor that a phone holds. */
export function deriveNextRefreshToken(refreshToken: string, jwtSecret: string): string {
  return createHmac('sha256', jwtSecret).update(`refresh:${refreshToken}`).digest('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function calculateRefreshExpiry(now: Date): string {
  return new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS).toISOString();
}
