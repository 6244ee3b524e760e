import type { AppraisalStatus, StageEvent, UserRole } from './appraisal';
import type { NotificationContent } from './notification';

const ROLES_BY_STAGE: Record<AppraisalStatus, UserRole[]> = {
  assigned: ['bank'],
  scheduled: ['bank'],
  visited: ['bank'],
  in_review: ['specialist', 'bank'],
  returned: ['appraiser', 'bank'],
  approved: ['appraiser', 'bank'],
  delivered: ['appraiser', 'specialist', 'bank'],
};

/** What a user of `role` is told about a transition, or null when the stage does not concern them. */
export function buildStageNotification(
  event: StageEvent,
  role: UserRole,
): NotificationContent | null {
  if (!ROLES_BY_STAGE[event.stage].includes(role)) return null;
  if (role === 'appraiser' && event.stage === 'returned') {
    return { kind: 'returned', comment: event.comment ?? '' };
  }
  if (role === 'appraiser' && event.stage === 'approved') return { kind: 'approved' };
  return { kind: 'status_changed', status: event.stage };
}
