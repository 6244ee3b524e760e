import type { FullAppraisal, Visit, VisitStatus } from '../appraisal';
import type { ChangeOf } from '../change';
import { MAX_VISIT_COUNT } from '../limits';
import { enterStage } from '../status';
import type { Actor } from '../user';
import type { EditContext, EditResult } from './editResult';

/** Stores `visits` and moves the status between assigned, scheduled and visited to match them. */
function replaceVisits(
  appraisal: FullAppraisal,
  visits: Visit[],
  cause: { actor: Actor | null; at: string },
): FullAppraisal {
  const sortedVisits = [...visits].sort((left, right) =>
    `${left.startsAt}${left.id}` < `${right.startsAt}${right.id}` ? -1 : 1,
  );
  const listByStatus = (status: VisitStatus): Visit[] =>
    sortedVisits.filter((visit) => visit.status === status);
  const doneVisit = listByStatus('done').pop();
  const currentVisit = listByStatus('planned')[0] ?? doneVisit;

  let result: FullAppraisal = {
    ...appraisal,
    visits: sortedVisits,
    visitStartsAt: currentVisit?.startsAt ?? null,
  };
  if (result.status === 'assigned' && currentVisit) result = enterStage(result, 'scheduled', cause);
  if (result.status === 'scheduled' && doneVisit) result = enterStage(result, 'visited', cause);
  if (result.status === 'scheduled' && !currentVisit)
    result = enterStage(result, 'assigned', cause);
  return result;
}

export function applyVisitEdit(
  appraisal: FullAppraisal,
  { entityId, payload, editedAt }: ChangeOf<'visit'>,
  { actor }: EditContext,
): EditResult {
  const existingVisit = appraisal.visits.find((visit) => visit.id === entityId);
  const otherVisits = appraisal.visits.filter((visit) => visit !== existingVisit);
  if (otherVisits.length >= MAX_VISIT_COUNT) return { rejectionCode: 'too_many_visits' };
  if (existingVisit?.status === 'done' && payload.status !== 'done') {
    return { rejectionCode: 'visit_closed' };
  }
  const visit: Visit = { ...payload, id: entityId, appraiserId: actor.id };
  return replaceVisits(appraisal, [...otherVisits, visit], { actor, at: editedAt });
}

export function cancelPlannedVisits(appraisal: FullAppraisal, at: string): FullAppraisal {
  const visits = appraisal.visits.map((visit): Visit =>
    visit.status === 'planned' ? { ...visit, status: 'cancelled' } : visit,
  );
  return replaceVisits(appraisal, visits, { actor: null, at });
}
