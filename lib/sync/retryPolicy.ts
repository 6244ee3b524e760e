const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export const MAX_ATTEMPT_COUNT = 5;

/** Returns null once timers stop: the next attempt then waits for an ordinary trigger. */
export function getRetryDelayMs(failureCount: number): number | null {
  return RETRY_DELAYS_MS[failureCount - 1] ?? null;
}
