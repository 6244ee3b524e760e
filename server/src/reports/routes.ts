import { findFullAppraisal } from '../appraisals/records';
import { USER_ROLES } from '../domain/appraisal';
import { getReportFileName } from '../domain/reportFileName';
import { formatContentDisposition } from '../http/contentDisposition';
import { defineRoute } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { idParamsSchema } from '../http/schemas';
import { createReport } from './service';

export const reportRoute = defineRoute({
  method: 'get',
  path: '/appraisals/:id/report',
  summary: 'Get the PDF report: a draft until approved, and for bank staff only once delivered',
  roles: USER_ROLES,
  params: idParamsSchema,
  response: { fileTypes: ['application/pdf'] },
  async handler({ database, mediaStore, logger, user, params, response }) {
    const appraisal = await findFullAppraisal(database, user, params.id);
    if (!appraisal || (user.role === 'bank' && appraisal.status !== 'delivered')) {
      throw new ApiError('not_found', { resource: 'report' });
    }
    const report = await createReport({ database, mediaStore, logger }, appraisal);
    response.setHeader(
      'Content-Disposition',
      formatContentDisposition(getReportFileName(appraisal.code)),
    );
    response.type('application/pdf').send(report);
  },
});
