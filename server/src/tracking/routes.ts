import { z } from 'zod';

import { defineRoute } from '../http/defineRoute';
import { dateSchema } from '../http/schemas';
import { calculateBankFigures } from './queries';
import { bankFiguresSchema } from './schemas';

export const trackingRoutes = [
  defineRoute({
    method: 'get',
    path: '/tracking/figures',
    summary: "Get the bank's appraisal count and median days per status, and its overdue count",
    roles: ['bank'],
    query: z.object({
      today: dateSchema.meta({ description: "The caller's date, which decides what is overdue" }),
    }),
    response: bankFiguresSchema,
    async handler({ database, user, query, getCurrentTime }) {
      const figures = await calculateBankFigures(database, user, query.today);
      return { ...figures, calculatedAt: getCurrentTime().toISOString() };
    },
  }),
];
