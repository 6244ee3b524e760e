import type { AppraisalDocument, FullAppraisal } from '../appraisal';
import type { ChangeOf } from '../change';
import { MAX_DOCUMENT_COUNT } from '../limits';
import type { EditContext, EditResult } from './editResult';

const UNREVIEWED = {
  reviewed: false,
  flagged: false,
  reviewNote: null,
  reviewedByName: null,
  reviewedAt: null,
};

/** An edit of a deleted document changes nothing. */
export function updateDocument(
  appraisal: FullAppraisal,
  documentId: string,
  values: Partial<AppraisalDocument>,
): FullAppraisal {
  const documents = appraisal.documents.map((document) =>
    document.id === documentId ? { ...document, ...values } : document,
  );
  return { ...appraisal, documents };
}

/** A replacement is a deletion and a new document, so it starts unreviewed. */
export function applyDocumentEdit(
  appraisal: FullAppraisal,
  change: ChangeOf<'document'>,
  { storedFile }: EditContext,
): EditResult {
  const { documents } = appraisal;
  if (change.op === 'delete') {
    return { ...appraisal, documents: documents.filter((item) => item.id !== change.entityId) };
  }
  if (documents.some((item) => item.id === change.entityId)) return appraisal;
  if (documents.length >= MAX_DOCUMENT_COUNT) return { rejectionCode: 'too_many_documents' };
  const document: AppraisalDocument = {
    ...change.payload,
    ...UNREVIEWED,
    id: change.entityId,
    attachedAt: change.editedAt,
    remoteKey: null,
    ...storedFile,
  };
  return { ...appraisal, documents: [...documents, document] };
}

export function applyDocumentReview(
  appraisal: FullAppraisal,
  { entityId, payload, editedAt }: ChangeOf<'documentReview'>,
  { actor }: EditContext,
): EditResult {
  if (appraisal.status !== 'in_review' || appraisal.reviewRound !== payload.reviewRound) {
    return { rejectionCode: 'stale_transition' };
  }
  if (payload.reviewStatus === 'unreviewed') return updateDocument(appraisal, entityId, UNREVIEWED);
  const reviewNote = payload.reviewNote?.trim() || null;
  const flagged = payload.reviewStatus === 'flagged';
  if (flagged && reviewNote === null) return { rejectionCode: 'review_note_required' };
  return updateDocument(appraisal, entityId, {
    reviewed: !flagged,
    flagged,
    reviewNote,
    reviewedByName: actor.name,
    reviewedAt: editedAt,
  });
}
