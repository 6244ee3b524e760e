import { PDFDocument } from '@cantoo/pdf-lib';

import { createScanPdf } from '@/lib/documents/createScanPdf';
import { saveScan } from '@/lib/documents/saveScan';
import {
  capturePages,
  recoverInterruptedCapture,
  type ScanContext,
} from '@/lib/documents/scanCapture';
import { movePage, readScanDraft, updateScanDraft } from '@/lib/documents/scanDraft';
import { estimateScanBytes } from '@/lib/documents/scanSize';
import { getDocumentPath } from '@/lib/documents/stageFile';
import { signOut } from '@/lib/session/storedLogin';
import { MAX_FILE_BYTES } from '@domain/limits';

import { fixtures, openTestSession } from '../support/testBackend';
import {
  createTemporaryFile,
  DISK_FULL_ERROR,
  JPEG,
  listStoredFiles,
  openAppraiserPhone,
  readDocuments,
  readStoredFile,
} from './support';

/** A JPEG that carries `label`, followed by padding. */
function createPageJpeg(label: string, paddingBytes = 0) {
  return Buffer.concat([JPEG, Buffer.from(`<page ${label}>`), Buffer.alloc(paddingBytes)]);
}

async function openScanner() {
  const appraiserPhone = await openAppraiserPhone();
  const { session, phone, services, appraisal } = appraiserPhone;
  const imagePicker = {
    takePhoto: jest.fn(),
    pickFromGallery: jest.fn(),
    getInterruptedResult: jest.fn(),
  };
  const context = { ...session, services: { ...services, imagePicker } } as unknown as ScanContext;
  const createImage = (jpeg: Buffer) => ({ uri: createTemporaryFile(phone, jpeg) });
  const getDraft = () => readScanDraft(session.database, appraisal.id);

  function takePage(jpeg: Buffer, retakenPageId: string | null = null) {
    imagePicker.takePhoto.mockResolvedValueOnce({ status: 'captured', image: createImage(jpeg) });
    return capturePages(
      context,
      { appraisalId: appraisal.id, source: 'camera', retakenPageId },
      jest.fn(),
    );
  }

  async function readPdfs() {
    const documents = await readDocuments(session, appraisal.id);
    return documents.map(({ id }) => readStoredFile(phone, getDocumentPath(session.user.id, id)));
  }

  const saveDraft = async () => saveScan(session, await getDraft(), 'Escritura');
  return {
    ...appraiserPhone,
    context,
    imagePicker,
    createImage,
    getDraft,
    takePage,
    readPdfs,
    saveDraft,
  };
}

function listPageLabels(pdf: Buffer) {
  return [...pdf.toString('latin1').matchAll(/<page (\w+)>/g)].map((match) => match[1]);
}

it('saves the pages in their final order when some were retaken, moved and removed', async () => {
  const { session, appraisal, takePage, getDraft, saveDraft, readPdfs } = await openScanner();
  for (const label of ['a', 'blurred', 'blank', 'c']) await takePage(createPageJpeg(label));
  const [, blurred, blank, last] = (await getDraft()).pages;
  await takePage(createPageJpeg('b'), blurred!.id);
  await updateScanDraft(session, appraisal.id, ({ pages }) => ({
    pages: movePage(pages, last!.id, 0).filter((page) => page.id !== blank!.id),
  }));

  await saveDraft();

  expect((await readPdfs()).map(listPageLabels)).toEqual([['c', 'a', 'b']]);
});

it('sends one PDF of 12 pages and keeps no page file when the scan is saved', async () => {
  const { phone, appraisal, takePage, saveDraft, syncNow, readPdfs } = await openScanner();
  for (let index = 0; index < 12; index += 1) await takePage(JPEG);

  await saveDraft();
  await syncNow();

  const [pdf] = await readPdfs();
  expect((await PDFDocument.load(new Uint8Array(pdf!))).getPageCount()).toBe(12);
  expect((await fixtures.getAppraisal(appraisal.id)).documents).toMatchObject([
    { fileName: 'Escritura.pdf', sizeBytes: pdf!.length },
  ]);
  expect(listStoredFiles(phone)).toHaveLength(1);
});

it('splits the pages into PDFs within the limit when the scan is over it', async () => {
  const { takePage, saveDraft, readPdfs } = await openScanner();
  for (const label of ['a', 'b', 'c']) await takePage(createPageJpeg(label, MAX_FILE_BYTES / 3));

  await saveDraft();

  const pdfs = await readPdfs();
  expect(pdfs.map(listPageLabels)).toEqual([['a', 'b'], ['c']]);
  expect(Math.max(...pdfs.map((pdf) => pdf.length))).toBeLessThanOrEqual(MAX_FILE_BYTES);
});

it.each([1, 100])('never underestimates the size when the scan has %i pages', async (pageCount) => {
  const pdf = await createScanPdf(Array(pageCount).fill(new Uint8Array(JPEG)));

  expect(estimateScanBytes(Array(pageCount).fill({ sizeBytes: JPEG.length }))).toBeGreaterThan(
    pdf.length,
  );
});

it('keeps every page when the disk fills while the PDF is written', async () => {
  const { phone, takePage, saveDraft, getDraft, readPdfs } = await openScanner();
  await takePage(JPEG);
  jest.spyOn(phone.services.fileStore, 'writeBytes').mockRejectedValueOnce(DISK_FULL_ERROR);

  await expect(saveDraft()).rejects.toBe(DISK_FULL_ERROR);

  expect(readStoredFile(phone, (await getDraft()).pages[0]!.relativePath)).toEqual(JPEG);
  expect(await readPdfs()).toEqual([]);
});

it('keeps the draft when the user signs out and back in', async () => {
  const { session, phone, appraiser, appraisal, takePage } = await openScanner();
  await takePage(JPEG);
  await signOut(session);

  const { database } = (await openTestSession(appraiser, phone)).session;

  const { pages } = await readScanDraft(database, appraisal.id);
  expect(readStoredFile(phone, pages[0]!.relativePath)).toEqual(JPEG);
});

it('adds the page once when Android killed the app behind the camera', async () => {
  const { context, imagePicker, createImage, appraisal, getDraft } = await openScanner();
  await new Promise((resolve) => {
    imagePicker.takePhoto.mockImplementation(() => new Promise(() => resolve(undefined)));
    void capturePages(
      context,
      { appraisalId: appraisal.id, source: 'camera', retakenPageId: null },
      jest.fn(),
    );
  });
  imagePicker.getInterruptedResult.mockImplementation(async () => [createImage(JPEG)]);

  const appraisalIds = [
    await recoverInterruptedCapture(context),
    await recoverInterruptedCapture(context),
  ];

  expect(appraisalIds).toEqual([appraisal.id, null]);
  expect((await getDraft()).pages).toHaveLength(1);
});
