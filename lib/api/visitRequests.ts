import { z } from 'zod';

import type { TimeRange } from '../schedule/periods';
import type { ApiClient } from './apiClient';
import { appraisalSummarySchema, visitSchema } from './appraisalSchemas';
import type { ApiSchemas } from './types';

const visitListSchema = z.object({
  items: z.array(
    visitSchema.extend({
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
    }),
  ),
  hasMore: z.boolean(),
}) satisfies z.ZodType<ApiSchemas['VisitList']>;

/** The phone holds delivered appraisals as summaries, which have no visits. */
export function requestDeliveredVisits(
  api: ApiClient,
  range: TimeRange,
): Promise<ApiSchemas['VisitList']> {
  return api.get('/visits', visitListSchema, {
    params: { ...range, appraisalStatus: 'delivered' },
  });
}
