import { DOCUMENT_MIME_TYPES, USER_ROLES } from '../domain/appraisal';
import { defineRoute } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import { idSchema } from '../http/schemas';
import { sendFile } from './download';
import { findReadableFile } from './queries';
import {
  downloadParamsSchema,
  downloadQuerySchema,
  uploadBodySchema,
  uploadFieldsSchema,
  uploadResultSchema,
} from './schemas';
import { getThumbnail } from './thumbnail';
import { storeUpload } from './upload';
import { withUploadContent } from './uploadContent';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload the file of a photo or document, whole or as one part of a resumable upload',
    roles: ['appraiser'],
    multipartBody: uploadBodySchema,
    response: uploadResultSchema,
    handler: ({ user, request, response, ...dependencies }) =>
      withUploadContent(request, response, (content) => {
        const fields = parseInput(uploadFieldsSchema, request.body, 'body');
        return storeUpload(dependencies, user.id, fields, content);
      }),
  }),

  defineRoute({
    method: 'get',
    path: '/media/:remoteKey',
    summary: "Download a file, one Range of it, or an image's thumbnail",
    roles: USER_ROLES,
    params: downloadParamsSchema,
    query: downloadQuerySchema,
    response: { fileTypes: DOCUMENT_MIME_TYPES },
    async handler({ user, params, query, request, response, ...dependencies }) {
      // remoteKey is opaque to clients, so a malformed one is merely unknown.
      const remoteKey = idSchema.safeParse(params.remoteKey).data;
      const file = remoteKey && (await findReadableFile(dependencies.database, user, remoteKey));
      if (!file) throw new ApiError('not_found', { resource: 'file' });
      if (query.size !== 'thumbnail') return sendFile(dependencies, file, request, response);
      const thumbnail = await getThumbnail(dependencies, file);
      response.type('image/jpeg').send(thumbnail);
    },
  }),
];
