import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { HttpSettings } from '../services';
import { ApiError, convertToApiError } from './apiError';

const JSON_TIMEOUT_MS = 15_000;
export const FILE_PART_TIMEOUT_MS = 60_000;

/** Sends one request without credentials. Rejects with ApiError. */
export async function sendRequest(
  { baseUrl, adapter }: HttpSettings,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  try {
    return await axios.request({ baseURL: baseUrl, adapter, timeout: JSON_TIMEOUT_MS, ...config });
  } catch (error) {
    throw convertToApiError(error);
  }
}

export function parseResponse<Body>(
  schema: z.ZodType<Body>,
  response: AxiosResponse<unknown>,
): Body {
  const body = schema.safeParse(response.data);
  if (body.success) return body.data;
  const path = body.error.issues[0]?.path.join('.');
  throw new ApiError(
    'invalid_response',
    `Response of ${response.config.url} is invalid at "${path}"`,
  );
}
