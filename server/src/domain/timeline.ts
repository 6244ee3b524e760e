import type { AppraisalRecord, AppraisalStatus, StageEvent } from './appraisal';
import { getStageNumber } from './status';

export interface TimelineStage {
  /** The fifth stage is `returned` while the appraisal has that status, and otherwise `approved`. */
  status: AppraisalStatus;
  state: 'completed' | 'current' | 'upcoming';
  /** Null for an upcoming stage, even when an earlier review round reached it. */
  enteredAt: string | null;
}

type TimelineSource = Pick<AppraisalRecord, 'status' | 'createdAt' | 'statusChangedAt'> & {
  stageEvents: StageEvent[];
};

const STAGE_ORDER: AppraisalStatus[] = [
  'assigned',
  'scheduled',
  'visited',
  'in_review',
  'approved',
  'delivered',
];

function findEntryTime(appraisal: TimelineSource, status: AppraisalStatus): string | null {
  const events = appraisal.stageEvents.filter((event) => event.stage === status);
  // A cancelled visit adds an `assigned` event, which is not the date of the assignment.
  if (status === 'assigned') return events[0]?.at ?? appraisal.createdAt;
  return events[events.length - 1]?.at ?? null;
}

/** The six stages of the current review round. */
export function buildTimeline(appraisal: TimelineSource): TimelineStage[] {
  const currentNumber = getStageNumber(appraisal.status);
  return STAGE_ORDER.map((status): TimelineStage => {
    const stageNumber = getStageNumber(status);
    if (stageNumber > currentNumber) return { status, state: 'upcoming', enteredAt: null };
    if (stageNumber < currentNumber) {
      return { status, state: 'completed', enteredAt: findEntryTime(appraisal, status) };
    }
    const state = status === 'delivered' ? 'completed' : 'current';
    return { status: appraisal.status, state, enteredAt: appraisal.statusChangedAt };
  });
}

/** Every submission after the first follows a return. */
export function countReturns({
  status,
  reviewRound,
}: Pick<AppraisalRecord, 'status' | 'reviewRound'>): number {
  return status === 'returned' ? reviewRound : Math.max(0, reviewRound - 1);
}
