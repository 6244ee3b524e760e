import fs from 'node:fs';

import { FILE_PART_TIMEOUT_MS } from '@/lib/api/transport';
import { listQueue } from '@/lib/database/queue';
import { evictCachedFiles } from '@/lib/files/cache';
import { getMediaFile } from '@/lib/files/download';
import { closeUserSession } from '@/lib/session/userSession';
import { FILE_PART_BYTES, MAX_FILE_BYTES } from '@domain/limits';

import { createNetworkError, respondWith } from '../support/fakes/network';
import { fixtures, openTestSession } from '../support/testBackend';
import type { TestPhone } from '../support/testPhone';
import {
  createPdf,
  JPEG,
  listStoredFiles,
  openAppraiserPhone,
  readDocuments,
  readStoredFile,
} from './support';

type AppraiserPhone = Awaited<ReturnType<typeof openAppraiserPhone>>;

function countMediaRequests(phone: TestPhone) {
  return phone.network.requests.filter((request) => request.includes('/media')).length;
}

/** Drops the connection during the given one-based media requests. */
function disconnectDuring(phone: TestPhone, requestNumbers: number[]) {
  phone.network.interceptor = async (request, forwardRequest) => {
    const isDropped =
      request.url!.startsWith('/media') && requestNumbers.includes(countMediaRequests(phone));
    if (isDropped) throw createNetworkError(request);
    return forwardRequest();
  };
}

async function openSpecialistPhone({ specialist, appraisal }: AppraiserPhone) {
  const { session, phone } = await openTestSession(specialist);
  const [document] = await readDocuments(session, appraisal.id);
  const reference = {
    appraisalId: appraisal.id,
    entityId: document!.id,
    remoteKey: document!.remoteKey,
  };
  const downloadDocument = async (variant: 'original' | 'thumbnail' = 'original') =>
    readStoredFile(phone, await getMediaFile(session, reference, variant));
  return { session, phone, downloadDocument };
}

async function openSpecialistPhoneWithFile(bytes: Uint8Array) {
  const appraiserPhone = await openAppraiserPhone();
  await appraiserPhone.attachBytes(bytes);
  await appraiserPhone.syncNow();
  return openSpecialistPhone(appraiserPhone);
}

describe('upload', () => {
  it('resumes 20 MB after the last stored part when the connection drops twice', async () => {
    const appraiserPhone = await openAppraiserPhone();
    const { attachBytes, syncNow, phone } = appraiserPhone;
    const pdf = createPdf(MAX_FILE_BYTES);
    await attachBytes(pdf);
    disconnectDuring(phone, [11, 30]);

    for (let cycle = 0; cycle < 3; cycle += 1) await syncNow();

    expect(countMediaRequests(phone)).toBe(MAX_FILE_BYTES / FILE_PART_BYTES + 2);
    expect((await (await openSpecialistPhone(appraiserPhone)).downloadDocument()).equals(pdf)).toBe(
      true,
    );
  });

  it('gives a part more time than it needs when the link carries 256 kbit/s', async () => {
    const { attachBytes, syncNow, phone } = await openAppraiserPhone();
    await attachBytes(createPdf(FILE_PART_BYTES));
    const timeoutsMs: (number | undefined)[] = [];
    phone.network.interceptor = (request, forwardRequest) => {
      if (request.url === '/media') timeoutsMs.push(request.timeout);
      return forwardRequest();
    };

    await syncNow();

    expect(timeoutsMs).toEqual([FILE_PART_TIMEOUT_MS]);
    expect(FILE_PART_TIMEOUT_MS).toBeGreaterThan((3 * FILE_PART_BYTES * 8) / 256);
  });

  it('resumes after the last stored part when the app restarts', async () => {
    const { attachBytes, syncNow, session, phone, appraiser, appraisal } =
      await openAppraiserPhone();
    await attachBytes(createPdf(4 * FILE_PART_BYTES));
    disconnectDuring(phone, [3]);
    await syncNow();
    await closeUserSession(session);

    await openTestSession(appraiser, phone);

    expect(countMediaRequests(phone)).toBe(5);
    expect((await fixtures.getAppraisal(appraisal.id)).documents).toHaveLength(1);
  });

  it('starts again from the first part when the server no longer has the earlier ones', async () => {
    const { attachBytes, syncNow, session, appraisal } = await openAppraiserPhone();
    await attachBytes(createPdf(2 * FILE_PART_BYTES));
    await session.database.transaction((transaction) =>
      transaction.run('update local_files set uploaded_bytes = ?', [FILE_PART_BYTES]),
    );

    await syncNow();

    expect((await fixtures.getAppraisal(appraisal.id)).documents).toHaveLength(1);
  });

  it('displays and sends a pending file when the cache is purged and the document directory moves', async () => {
    const { attachBytes, syncNow, session, phone, appraisal } = await openAppraiserPhone();
    const pdf = createPdf();
    const { id } = await attachBytes(pdf);
    const { directories } = phone;
    fs.rmSync(directories.cache, { recursive: true });
    fs.renameSync(directories.documents, `${directories.documents}-updated`);
    directories.documents += '-updated';

    const relativePath = await getMediaFile(
      session,
      { appraisalId: appraisal.id, entityId: id, remoteKey: null },
      'original',
    );
    await syncNow();

    expect(readStoredFile(phone, relativePath)).toEqual(pdf);
    expect(await listQueue(session.database)).toEqual([]);
  });
});

