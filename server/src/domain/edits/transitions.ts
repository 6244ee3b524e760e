import type { FullAppraisal } from '../appraisal';
import type { TransitionRequest } from '../change';
import { MIN_RETURN_COMMENT_LENGTH } from '../limits';
import { enterStage, isLockedForAppraiser } from '../status';
import { listSubmitViolations } from '../submitRequirements';
import { resolveExchangeRate } from '../valuation/exchangeRate';
import { getConcludedValue } from '../valuation/valuation';
import type { EditContext, EditResult } from './editResult';

/** Counts code points after trimming, as the Return sheet's counter does. */
export function countCommentCharacters(comment: string): number {
  return Array.from(comment.trim()).length;
}

function submitAppraisal(
  appraisal: FullAppraisal,
  comment: string | null,
  { actor, template, now }: EditContext,
): EditResult {
  if (isLockedForAppraiser(appraisal.status)) return { rejectionCode: 'stale_transition' };
  if (listSubmitViolations(appraisal, template).length > 0) {
    return { rejectionCode: 'requirements_unmet' };
  }
  const reviewRound = appraisal.reviewRound + 1;
  const submission = {
    reviewRound,
    formData: appraisal.formData,
    photoIds: appraisal.photos.map((photo) => photo.id),
    documentIds: appraisal.documents.map((document) => document.id),
  };
  return enterStage(
    { ...appraisal, reviewRound, submissions: [...appraisal.submissions, submission] },
    'in_review',
    { actor, at: now, comment },
  );
}

function returnAppraisal(
  appraisal: FullAppraisal,
  comment: string | null,
  { actor, now }: EditContext,
): EditResult {
  if (countCommentCharacters(comment ?? '') < MIN_RETURN_COMMENT_LENGTH) {
    return { rejectionCode: 'comment_too_short' };
  }
  const decision = { specialistId: actor.id, returnComment: comment };
  return enterStage({ ...appraisal, ...decision }, 'returned', { actor, at: now, comment });
}

function approveAppraisal(
  appraisal: FullAppraisal,
  comment: string | null,
  { actor, template, now }: EditContext,
): EditResult {
  const decision = {
    specialistId: actor.id,
    returnComment: null,
    concludedValue: getConcludedValue(template, appraisal),
    exchangeRate: resolveExchangeRate(template, appraisal),
  };
  return enterStage({ ...appraisal, ...decision }, 'approved', { actor, at: now, comment });
}

/** A request made on another status or review round than the current one is stale. */
export function applyTransition(
  appraisal: FullAppraisal,
  request: TransitionRequest,
  context: EditContext,
): EditResult {
  if (
    request.expectedStatus !== appraisal.status ||
    request.reviewRound !== appraisal.reviewRound
  ) {
    return { rejectionCode: 'stale_transition' };
  }
  const comment = request.comment?.trim() || null;
  if (request.action === 'submit') return submitAppraisal(appraisal, comment, context);
  if (appraisal.status !== 'in_review') return { rejectionCode: 'stale_transition' };
  return request.action === 'return'
    ? returnAppraisal(appraisal, comment, context)
    : approveAppraisal(appraisal, comment, context);
}
