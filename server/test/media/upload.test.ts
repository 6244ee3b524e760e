import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { FILE_PART_BYTES, MAX_FILE_BYTES } from '../../src/domain/limits';
import { createPdfOfSize } from '../support/sampleFiles';
import { createAuthenticatedClient, fixtures } from '../support/testServer';
import { countFiles, createUploader, getFile } from './mediaRequests';

const THREE_PART_PDF = createPdfOfSize(2 * FILE_PART_BYTES + 3);

async function createUploadScenario(overrides = {}) {
  const scenario = await fixtures.createScenario();
  const uploader = await createUploader(scenario.appraiser, scenario.appraisal.id, overrides);
  return { ...scenario, ...uploader };
}

describe('POST /media with a whole file', () => {
  it.each([100, FILE_PART_BYTES, MAX_FILE_BYTES])(
    'stores identical bytes when the file has %i bytes',
    async (sizeBytes) => {
      const { specialist, postBytes } = await createUploadScenario();
      const pdf = createPdfOfSize(sizeBytes);

      const { body } = await postBytes(pdf);

      expect((await getFile(specialist, body.remoteKey)).body.equals(pdf)).toBe(true);
    },
  );

  it('returns one remoteKey when the same upload arrives several times at once', async () => {
    const { postBytes } = await createUploadScenario();

    const responses = await Promise.all([1, 2, 3].map(() => postBytes(THREE_PART_PDF)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(new Set(responses.map((response) => response.body.remoteKey)).size).toBe(1);
  });

  it('keeps the first file when another one arrives with the same entityId', async () => {
    const { appraiser, postBytes } = await createUploadScenario();
    const pdf = createPdfOfSize(1000);
    const { body } = await postBytes(pdf);

    const response = await postBytes(createPdfOfSize(1000));

    expect([response.status, response.body.code]).toEqual([409, 'file_conflict']);
    expect((await getFile(appraiser, body.remoteKey)).body).toEqual(pdf);
  });

  it.each([
    ['empty', Buffer.alloc(0), 422, 'file_empty'],
    ['truncated', THREE_PART_PDF.subarray(0, -100), 422, 'file_truncated'],
    ['HTML named deed.pdf', Buffer.from('<html></html>'), 415, 'unsupported_file_type'],
  ])('stores nothing when the file is %s', async (_condition, bytes, status, code) => {
    const { appraisal, postBytes } = await createUploadScenario();

    const response = await postBytes(bytes);

    expect([response.status, response.body.code]).toEqual([status, code]);
    expect(await countFiles(appraisal.id)).toBe(0);
  });

  it('states the limit and the size when the file is one byte too large', async () => {
    const { appraisal, postBytes } = await createUploadScenario();

    const response = await postBytes(createPdfOfSize(MAX_FILE_BYTES + 1));

    expect(response.status).toBe(413);
    expect(response.body.details).toEqual({ sizeBytes: 20_971_521, maxBytes: 20_971_520 });
    expect(await countFiles(appraisal.id)).toBe(0);
  });

  it('returns 415 when a photo is a PDF', async () => {
    const { postBytes } = await createUploadScenario({ entity: 'photo' });

    expect((await postBytes(createPdfOfSize(100))).status).toBe(415);
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-data; name="file"'],
  ])('returns 400 when the %s body holds no complete file', async (contentType, body) => {
    const { appraiser } = await fixtures.createScenario();
    const client = await createAuthenticatedClient(appraiser);

    expect((await client.post('/media').type(contentType).send(body)).status).toBe(400);
  });
});

describe('POST /media in parts', () => {
  it('assembles the file when the end marker spans two parts', async () => {
    const { appraiser, postPart } = await createUploadScenario();
    await postPart(THREE_PART_PDF, 0);
    await postPart(THREE_PART_PDF, 1);

    const { body } = await postPart(THREE_PART_PDF, 2);

    expect((await getFile(appraiser, body.remoteKey)).body.equals(THREE_PART_PDF)).toBe(true);
  });

  it('reports where to resume when an earlier part is sent again', async () => {
    const { postPart } = await createUploadScenario();
    const { body } = await postPart(THREE_PART_PDF, 0);
    await postPart(THREE_PART_PDF, 1);

    const response = await postPart(THREE_PART_PDF, 0);

    expect(response.body).toEqual({
      remoteKey: body.remoteKey,
      receivedBytes: 2 * FILE_PART_BYTES,
    });
  });

  it('reports where to resume when a part is skipped', async () => {
    const { postPart } = await createUploadScenario();
    await postPart(THREE_PART_PDF, 0);

    const response = await postPart(THREE_PART_PDF, 2);

    expect(response.status).toBe(409);
    expect(response.body.details.receivedBytes).toBe(FILE_PART_BYTES);
  });

  it('stores nothing when the hash differs', async () => {
    const { appraisal, postPart } = await createUploadScenario();

    const response = await postPart(THREE_PART_PDF, 0, { sha256: '0'.repeat(64) });

    expect(response.body.code).toBe('part_hash_mismatch');
    expect(await countFiles(appraisal.id)).toBe(0);
  });

  it('does not serve the file when a part is missing', async () => {
    const { appraiser, postPart } = await createUploadScenario();

    const { body } = await postPart(THREE_PART_PDF, 0);

    expect((await getFile(appraiser, body.remoteKey)).status).toBe(404);
  });

  it('deletes every part when the last one shows a truncated file', async () => {
    const { appraisal, postPart } = await createUploadScenario();
    const truncatedPdf = THREE_PART_PDF.subarray(0, FILE_PART_BYTES + 100);
    await postPart(truncatedPdf, 0);

    const response = await postPart(truncatedPdf, 1);

    expect(response.body.code).toBe('file_truncated');
    expect(await countFiles(appraisal.id)).toBe(0);
  });

  it.each([
    [{ totalBytes: MAX_FILE_BYTES + 1 }, 413],
    [{ totalBytes: 10 }, 400],
    [{ byteOffset: -1 }, 400],
    [{ sha256: 'abc' }, 400],
  ])('refuses the first part when its fields are %j', async (fields, expectedStatus) => {
    const { postPart } = await createUploadScenario();

    expect((await postPart(THREE_PART_PDF, 0, fields)).status).toBe(expectedStatus);
  });
});

describe('POST /media scope', () => {
  it("returns 404 when the appraisal is another appraiser's or unknown", async () => {
    const { appraisal } = await fixtures.createScenario();
    const otherAppraiser = await fixtures.createUser('appraiser');

    for (const appraisalId of [appraisal.id, randomUUID()]) {
      const { postBytes } = await createUploader(otherAppraiser, appraisalId);
      expect((await postBytes(createPdfOfSize(100))).status).toBe(404);
    }
  });

  it.each(['specialist', 'bankUser'] as const)(
    'returns 403 when the caller is the %s',
    async (user) => {
      const scenario = await fixtures.createScenario();
      const { postBytes } = await createUploader(scenario[user], scenario.appraisal.id);

      expect((await postBytes(createPdfOfSize(100))).status).toBe(403);
    },
  );

  it('accepts the file without serving it back when the caller is a former assignee', async () => {
    const { appraiser, appraisal, postBytes } = await createUploadScenario();
    await fixtures.reassignAppraisal(appraisal.id, (await fixtures.createUser('appraiser')).id);

    const response = await postBytes(createPdfOfSize(100));

    expect(response.status).toBe(200);
    expect((await getFile(appraiser, response.body.remoteKey)).status).toBe(404);
  });
});
