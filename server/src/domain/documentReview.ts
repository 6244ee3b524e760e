import type { AppraisalDocument, DocumentReviewStatus } from './appraisal';

export function getReviewStatus(document: AppraisalDocument): DocumentReviewStatus {
  if (document.flagged) return 'flagged';
  return document.reviewed ? 'reviewed' : 'unreviewed';
}

export function countDocumentsByReviewStatus(
  documents: AppraisalDocument[],
): Record<DocumentReviewStatus, number> {
  const counts = { unreviewed: 0, reviewed: 0, flagged: 0 };
  for (const document of documents) counts[getReviewStatus(document)] += 1;
  return counts;
}

/** Searches after `currentId`, wrapping around, and never returns that document itself. */
export function findNextUnreviewedDocument(
  documents: AppraisalDocument[],
  currentId?: string,
): AppraisalDocument | undefined {
  const currentIndex = documents.findIndex((document) => document.id === currentId);
  const candidates = [
    ...documents.slice(currentIndex + 1),
    ...documents.slice(0, Math.max(currentIndex, 0)),
  ];
  return candidates.find((document) => getReviewStatus(document) === 'unreviewed');
}
