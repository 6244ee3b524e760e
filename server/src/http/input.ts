import express, { type Request, type Response } from 'express';
import type { z } from 'zod';

import { MAX_JSON_DEPTH, MAX_REQUEST_BODY_BYTES } from '../domain/limits';
import { ApiError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** PostgreSQL's text and jsonb refuse NUL and unpaired surrogates. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

function sanitizeValue(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return sanitizeText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth >= MAX_JSON_DEPTH) throw new ApiError('nesting_too_deep', { maxDepth: MAX_JSON_DEPTH });
  if (Array.isArray(value)) return value.map((item) => sanitizeValue(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [sanitizeText(key), sanitizeValue(item, depth + 1)]),
  );
}

/** Returns `input` sanitized and validated, or throws `invalid_request` with each fault's path. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  source: string,
): Output {
  const result = schema.safeParse(sanitizeValue(input, 0));
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => ({
    path: [source, ...issue.path.map(String)].join('.'),
    message: issue.message,
  }));
  throw new ApiError('invalid_request', { issues });
}

const jsonParser = express.json({ limit: MAX_REQUEST_BODY_BYTES });

export function readJsonBody(request: Request, response: Response): Promise<unknown> {
  return new Promise((resolve, reject) => {
    jsonParser(request, response, (error?: Error) =>
      error ? reject(error) : resolve(request.body),
    );
  });
}
