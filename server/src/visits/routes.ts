import { MAX_VISIT_RANGE_COUNT } from '../domain/schedule';
import { defineRoute } from '../http/defineRoute';
import { listVisitsInRange } from './queries';
import { visitListSchema, visitRangeSchema } from './schemas';

export const visitRoutes = [
  defineRoute({
    method: 'get',
    path: '/visits',
    summary: 'List the visits that start in a time range, earliest first',
    roles: ['appraiser', 'specialist'],
    query: visitRangeSchema,
    response: visitListSchema,
    async handler({ database, user, query }) {
      const visits = await listVisitsInRange(database, user, query, MAX_VISIT_RANGE_COUNT + 1);
      return {
        items: visits.slice(0, MAX_VISIT_RANGE_COUNT),
        hasMore: visits.length > MAX_VISIT_RANGE_COUNT,
      };
    },
  }),
];
