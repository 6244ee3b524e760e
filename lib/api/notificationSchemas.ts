import { z } from 'zod';

import { APPRAISAL_STATUSES } from '@domain/appraisal';
import { NOTIFICATION_KINDS } from '@domain/notification';

import type { ApiSchemas } from './types';

export type InboxNotification = ApiSchemas['Notification'];
export type NotificationPage = ApiSchemas['NotificationPage'];

export const notificationPageSchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      userId: z.string(),
      kind: z.enum(NOTIFICATION_KINDS),
      appraisalId: z.string(),
      status: z.enum([...APPRAISAL_STATUSES, 'cancelled', 'reassigned']).nullable(),
      title: z.string(),
      body: z.string(),
      read: z.boolean(),
      createdAt: z.iso.datetime(),
    }),
  ),
  nextCursor: z.string().nullable(),
  olderUnreadCount: z.number(),
}) satisfies z.ZodType<NotificationPage>;
