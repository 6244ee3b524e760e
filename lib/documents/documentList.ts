import { DOCUMENT_TYPES, type AppraisalDocument } from '@domain/appraisal';

import type { StagedFile } from './stageFile';

/** By type, then in the order of attachment. The tab and the viewer share this order. */
export function sortDocuments(documents: AppraisalDocument[]): AppraisalDocument[] {
  return [...documents].sort(
    (left, right) =>
      DOCUMENT_TYPES.indexOf(left.docType) - DOCUMENT_TYPES.indexOf(right.docType) ||
      Date.parse(left.attachedAt) - Date.parse(right.attachedAt) ||
      left.fileName.localeCompare(right.fileName),
  );
}

/** Returns the name of an attached document, or of an earlier file in `files`, with the same bytes. */
export function findDuplicateName(
  file: StagedFile,
  files: StagedFile[],
  documents: AppraisalDocument[],
): string | undefined {
  const original = [...documents, ...files].find((other) => other.sha256 === file.sha256);
  return original?.id === file.id ? undefined : original?.fileName;
}
