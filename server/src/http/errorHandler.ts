import type { ErrorRequestHandler } from 'express';

import { isDatabaseUnavailable } from '../database/errors';
import { MAX_REQUEST_BODY_BYTES } from '../domain/limits';
import { ApiError } from './errors';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser put the HTTP status on the errors that a client caused.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('body_too_large', { maxBytes: MAX_REQUEST_BODY_BYTES });
  if (status >= 400 && status < 500) return new ApiError('malformed_request', {});
  return new ApiError(isDatabaseUnavailable(error) ? 'database_unavailable' : 'internal_error', {});
}

export function createErrorHandler(): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500) request.log.error({ error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if ('retryAfterSeconds' in details) response.set('Retry-After', `${details.retryAfterSeconds}`);
    response.status(status).type('json').json({ code, message, details });
  };
}
