import { z } from 'zod';

import { APPRAISAL_STATUSES } from '../domain/appraisal';
import { LANGUAGES } from '../domain/countries';
import { MAX_BATCH_RECORD_COUNT, MAX_SHORT_TEXT_LENGTH, PAGE_SIZE } from '../domain/limits';
import { NOTIFICATION_KINDS } from '../domain/notification';
import { idSchema, instantSchema } from '../http/schemas';

const MAX_PAGE_SIZE = 100;

const positionSchema = z.object({ createdAt: instantSchema, id: idSchema });
export type NotificationPosition = z.infer<typeof positionSchema>;

export function encodeCursor({ createdAt, id }: NotificationPosition): string {
  return Buffer.from([createdAt, id].join()).toString('base64url');
}

const cursorSchema = z
  .string()
  .max(MAX_SHORT_TEXT_LENGTH)
  .transform((cursor) => {
    const [createdAt = '', id = ''] = Buffer.from(cursor, 'base64url').toString().split(',');
    return { createdAt, id };
  })
  .pipe(positionSchema);

export const listQuerySchema = z.object({
  cursor: cursorSchema.optional().meta({ description: 'nextCursor of the previous page' }),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
  language: z.enum(LANGUAGES).optional().meta({ description: "Defaults to the account's" }),
});

const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: z.enum(NOTIFICATION_KINDS),
    appraisalId: idSchema,
    status: z
      .enum([...APPRAISAL_STATUSES, 'cancelled', 'reassigned'])
      .nullable()
      .meta({ description: 'The new status when kind is status_changed' }),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = z
  .object({
    items: z.array(notificationSchema),
    nextCursor: z.string().nullable(),
    olderUnreadCount: z.int().meta({ description: 'Unread notifications beyond nextCursor' }),
  })
  .meta({ id: 'NotificationPage' });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const readRequestSchema = z.object({
  ids: z.array(idSchema).max(MAX_BATCH_RECORD_COUNT),
  olderThanCursor: cursorSchema.optional().meta({
    description: 'A nextCursor. Also marks every notification beyond it',
  }),
});
