import { randomUUID } from 'node:crypto';

import type supertest from 'supertest';

import type { FullAppraisal } from '../../src/domain/appraisal';
import { buildChange, buildFormEdit, buildTransitionEdit } from '../support/edits';
import type { TestUser } from '../support/fixtures';
import { createTestJpeg } from '../support/workflowFixtures';

interface RequestContext {
  client: supertest.Agent;
  appraisal: FullAppraisal;
  caller: TestUser;
}

interface RouteRequest {
  send: (context: RequestContext) => supertest.Test;
  /** What a caller gets whose role may use the route, but not this appraisal. */
  outsiderStatus: number;
}

const JPEG = await createTestJpeg();

const expectOutsiderStatus =
  (outsiderStatus: number) =>
  (send: RouteRequest['send']): RouteRequest => ({ send, outsiderStatus });
const defineOpenRequest = expectOutsiderStatus(200);
const defineRecordRequest = expectOutsiderStatus(404);

/** A valid request about one appraisal for each operation of openapi.json that needs a token. */
export const ROUTE_REQUESTS: Record<string, RouteRequest> = {
  'post /auth/password': defineOpenRequest(({ client, caller: { password } }) =>
    client.post('/auth/password').send({ currentPassword: password, newPassword: password }),
  ),
  'get /appraisals': defineOpenRequest(({ client, appraisal }) =>
    client.get('/appraisals').query({ bankId: appraisal.bankId }),
  ),
  'get /appraisals/{id}': defineRecordRequest(({ client, appraisal }) =>
    client.get(`/appraisals/${appraisal.id}`),
  ),
  'get /appraisals/{id}/report': defineRecordRequest(({ client, appraisal }) =>
    client.get(`/appraisals/${appraisal.id}/report`),
  ),
  'post /media': defineRecordRequest(({ client, appraisal }) =>
    client
      .post('/media')
      .field({ appraisalId: appraisal.id, entity: 'photo', entityId: randomUUID() })
      .attach('file', JPEG, 'photo.jpg'),
  ),
  'get /media/{remoteKey}': defineRecordRequest(({ client, appraisal }) =>
    client.get(`/media/${appraisal.mainPhotoRemoteKey}`),
  ),
  'get /templates': defineRecordRequest(({ client, appraisal }) =>
    client.get('/templates').query({ bankId: appraisal.bankId }),
  ),
  'get /templates/{id}': defineRecordRequest(({ client, appraisal }) =>
    client.get(`/templates/${appraisal.templateId}`),
  ),
  'post /sync': defineOpenRequest(({ client, appraisal }) => {
    const edits = [
      buildFormEdit(appraisal, { notes: 'Edited by the access test' }),
      buildTransitionEdit(appraisal, 'submit'),
      buildTransitionEdit(appraisal, 'approve'),
    ];
    const changes = edits.map((edit) => buildChange(appraisal, edit));
    return client.post('/sync').send({ deviceId: 'phone', changes });
  }),
  'get /sync/manifest': defineOpenRequest(({ client }) => client.get('/sync/manifest')),
  'get /sync/manifest/{month}': defineOpenRequest(({ client, appraisal }) =>
    client.get(`/sync/manifest/${appraisal.createdAt.slice(0, 7)}`),
  ),
  'post /sync/records': defineOpenRequest(({ client, appraisal }) =>
    client.post('/sync/records').send({ ids: [appraisal.id], wholeIds: [appraisal.id] }),
  ),
  'get /visits': defineOpenRequest(({ client, appraisal }) => {
    const from = appraisal.visits[0]!.startsAt;
    return client.get('/visits').query({ from, to: new Date().toISOString() });
  }),
  'get /notifications': defineOpenRequest(({ client }) => client.get('/notifications?limit=100')),
  'post /notifications/read': defineOpenRequest(({ client }) =>
    client.post('/notifications/read').send({ ids: [] }),
  ),
  'get /tracking/figures': defineOpenRequest(({ client }) =>
    client.get('/tracking/figures?today=2027-01-01'),
  ),
};
