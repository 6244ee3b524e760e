import type { AppraisalSummary } from './appraisal';

type DueFields = Pick<AppraisalSummary, 'dueDate' | 'status'>;

/** An appraisal due within this many days is shown as urgent. */
export const DUE_SOON_DAY_COUNT = 2;

const MILLISECONDS_PER_DAY = 86_400_000;

/** A delivered appraisal is no longer due. */
export function getOpenDueDate({ dueDate, status }: DueFields): string | null {
  return status === 'delivered' ? null : dueDate;
}

/** Calendar days from today (YYYY-MM-DD): negative when overdue, null when nothing is due. */
export function countDaysUntilDue(appraisal: DueFields, today: string): number | null {
  const dueDate = getOpenDueDate(appraisal);
  return dueDate === null ? null : (Date.parse(dueDate) - Date.parse(today)) / MILLISECONDS_PER_DAY;
}
