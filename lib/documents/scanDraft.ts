import type { DocumentType } from '@domain/appraisal';

import type { Reader, Transaction } from '../database/localDatabase';
import { deleteFiles } from '../files/localFiles';
import type { UserContext } from '../session/userContext';

export interface ScanPage {
  id: string;
  relativePath: string;
  sizeBytes: number;
}

/** The camera pages of one appraisal that are not yet a PDF. */
export interface ScanDraft {
  appraisalId: string;
  docType: DocumentType;
  replacedDocumentId: string | null;
  pages: ScanPage[];
  /** Set while a picker is open, because Android may kill the process behind it. */
  openPicker: { retakenPageId: string | null } | null;
}

export async function listScanDrafts(reader: Reader): Promise<ScanDraft[]> {
  const rows = await reader.getAll<{ draft_json: string }>('select draft_json from scan_drafts');
  return rows.map((row) => JSON.parse(row.draft_json));
}

/** An appraisal without a stored draft has an empty one. */
export async function readScanDraft(reader: Reader, appraisalId: string): Promise<ScanDraft> {
  const row = await reader.getFirst<{ draft_json: string }>(
    'select draft_json from scan_drafts where appraisal_id = ?',
    [appraisalId],
  );
  if (row) return JSON.parse(row.draft_json);
  return { appraisalId, docType: 'other', replacedDocumentId: null, pages: [], openPicker: null };
}

export async function writeScanDraft(transaction: Transaction, draft: ScanDraft): Promise<void> {
  await transaction.run(
    'insert or replace into scan_drafts (appraisal_id, draft_json) values (?, ?)',
    [draft.appraisalId, JSON.stringify(draft)],
  );
  transaction.markChanged('scans');
}

/** Applies `update` to the stored draft, then deletes the files of the pages that it removed. */
export async function updateScanDraft(
  { database, services }: UserContext,
  appraisalId: string,
  update: (draft: ScanDraft) => Partial<ScanDraft>,
): Promise<void> {
  const removedPages = await database.transaction(async (transaction) => {
    const draft = await readScanDraft(transaction, appraisalId);
    const nextDraft = { ...draft, ...update(draft) };
    await writeScanDraft(transaction, nextDraft);
    return draft.pages.filter((page) => !nextDraft.pages.some(({ id }) => id === page.id));
  });
  await deleteFiles(
    services.fileStore,
    removedPages.map((page) => page.relativePath),
  );
}

export function movePage(pages: ScanPage[], pageId: string, targetIndex: number): ScanPage[] {
  const otherPages = pages.filter((page) => page.id !== pageId);
  const movedPages = pages.filter((page) => page.id === pageId);
  return [...otherPages.slice(0, targetIndex), ...movedPages, ...otherPages.slice(targetIndex)];
}
