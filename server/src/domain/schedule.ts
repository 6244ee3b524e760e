import type { AppraisalSummary, Visit } from './appraisal';

export const MAX_VISIT_RANGE_DAYS = 62;
export const MAX_VISIT_RANGE_COUNT = 2000;

export type VisitAppraisal = Pick<
  AppraisalSummary,
  | 'id'
  | 'code'
  | 'status'
  | 'propertyType'
  | 'address'
  | 'locality'
  | 'clientName'
  | 'clientPhone'
  | 'bankName'
  | 'countryCode'
  | 'appraiserName'
  | 'mainPhotoId'
  | 'mainPhotoRemoteKey'
>;

/** A visit with what the schedule shows of its appraisal. */
export interface ScheduledVisit extends Visit {
  appraisal: VisitAppraisal;
}

type VisitSpan = Pick<Visit, 'startsAt' | 'durationMin'>;

export function getVisitEndMs({ startsAt, durationMin }: VisitSpan): number {
  return Date.parse(startsAt) + durationMin * 60_000;
}

/** Returns the other planned visits of the same appraiser that share time with a planned `visit`. */
export function listOverlappingVisits<Other extends Visit>(
  visit: VisitSpan & Pick<Visit, 'id' | 'appraiserId' | 'status'>,
  visits: Other[],
): Other[] {
  if (visit.status !== 'planned') return [];
  return visits.filter(
    (other) =>
      other.id !== visit.id &&
      other.status === 'planned' &&
      other.appraiserId === visit.appraiserId &&
      Date.parse(other.startsAt) < getVisitEndMs(visit) &&
      Date.parse(visit.startsAt) < getVisitEndMs(other),
  );
}
