import type { DocumentType } from '@domain/appraisal';
import type { Edit } from '@domain/change';

import { deleteFiles, type LocalFile } from '../files/localFiles';
import type { UserContext } from '../session/userContext';
import { saveEdits, type SaveOptions } from '../sync/saveEdits';
import type { StagedFile } from './stageFile';

export type Attachment = StagedFile & { docType: DocumentType };

interface AttachOptions extends Pick<SaveOptions, 'writeAlso'> {
  /** Deleted in the same transaction. */
  replacedDocumentId?: string | null;
}

export function discardStagedFiles(
  { services }: UserContext,
  files: Pick<StagedFile, 'relativePath'>[],
): Promise<void> {
  return deleteFiles(
    services.fileStore,
    files.map((file) => file.relativePath),
  );
}

/** Attaches all of the files or, when it rejects, none. */
export function attachDocuments(
  context: UserContext,
  appraisalId: string,
  attachments: Attachment[],
  { replacedDocumentId, writeAlso }: AttachOptions = {},
): Promise<void> {
  const deletions: Edit[] = replacedDocumentId
    ? [{ entity: 'document', op: 'delete', entityId: replacedDocumentId, payload: null }]
    : [];
  const additions = attachments.map(
    ({ id, docType, fileName, mimeType, sizeBytes, sha256 }): Edit => ({
      entity: 'document',
      op: 'upsert',
      entityId: id,
      payload: { docType, fileName, mimeType, sizeBytes, sha256 },
    }),
  );
  const files = attachments.map(({ id, relativePath, sizeBytes }): LocalFile => ({
    entityId: id,
    variant: 'original',
    relativePath,
    sizeBytes,
  }));
  return saveEdits(context, appraisalId, [...deletions, ...additions], { files, writeAlso });
}
