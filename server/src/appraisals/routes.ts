import { USER_ROLES } from '../domain/appraisal';
import { defineRoute } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { idParamsSchema } from '../http/schemas';
import { listAppraisalsRoute } from './listRoute';
import { loadRecordsForUser } from './records';
import { appraisalRecordSchema } from './schemas';

export const appraisalRoutes = [
  listAppraisalsRoute,
  defineRoute({
    method: 'get',
    path: '/appraisals/:id',
    summary:
      'Get an appraisal with its visits and stage events; bank staff get tracking fields only',
    roles: USER_ROLES,
    params: idParamsSchema,
    response: appraisalRecordSchema,
    async handler({ database, user, params }) {
      const [record] = await loadRecordsForUser(database, user, [params.id]);
      if (!record) throw new ApiError('not_found', { resource: 'appraisal' });
      return record;
    },
  }),
];
