import { createHash, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { mediaFiles } from '../../src/database/schema';
import { FILE_PART_BYTES } from '../../src/domain/limits';
import type { TestUser } from '../support/fixtures';
import { createAuthenticatedClient, database } from '../support/testServer';

export function calculateSha256(bytes: Buffer) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Sends the file of one new document, unless `overrides` names another entity. */
export async function createUploader(user: TestUser, appraisalId: string, overrides = {}) {
  const client = await createAuthenticatedClient(user);
  const fields = { appraisalId, entity: 'document', entityId: randomUUID(), ...overrides };

  function postBytes(bytes: Buffer, partFields = {}) {
    return client
      .post('/media')
      .field({ ...fields, ...partFields })
      .attach('file', bytes, 'deed.pdf');
  }

  function postPart(fileBytes: Buffer, partIndex: number, partFields = {}) {
    const byteOffset = partIndex * FILE_PART_BYTES;
    const bytes = fileBytes.subarray(byteOffset, byteOffset + FILE_PART_BYTES);
    const sha256 = calculateSha256(bytes);
    return postBytes(bytes, { byteOffset, totalBytes: fileBytes.length, sha256, ...partFields });
  }

  return { entityId: fields.entityId, postBytes, postPart };
}

export async function getFile(user: TestUser, path: string, headers = {}) {
  const client = await createAuthenticatedClient(user);
  return client.get(`/media/${path}`).set(headers).responseType('blob');
}

export function countFiles(appraisalId: string) {
  return database.$count(mediaFiles, eq(mediaFiles.appraisalId, appraisalId));
}
