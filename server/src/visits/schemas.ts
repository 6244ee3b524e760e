import { z } from 'zod';

import { appraisalSummarySchema, visitSchema } from '../appraisals/schemas';
import { APPRAISAL_STATUSES } from '../domain/appraisal';
import { MAX_VISIT_RANGE_DAYS, type ScheduledVisit } from '../domain/schedule';
import { instantSchema } from '../http/schemas';

const MAX_RANGE_MS = MAX_VISIT_RANGE_DAYS * 86_400_000;

export const visitRangeSchema = z
  .object({
    from: instantSchema.describe('Earliest startsAt, inclusive'),
    to: instantSchema.describe('Latest startsAt, exclusive'),
    appraisalStatus: z.enum(APPRAISAL_STATUSES).optional(),
  })
  .refine(({ from, to }) => from < to && Date.parse(to) - Date.parse(from) <= MAX_RANGE_MS, {
    path: ['to'],
    error: `Must be after from, by at most ${MAX_VISIT_RANGE_DAYS} days`,
  });

export type VisitRange = z.infer<typeof visitRangeSchema>;

const scheduledVisitSchema = z
  .object({
    ...visitSchema.shape,
    appraisal: appraisalSummarySchema.pick({
      id: true,
      code: true,
      status: true,
      propertyType: true,
      address: true,
      locality: true,
      clientName: true,
      clientPhone: true,
      bankName: true,
      countryCode: true,
      appraiserName: true,
      mainPhotoId: true,
      mainPhotoRemoteKey: true,
    }),
  })
  .meta({ id: 'ScheduledVisit' }) satisfies z.ZodType<ScheduledVisit>;

export const visitListSchema = z
  .object({
    items: z.array(scheduledVisitSchema),
    hasMore: z.boolean().describe('True when the range holds later visits than those returned'),
  })
  .meta({ id: 'VisitList' });
