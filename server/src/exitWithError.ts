import { getErrorCode, getRootCause, isDatabaseUnavailable } from './database/errors';

/** Ends a command with one line on standard error and exit code 1. */
export function exitWithError(error: unknown): never {
  const cause = getRootCause(error);
  const message = (cause instanceof Error ? cause.message : String(cause)) || getErrorCode(error);
  console.error(
    isDatabaseUnavailable(error)
      ? `Cannot connect to PostgreSQL (${message}). Start it, or set DATABASE_URL to its address.`
      : message,
  );
  process.exit(1);
}
