import type { Change, Edit } from '../../src/domain/change';
import { buildChange } from './edits';
import type { TestUser } from './fixtures';
import { createAuthenticatedClient } from './testServer';

export async function postChanges(
  user: TestUser,
  changes: (Change | object)[],
  deviceId = 'phone',
) {
  const client = await createAuthenticatedClient(user);
  return client.post('/sync').send({ deviceId, changes });
}

/** Sends one edit through POST /sync and returns its result. */
export async function postEdit(
  user: TestUser,
  appraisal: { id: string; version: number },
  edit: Edit,
  deviceId = 'phone',
) {
  const response = await postChanges(user, [buildChange(appraisal, edit)], deviceId);
  return response.body.results[0];
}
