import { USER_ROLES } from '../domain/appraisal';
import { defineRoute } from '../http/defineRoute';
import { listMonthDigests, listMonthRevisions, loadPulledRecords } from './pullQueries';
import { pushChanges } from './pushChanges';
import {
  manifestSchema,
  monthParamsSchema,
  monthRevisionsSchema,
  pushRequestSchema,
  pushResponseSchema,
  recordsRequestSchema,
  recordsResponseSchema,
} from './schemas';

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync',
    summary: 'Apply queued changes in order and return the result of each',
    roles: ['appraiser', 'specialist'],
    body: pushRequestSchema,
    response: pushResponseSchema,
    handler: (context) => pushChanges(context, context.user, context.body),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/manifest',
    summary: "Get the server's time and one digest per creation month of the working set",
    roles: USER_ROLES,
    response: manifestSchema,
    async handler({ database, user, getCurrentTime }) {
      const months = await listMonthDigests(database, user);
      return { serverTime: getCurrentTime().toISOString(), months };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/sync/manifest/:month',
    summary: "List the id and revisionId of one month's appraisals in the working set",
    roles: USER_ROLES,
    params: monthParamsSchema,
    response: monthRevisionsSchema,
    async handler({ database, user, params }) {
      return { revisions: await listMonthRevisions(database, user, params.month) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/sync/records',
    summary: 'Get appraisals by id: open ones whole, delivered ones as summaries',
    roles: USER_ROLES,
    body: recordsRequestSchema,
    response: recordsResponseSchema,
    handler: ({ database, user, body }) => loadPulledRecords(database, user, body),
  }),
];
