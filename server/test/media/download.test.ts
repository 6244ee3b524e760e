import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { FILE_PART_BYTES } from '../../src/domain/limits';
import { createPdfOfSize } from '../support/sampleFiles';
import { fixtures } from '../support/testServer';
import { calculateSha256, createUploader, getFile } from './mediaRequests';

const PDF = createPdfOfSize(2 * FILE_PART_BYTES + 100);

async function createDocumentScenario(bytes: Buffer = PDF, fileName = 'deed.pdf') {
  const scenario = await fixtures.createScenario();
  const { appraiser, appraisal } = scenario;
  const { entityId, postBytes } = await createUploader(appraiser, appraisal.id);
  const remoteKey: string = (await postBytes(bytes)).body.remoteKey;
  const payload = {
    docType: 'deed' as const,
    fileName,
    mimeType: 'application/pdf' as const,
    sizeBytes: bytes.length,
    sha256: calculateSha256(bytes),
  };
  await fixtures.applyEdits(appraiser, appraisal.id, [
    { entity: 'document', op: 'upsert', entityId, payload },
  ]);
  return { ...scenario, entityId, remoteKey };
}

describe('GET /media/:remoteKey scope', () => {
  it('returns 404 for a document when the caller is another appraiser', async () => {
    const { remoteKey } = await createDocumentScenario();

    expect((await getFile(await fixtures.createUser('appraiser'), remoteKey)).status).toBe(404);
  });

  it("returns 404 for a document when the caller is staff of the appraisal's bank", async () => {
    const { bankUser, remoteKey } = await createDocumentScenario();

    expect((await getFile(bankUser, remoteKey)).status).toBe(404);
  });

  it('serves only the main photo when the caller is bank staff', async () => {
    const { appraiser, appraisal, bankUser } = await fixtures.createScenario();
    const { photos } = await fixtures.addPhotos(appraiser, appraisal.id, 2);

    const responses = await Promise.all(
      photos.map((photo) => getFile(bankUser, `${photo.remoteKey}?size=thumbnail`)),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 404]);
  });

  it('returns 404 when the document was deleted', async () => {
    const { appraiser, appraisal, entityId, remoteKey } = await createDocumentScenario();

    await fixtures.applyEdits(appraiser, appraisal.id, [
      { entity: 'document', op: 'delete', entityId, payload: null },
    ]);

    expect((await getFile(appraiser, remoteKey)).status).toBe(404);
  });

  it('returns 404 when remoteKey is malformed', async () => {
    expect((await getFile(await fixtures.createUser('appraiser'), 'deed.pdf')).status).toBe(404);
  });
});

describe('GET /media/:remoteKey headers', () => {
  it.each([
    [
      'Escritura Nº 12 (Peña).PDF',
      `filename="Escritura No 12 (Pena).PDF"; filename*=UTF-8''Escritura%20N%C2%BA%2012%20%28Pe%C3%B1a%29.PDF`,
    ],
    ['../a";\r\nX: y.html', `filename="-a-_X- y.html.pdf"; filename*=UTF-8''-a-%3BX-%20y.html.pdf`],
  ])('sends a safe Content-Disposition when the name is %j', async (fileName, expected) => {
    const { specialist, remoteKey } = await createDocumentScenario(PDF, fileName);

    const { headers } = await getFile(specialist, remoteKey);

    expect(headers['content-disposition']).toBe(`attachment; ${expected}`);
  });

  it('takes Content-Type from the bytes when the name and the record claim another', async () => {
    const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const { specialist, remoteKey } = await createDocumentScenario(png);

    const { headers } = await getFile(specialist, remoteKey);

    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['0-9', 0, 10],
    [`${FILE_PART_BYTES - 5}-${FILE_PART_BYTES + 4}`, FILE_PART_BYTES - 5, FILE_PART_BYTES + 5],
    ['1000-', 1000, PDF.length],
    ['-7', PDF.length - 7, PDF.length],
  ])('sends those bytes when the range is %s', async (range, start, end) => {
    const { specialist, remoteKey } = await createDocumentScenario();

    const response = await getFile(specialist, remoteKey, { Range: `bytes=${range}` });

    expect(response.headers['content-range']).toBe(`bytes ${start}-${end - 1}/${PDF.length}`);
    expect(response.body.equals(PDF.subarray(start, end))).toBe(true);
  });

  it('returns 416 when the range starts after the end', async () => {
    const { specialist, remoteKey } = await createDocumentScenario();

    expect((await getFile(specialist, remoteKey, { Range: `bytes=${PDF.length}-` })).status).toBe(
      416,
    );
  });
});

describe('GET /media/:remoteKey?size=thumbnail', () => {
  it('sends an upright JPEG of at most 480 pixels when EXIF rotates the image', async () => {
    const image = sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'red' } });
    const jpeg = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { specialist, remoteKey } = await createDocumentScenario(jpeg);

    const response = await getFile(specialist, `${remoteKey}?size=thumbnail`);

    expect(await sharp(response.body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 240,
      height: 480,
    });
  });

  it.each([
    ['a PDF', PDF, 404],
    ['an undecodable image', Buffer.from([0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9]), 422],
  ])('returns an error when the file is %s', async (_condition, bytes, expectedStatus) => {
    const { specialist, remoteKey } = await createDocumentScenario(bytes);

    expect((await getFile(specialist, `${remoteKey}?size=thumbnail`)).status).toBe(expectedStatus);
  });
});
