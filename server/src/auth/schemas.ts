import { z } from 'zod';

import { USER_ROLES } from '../domain/appraisal';
import { MAX_PASSWORD_LENGTH, MAX_SHORT_TEXT_LENGTH, MIN_PASSWORD_LENGTH } from '../domain/limits';
import type { UserProfile } from '../domain/user';
import { idSchema } from '../http/schemas';

const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const loginRequestSchema = z.object({
  email: z.string().min(1).max(MAX_SHORT_TEXT_LENGTH),
  password: enteredPasswordSchema,
});

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(MAX_SHORT_TEXT_LENGTH),
});

export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });

const userProfileSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    role: z.enum(USER_ROLES),
    bankId: idSchema.nullable(),
    bankName: z.string().nullable(),
    locale: z.string(),
  })
  .meta({ id: 'User' }) satisfies z.ZodType<UserProfile>;

export const loginResponseSchema = z
  .object({ ...tokensSchema.shape, user: userProfileSchema })
  .meta({ id: 'Login' });

export type Tokens = z.infer<typeof tokensSchema>;
