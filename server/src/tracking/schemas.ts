import { z } from 'zod';

import { APPRAISAL_STATUSES } from '../domain/appraisal';
import { instantSchema } from '../http/schemas';

export const bankFiguresSchema = z
  .object({
    calculatedAt: instantSchema,
    stages: z.array(
      z.object({
        status: z.enum(APPRAISAL_STATUSES),
        appraisalCount: z.int(),
        medianDays: z
          .number()
          .nullable()
          .meta({ description: 'Null until an appraisal has left this status' }),
      }),
    ),
    overdueCount: z.int(),
    medianTotalDays: z.number().nullable().meta({ description: 'From assignment to delivery' }),
  })
  .meta({ id: 'BankFigures' });
export type BankFigures = z.infer<typeof bankFiguresSchema>;
