import { describe, expect, it } from 'vitest';

import {
  MAX_BATCH_CHANGE_COUNT,
  MAX_FORM_VALUE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REQUEST_BODY_BYTES,
  MAX_VISIT_COUNT,
} from '../../src/domain/limits';
import {
  buildChange,
  buildFormEdit,
  buildLocationEdit,
  buildPhotoEdit,
  buildVisitEdit,
} from '../support/edits';
import { postChanges, postEdit } from '../support/push';
import { createAuthenticatedClient, fixtures } from '../support/testServer';

const { appraiser, appraisal } = await fixtures.createScenario();

describe('a request past a limit', () => {
  const oversizedBatch = {
    deviceId: 'phone',
    changes: Array(MAX_BATCH_CHANGE_COUNT + 1).fill({ id: 'a' }),
  };

  it.each([
    [
      'body size',
      JSON.stringify({ text: 'x'.repeat(MAX_REQUEST_BODY_BYTES) }),
      413,
      'body_too_large',
    ],
    ['nesting', `${'['.repeat(100_000)}${']'.repeat(100_000)}`, 400, 'nesting_too_deep'],
    ['batch size', JSON.stringify(oversizedBatch), 400, 'invalid_request'],
    ['JSON syntax', '{"deviceId":', 400, 'malformed_request'],
  ])('of %s gets a catalog error', async (_name, body, status, code) => {
    const client = await createAuthenticatedClient(appraiser);

    const response = await client.post('/sync').type('json').send(body);

    expect([response.status, response.body.code]).toEqual([status, code]);
  });
});

describe('a change with a bad value is rejected alone', () => {
  it.each([
    [
      'a form value that is too long',
      buildFormEdit(appraisal, { notes: 'x'.repeat(MAX_FORM_VALUE_LENGTH) }),
    ],
    ['a note that is too long', buildVisitEdit({ contactNote: 'x'.repeat(MAX_NOTE_LENGTH + 1) })],
    ['year 0', buildVisitEdit({ startsAt: '0000-01-01T00:00:00Z' })],
    ['an unknown time zone', buildVisitEdit({ timeZone: 'America/Macondo' })],
    ['a latitude of 91', buildLocationEdit(appraisal, { lat: 91 })],
    ['a width beyond 32 bits', buildPhotoEdit({ width: 2 ** 40 })],
  ])('for %s', async (_name, edit) => {
    expect(await postEdit(appraiser, appraisal, edit)).toMatchObject({
      status: 'rejected',
      code: 'invalid_change',
    });
  });
});

it('rejects a visit beyond the limit per appraisal', async () => {
  await postChanges(
    appraiser,
    Array.from({ length: MAX_VISIT_COUNT }, () => buildChange(appraisal, buildVisitEdit())),
  );

  expect((await postEdit(appraiser, appraisal, buildVisitEdit())).code).toBe('too_many_visits');
});
