import { USER_ROLES } from '../domain/appraisal';
import { definePublicRoute, defineRoute } from '../http/defineRoute';
import { emptyResponseSchema } from '../http/schemas';
import { deleteSessionByToken } from './queries';
import {
  loginRequestSchema,
  loginResponseSchema,
  passwordChangeSchema,
  refreshRequestSchema,
  tokensSchema,
} from './schemas';
import { changePassword, refreshSession, signIn } from './service';
import { hashToken } from './tokens';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an email and a password',
    body: loginRequestSchema,
    response: loginResponseSchema,
    handler: (context) => signIn(context, { ...context.body, ipAddress: context.request.ip ?? '' }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshRequestSchema,
    response: tokensSchema,
    handler: (context) => refreshSession(context, context.body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke a refresh token and its access tokens',
    body: refreshRequestSchema,
    response: emptyResponseSchema,
    async handler({ database, body }) {
      await deleteSessionByToken(database, hashToken(body.refreshToken));
      return {};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password',
    summary: 'Change the password, revoke all tokens and receive new ones',
    roles: USER_ROLES,
    body: passwordChangeSchema,
    response: tokensSchema,
    handler(context) {
      const { user, body, request } = context;
      const credentials = {
        email: user.email,
        password: body.currentPassword,
        ipAddress: request.ip ?? '',
      };
      return changePassword(context, credentials, body.newPassword);
    },
  }),
];