describe('download', () => {
  it('resumes after the last stored part when the connection drops', async () => {
    const pdf = createPdf(3 * FILE_PART_BYTES + 5);
    const { phone, downloadDocument } = await openSpecialistPhoneWithFile(pdf);
    disconnectDuring(phone, [3]);
    await expect(downloadDocument()).rejects.toMatchObject({ code: 'network_error' });

    expect((await downloadDocument()).equals(pdf)).toBe(true);
    expect(countMediaRequests(phone)).toBe(5);
  });

  it('requests each part once when two callers want the same file', async () => {
    const pdf = createPdf(2 * FILE_PART_BYTES);
    const { phone, downloadDocument } = await openSpecialistPhoneWithFile(pdf);

    const copies = await Promise.all([downloadDocument(), downloadDocument()]);

    expect(copies.map((copy) => copy.equals(pdf))).toEqual([true, true]);
    expect(countMediaRequests(phone)).toBe(2);
  });

  it.each(['original', 'thumbnail'] as const)(
    'opens the %s offline when it was opened before',
    async (variant) => {
      const { phone, downloadDocument } = await openSpecialistPhoneWithFile(JPEG);
      const bytes = await downloadDocument(variant);
      phone.network.isOnline = false;

      expect(await downloadDocument(variant)).toEqual(bytes);
    },
  );

  it('stores nothing when a captive portal answers 200 with HTML', async () => {
    const { phone, downloadDocument } = await openSpecialistPhoneWithFile(createPdf());
    phone.network.interceptor = (request) =>
      respondWith(request, 200, Buffer.from('<html>Wi-Fi</html>'));

    await expect(downloadDocument()).rejects.toMatchObject({ code: 'invalid_response' });
    expect(listStoredFiles(phone)).toEqual([]);
  });

  it('downloads again when the cached copy has disappeared', async () => {
    const pdf = createPdf();
    const { phone, downloadDocument } = await openSpecialistPhoneWithFile(pdf);
    await downloadDocument();
    fs.rmSync(phone.directories.documents, { recursive: true });

    expect(await downloadDocument()).toEqual(pdf);
  });
});

describe('evictCachedFiles', () => {
  it('deletes the least recently used file when the cache is over its limit', async () => {
    const { attachBytes, syncNow, session, phone, appraisal } = await openAppraiserPhone();
    const [first, , third] = [
      await attachBytes(createPdf(1000)),
      await attachBytes(createPdf(1000)),
      await attachBytes(createPdf(1000)),
    ];
    await syncNow();
    await session.database.transaction((transaction) =>
      transaction.run(`update local_files set last_used_at = '2020-01-01T00:00:00.000Z'`),
    );
    await getMediaFile(
      session,
      { appraisalId: appraisal.id, entityId: first.id, remoteKey: null },
      'original',
    );

    await evictCachedFiles(session, 2000);

    expect(listStoredFiles(phone).sort()).toEqual([first.id, third.id].sort());
  });

  it('keeps a file when its change is pending or rejected', async () => {
    const { attachBytes, syncNow, session, phone, appraisal } = await openAppraiserPhone();
    await attachBytes(createPdf());
    await evictCachedFiles(session, 0);
    await fixtures.cancelAppraisal(appraisal.id);
    await syncNow();

    await evictCachedFiles(session, 0);

    expect(await listQueue(session.database)).toMatchObject([{ state: 'rejected' }]);
    expect(listStoredFiles(phone)).toHaveLength(1);
  });
});
