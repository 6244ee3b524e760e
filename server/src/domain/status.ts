import type { AppraisalStatus, FullAppraisal, StageEvent } from './appraisal';
import type { Actor } from './user';

export const STAGE_COUNT = 6;

const STAGE_NUMBERS: Record<AppraisalStatus, number> = {
  assigned: 1,
  scheduled: 2,
  visited: 3,
  in_review: 4,
  returned: 5,
  approved: 5,
  delivered: 6,
};

/** Returns 1 to STAGE_COUNT. `returned` and `approved` are the two outcomes of one stage. */
export function getStageNumber(status: AppraisalStatus): number {
  return STAGE_NUMBERS[status];
}

export function isApproved(status: AppraisalStatus): boolean {
  return status === 'approved' || status === 'delivered';
}

export function isLockedForAppraiser(status: AppraisalStatus): boolean {
  return status === 'in_review' || isApproved(status);
}

/** The only way that `status` changes, so that every transition has exactly one StageEvent. */
export function enterStage(
  appraisal: FullAppraisal,
  stage: AppraisalStatus,
  cause: { actor: Actor | null; at: string; comment?: string | null },
): FullAppraisal {
  // An offline edit's time can precede the previous stage; events must stay in order.
  const at = cause.at < appraisal.statusChangedAt ? appraisal.statusChangedAt : cause.at;
  const event: StageEvent = {
    stage,
    at,
    byUserId: cause.actor?.id ?? null,
    byUserName: cause.actor?.name ?? null,
    reviewRound: appraisal.reviewRound,
    comment: cause.comment ?? null,
  };
  return {
    ...appraisal,
    status: stage,
    statusChangedAt: at,
    stageEvents: [...appraisal.stageEvents, event],
  };
}
