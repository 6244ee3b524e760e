import type { AppraisalStatus, AppraisalSummary, PropertyType } from './appraisal';
import { getOpenDueDate } from './dueDate';

export const LIST_SORTS = ['newest', 'due_date'] as const;
export type ListSort = (typeof LIST_SORTS)[number];

/** Selects and orders appraisals, with the same meaning in PostgreSQL and in SQLite. */
export interface ListCriteria {
  queryText: string;
  status: AppraisalStatus | null;
  bankId: string | null;
  propertyType: PropertyType | null;
  /** Keeps only the appraisals that are overdue on this date. */
  overdueOn: string | null;
  sort: ListSort;
}

/** A keyset cursor. Rows with a dueDate come first, earliest first; ties go newest first. */
export interface ListPosition {
  /** Always null when sorting by newest. */
  dueDate: string | null;
  createdAt: string;
  id: string;
}

export function getListPosition(appraisal: AppraisalSummary, sort: ListSort): ListPosition {
  const dueDate = sort === 'due_date' ? getOpenDueDate(appraisal) : null;
  return { dueDate, createdAt: appraisal.createdAt, id: appraisal.id };
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function comparePositions(first: ListPosition, second: ListPosition): number {
  return (
    Number(first.dueDate === null) - Number(second.dueDate === null) ||
    compareText(first.dueDate ?? '', second.dueDate ?? '') ||
    compareText(second.createdAt, first.createdAt) ||
    compareText(second.id, first.id)
  );
}

/** Returns a copy of `items` in the order that both databases give them. */
export function sortAppraisals<Item extends AppraisalSummary>(
  items: Item[],
  sort: ListSort,
): Item[] {
  return [...items].sort((first, second) =>
    comparePositions(getListPosition(first, sort), getListPosition(second, sort)),
  );
}
