import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/**
 * `code` is one of the server's catalog, or `network_error`, `timeout` or `invalid_response`.
 * `status` is null unless the Lindero server itself answered.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when the Lindero server did not answer: no signal, a timeout or a captive portal. */
export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** True when sending the same request again cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const status = error instanceof ApiError ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

function readErrorBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer || data instanceof Uint8Array)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'network_error', error.message);
  }
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(readErrorBody(data));
  // A captive portal's or proxy's 401 must not sign the user out, nor its 4xx fail a change.
  if (!body.success) {
    return new ApiError('invalid_response', `HTTP ${status} response has no catalog error body`);
  }
  return new ApiError(body.data.code, body.data.message, status, body.data.details);
}
