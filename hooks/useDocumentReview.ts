import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { sortDocuments } from '@/lib/documents/documentList';
import type { AppraisalDocument, DocumentReviewStatus, FullAppraisal } from '@domain/appraisal';
import { findNextUnreviewedDocument } from '@domain/documentReview';

import { useSaveEdit } from './useSaveEdit';

export interface DocumentReviewControls {
  note: string;
  setNote: (note: string) => void;
  /** True while a note is typed for any document that has no review yet. */
  hasUnsavedNote: boolean;
  hasNextDocument: boolean;
  submitReview: (reviewStatus: DocumentReviewStatus) => void;
  undoReview: () => void;
}

/** Keeps a typed note per document. After a review, `onAdvance` gets the next unreviewed document. */
export function useDocumentReview(
  appraisal: FullAppraisal,
  document: AppraisalDocument,
  onAdvance: (nextDocument: AppraisalDocument) => void,
): DocumentReviewControls {
  const { t } = useTranslation('documents');
  const { haptics } = useServices();
  const saveEdit = useSaveEdit();
  const showToast = useShowToast();
  const [notesById, setNotesById] = useState<Record<string, string>>({});
  const note = notesById[document.id] ?? '';
  const setNote = (text: string): void =>
    setNotesById((notes) => ({ ...notes, [document.id]: text }));
  const nextDocument = findNextUnreviewedDocument(sortDocuments(appraisal.documents), document.id);

  function saveReview(
    reviewStatus: DocumentReviewStatus,
    reviewNote: string | null,
  ): Promise<boolean> {
    const payload = { reviewStatus, reviewNote, reviewRound: appraisal.reviewRound };
    return saveEdit(appraisal.id, {
      entity: 'documentReview',
      op: 'upsert',
      entityId: document.id,
      payload,
    });
  }

  async function saveAndAdvance(reviewStatus: DocumentReviewStatus): Promise<void> {
    if (!(await saveReview(reviewStatus, note.trim() || null))) return;
    setNote('');
    if (!nextDocument) return showToast({ message: t('review.finished') });
    haptics.play('success');
    onAdvance(nextDocument);
  }

  return {
    note,
    setNote,
    hasUnsavedNote: Object.values(notesById).some((text) => text.trim() !== ''),
    hasNextDocument: nextDocument !== undefined,
    submitReview: (reviewStatus) => void saveAndAdvance(reviewStatus),
    undoReview() {
      setNote(document.reviewNote ?? '');
      void saveReview('unreviewed', null);
    },
  };
}
