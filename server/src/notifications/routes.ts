import { USER_ROLES } from '../domain/appraisal';
import { defineRoute } from '../http/defineRoute';
import { emptyResponseSchema } from '../http/schemas';
import { markNotificationsRead } from './queries';
import { createReader } from './renderNotification';
import { listQuerySchema, notificationPageSchema, readRequestSchema } from './schemas';
import { listNotifications } from './service';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the caller's notifications, newest first, one page at a time",
    roles: USER_ROLES,
    query: listQuerySchema,
    response: notificationPageSchema,
    handler({ database, user, query }) {
      const reader = createReader(user, query.language);
      return listNotifications(database, { userId: user.id, reader }, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read',
    roles: USER_ROLES,
    body: readRequestSchema,
    response: emptyResponseSchema,
    async handler({ database, user, body }) {
      await markNotificationsRead(database, user.id, body);
      return {};
    },
  }),
];
