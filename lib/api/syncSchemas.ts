import { z } from 'zod';

import { BLOCK_CODES, REJECTION_CODES } from '@domain/change';

import {
  appraisalRecordSchema,
  appraisalSummarySchema,
  fullAppraisalSchema,
} from './appraisalSchemas';
import type { ApiSchemas } from './types';

export const manifestSchema = z.object({
  serverTime: z.iso.datetime(),
  months: z.array(z.object({ month: z.string(), digest: z.string() })),
}) satisfies z.ZodType<ApiSchemas['Manifest']>;

export const monthRevisionsSchema = z.object({
  revisions: z.array(z.object({ id: z.string(), revisionId: z.number() })),
}) satisfies z.ZodType<ApiSchemas['MonthRevisions']>;

export const pulledRecordsSchema = z.object({
  records: z.array(appraisalRecordSchema),
  summaries: z.array(appraisalSummarySchema),
}) satisfies z.ZodType<ApiSchemas['PulledRecords']>;

export const pushResponseSchema = z.object({
  results: z.array(
    z.discriminatedUnion('status', [
      z.object({ id: z.string(), status: z.enum(['accepted', 'conflict']) }),
      z.object({ id: z.string(), status: z.literal('rejected'), code: z.enum(REJECTION_CODES) }),
      z.object({ id: z.string(), status: z.literal('blocked'), code: z.enum(BLOCK_CODES) }),
    ]),
  ),
  appraisals: z.array(fullAppraisalSchema),
}) satisfies z.ZodType<ApiSchemas['PushResponse']>;
