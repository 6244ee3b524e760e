import type { RejectionCode } from '@domain/change';

import { ApiError } from '../api/apiError';

/** The phone's own rules refused an edit; nothing was saved. */
export class EditRejectedError extends Error {
  constructor(readonly code: RejectionCode) {
    super(`The edit was rejected with code ${code}`);
    this.name = 'EditRejectedError';
  }
}

// SQLite, Android, iOS and Node each word a full disk differently, and native errors carry no code.
const STORAGE_FULL_MESSAGE =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

/** Returns a key of the `errors` translations. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError || error instanceof EditRejectedError) return error.code;
  return STORAGE_FULL_MESSAGE.test(String(error)) ? 'storage_full' : 'unexpected_error';
}
