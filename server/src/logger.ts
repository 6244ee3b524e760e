import { pino, type DestinationStream, type Logger } from 'pino';

import { getErrorCode, getRootCause } from './database/errors';

/** Drizzle's and PostgreSQL's errors quote parameters and rows, so only these fields are logged. */
export function describeError(error: unknown): { code: string; stack: string } {
  const cause = getRootCause(error);
  return { code: getErrorCode(error), stack: cause instanceof Error ? (cause.stack ?? '') : '' };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
