import { normalizeFileName } from '@domain/files/fileName';

import type { UserContext } from '../session/userContext';
import { attachDocuments, discardStagedFiles, type Attachment } from './attachDocuments';
import { createScanPdf } from './createScanPdf';
import { writeScanDraft, type ScanDraft, type ScanPage } from './scanDraft';
import { splitScanPages } from './scanSize';
import { getDocumentPath } from './stageFile';

async function writePdf(
  { user, services: { fileStore, crypto } }: UserContext,
  pages: ScanPage[],
  details: Pick<Attachment, 'docType' | 'fileName'>,
): Promise<Attachment> {
  const jpegs: Uint8Array[] = [];
  for (const page of pages)
    jpegs.push(await fileStore.readBytes(page.relativePath, 0, page.sizeBytes));
  const bytes = await createScanPdf(jpegs);
  const id = crypto.createUuid();
  const relativePath = getDocumentPath(user.id, id);
  try {
    await fileStore.writeBytes(relativePath, bytes);
  } catch (error) {
    await fileStore.deleteFile(relativePath);
    throw error;
  }
  const sha256 = await crypto.calculateSha256(bytes);
  return {
    ...details,
    id,
    relativePath,
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    sha256,
  };
}

/**
 * Attaches the draft as one PDF, or as several when one would exceed the size limit, and returns how
 * many. The draft is emptied in the same transaction, so a failure keeps every page.
 */
export async function saveScan(
  context: UserContext,
  draft: ScanDraft,
  baseName: string,
): Promise<number> {
  const { appraisalId, docType, replacedDocumentId } = draft;
  const pageGroups = splitScanPages(draft.pages);
  const attachments: Attachment[] = [];
  try {
    for (const [index, pages] of pageGroups.entries()) {
      const suffix = pageGroups.length > 1 ? ` (${index + 1}-${pageGroups.length})` : '';
      const fileName = normalizeFileName(baseName + suffix, 'application/pdf');
      attachments.push(await writePdf(context, pages, { docType, fileName }));
    }
    await attachDocuments(context, appraisalId, attachments, {
      replacedDocumentId,
      writeAlso: (transaction) =>
        writeScanDraft(transaction, { ...draft, pages: [], replacedDocumentId: null }),
    });
  } catch (error) {
    await discardStagedFiles(context, attachments);
    throw error;
  }
  await discardStagedFiles(context, draft.pages);
  return attachments.length;
}
