import { z } from 'zod';

import { USER_ROLES } from '@domain/appraisal';
import type { UserProfile } from '@domain/user';

import type { HttpSettings, Tokens } from '../services';
import { parseResponse, sendRequest } from './transport';
import type { ApiSchemas, RequestBody } from './types';

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
}) satisfies z.ZodType<ApiSchemas['Tokens']>;

export const userProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(USER_ROLES),
  bankId: z.string().nullable(),
  bankName: z.string().nullable(),
  locale: z.string(),
}) satisfies z.ZodType<ApiSchemas['User']>;

const loginSchema = tokensSchema.extend({ user: userProfileSchema }) satisfies z.ZodType<
  ApiSchemas['Login']
>;

export type Credentials = RequestBody<'/auth/login'>;
export type PasswordChange = RequestBody<'/auth/password'>;

export async function requestLogin(
  http: HttpSettings,
  data: Credentials,
): Promise<Tokens & { user: UserProfile }> {
  return parseResponse(
    loginSchema,
    await sendRequest(http, { method: 'post', url: '/auth/login', data }),
  );
}

export async function requestRefresh(
  http: HttpSettings,
  { refreshToken }: Tokens,
  signal: AbortSignal,
): Promise<Tokens> {
  const data = { refreshToken } satisfies RequestBody<'/auth/refresh'>;
  const response = await sendRequest(http, { method: 'post', url: '/auth/refresh', data, signal });
  return parseResponse(tokensSchema, response);
}

export async function requestLogout(http: HttpSettings, { refreshToken }: Tokens): Promise<void> {
  const data = { refreshToken } satisfies RequestBody<'/auth/logout'>;
  await sendRequest(http, { method: 'post', url: '/auth/logout', data });
}

export async function requestPasswordChange(
  http: HttpSettings,
  { accessToken }: Tokens,
  data: PasswordChange,
): Promise<Tokens> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const response = await sendRequest(http, {
    method: 'post',
    url: '/auth/password',
    headers,
    data,
  });
  return parseResponse(tokensSchema, response);
}
