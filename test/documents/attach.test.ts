import { listQueue } from '@/lib/database/queue';
import { findDuplicateName } from '@/lib/documents/documentList';
import { guessDocumentType } from '@/lib/documents/guessDocumentType';
import { signOut } from '@/lib/session/storedLogin';
import { closeUserSession } from '@/lib/session/userSession';
import { getErrorCode } from '@/lib/sync/errorCode';
import { MAX_FILE_BYTES } from '@domain/limits';

import { fixtures, openTestSession } from '../support/testBackend';
import {
  createPdf,
  DISK_FULL_ERROR,
  JPEG,
  listStoredFiles,
  openAppraiserPhone,
  readDocuments,
} from './support';

describe('stageFiles', () => {
  it.each([
    ['file_too_large', () => createPdf(MAX_FILE_BYTES + 1)],
    ['file_empty', () => Buffer.alloc(0)],
    ['file_truncated', () => createPdf().subarray(0, 1500)],
    ['unsupported_file_type', () => Buffer.from('PK\u0003\u0004word/document.xml')],
  ])('keeps only the good file when another in the selection is %s', async (code, createBytes) => {
    const { stageContents, phone } = await openAppraiserPhone();

    const { files, refusals } = await stageContents([createBytes(), createPdf()]);

    expect(refusals).toMatchObject([{ code }]);
    expect(listStoredFiles(phone)).toEqual([files[0]!.id]);
  });

  it('converts the file to JPEG when it is HEIC', async () => {
    const { stageContents } = await openAppraiserPhone();

    const { files } = await stageContents(
      [Buffer.from('\0\0\0\u0018ftypheic\0\0\0\0')],
      'IMG_0042.HEIC',
    );

    expect(files).toMatchObject([
      { fileName: 'IMG_0042.jpg', mimeType: 'image/jpeg', sizeBytes: JPEG.length },
    ]);
  });

  it('refuses the remaining files when the document count reaches its limit', async () => {
    const { stageContents, phone } = await openAppraiserPhone();

    const { refusals } = await stageContents([createPdf(), createPdf()], 'a.pdf', 1);

    expect(refusals).toMatchObject([{ code: 'too_many_documents' }]);
    expect(listStoredFiles(phone)).toHaveLength(1);
  });

  it('reports storage_full and leaves no copy when the disk fills during the copy', async () => {
    const { stageContents, phone } = await openAppraiserPhone();
    jest.spyOn(phone.services.fileStore, 'importFile').mockRejectedValue(DISK_FULL_ERROR);

    const { refusals } = await stageContents([createPdf()]);

    expect(refusals).toMatchObject([{ code: 'storage_full' }]);
    expect(listStoredFiles(phone)).toEqual([]);
  });

  it('marks only the later file as a duplicate when a selection holds the same bytes twice', async () => {
    const { stageContents } = await openAppraiserPhone();

    const { files } = await stageContents([JPEG, createPdf(), JPEG], 'a');

    expect(files.map((file) => findDuplicateName(file, files, []))).toEqual([
      undefined,
      undefined,
      'a.jpg',
    ]);
  });
});

describe('attachDocuments', () => {
  it('leaves the queue intact when SQLite runs out of space', async () => {
    const { attachBytes, session, phone } = await openAppraiserPhone();
    const connection = [...phone.sqliteConnections.values()][0]!;
    connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true })}`);
    const attachedIds: string[] = [];
    async function attachUntilFailure(): Promise<never> {
      for (;;) attachedIds.push((await attachBytes(createPdf())).id);
    }

    const errorCode = await attachUntilFailure().catch(getErrorCode);

    expect(errorCode).toBe('storage_full');
    expect((await listQueue(session.database)).map((item) => item.change.entityId)).toEqual(
      attachedIds,
    );
  });

  it('starts the replacement unreviewed when the old document was flagged', async () => {
    const { attachBytes, syncNow, session, appraiser, specialist, appraisal } =
      await openAppraiserPhone();
    const { id } = await attachBytes(createPdf());
    await syncNow();
    await fixtures.completeFieldWork(appraiser, appraisal.id);
    await fixtures.applyTransition(appraiser, appraisal.id, 'submit');
    const payload = { reviewStatus: 'flagged' as const, reviewNote: 'Illegible', reviewRound: 1 };
    await fixtures.applyEdits(specialist, appraisal.id, [
      { entity: 'documentReview', op: 'upsert', entityId: id, payload },
    ]);
    await fixtures.applyTransition(specialist, appraisal.id, 'return');
    await syncNow();

    const replacement = await attachBytes(createPdf(), id);
    await syncNow();

    expect(await readDocuments(session, appraisal.id)).toMatchObject([
      { id: replacement.id, flagged: false, reviewNote: null, remoteKey: expect.any(String) },
    ]);
  });
});

describe('file clean-up', () => {
  it('deletes a staged file at the next launch when it was never attached', async () => {
    const { stageContents, attachBytes, session, phone, appraiser } = await openAppraiserPhone();
    const attachment = await attachBytes(createPdf());
    await stageContents([createPdf()]);
    await closeUserSession(session);

    await openTestSession(appraiser, phone);

    expect(listStoredFiles(phone)).toEqual([attachment.id]);
  });

  it('keeps only unsent files when the user signs out', async () => {
    const { attachBytes, syncNow, session, phone } = await openAppraiserPhone();
    await attachBytes(createPdf());
    await syncNow();
    const unsent = await attachBytes(createPdf());
    await phone.services.fileStore.writeBytes(
      `users/${session.user.id}/share/Escritura.pdf`,
      createPdf(),
    );

    await signOut(session);

    expect(listStoredFiles(phone)).toEqual([unsent.id]);
  });
});

describe('guessDocumentType', () => {
  it.each([
    ['Escritura Nº 12 (Peña).PDF', 'deed'],
    ['reciboPredial2026.pdf', 'tax_record'],
    ['CÉDULA_frente.jpg', 'id'],
    ['cédula catastral.pdf', 'tax_record'],
    ['planta-baixa.png', 'plan'],
    ['medicine.pdf', null],
  ])('reads %s as %s', (fileName, expected) => {
    expect(guessDocumentType(fileName)).toBe(expected);
  });
});
