import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { DatabasePool } from '../database/connection';
import { ApiError } from '../http/errors';
import { hashToken } from './tokens';

const WINDOW_SECONDS = 15 * 60;
// The limit per email and address comes first, so one address cannot lock another's owner out.
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const MAX_FAILURES_PER_EMAIL = 50;
const MAX_FAILURES_PER_ADDRESS = 200;

function createLimiter(database: DatabasePool, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
    points,
  });
}

/**
 * Runs a password check under the failure limits. Each attempt is counted before the check, so
 * parallel guesses cannot pass the limit, and refunded when `checkPassword` returns a value.
 */
export async function limitPasswordAttempts<Result>(
  database: DatabasePool,
  { email, ipAddress }: { email: string; ipAddress: string },
  checkPassword: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const counters = [
    { key: `pair ${email} ${ipAddress}`, points: MAX_FAILURES_PER_EMAIL_AND_ADDRESS },
    { key: `address ${ipAddress}`, points: MAX_FAILURES_PER_ADDRESS },
    { key: `email ${email}`, points: MAX_FAILURES_PER_EMAIL },
  ].map(({ key, points }) => ({ key: hashToken(key), limiter: createLimiter(database, points) }));
  try {
    for (const { key, limiter } of counters) await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
  }
  const result = await checkPassword();
  if (result !== undefined) {
    await Promise.all(counters.map(({ key, limiter }) => limiter.reward(key)));
  }
  return result;
}
