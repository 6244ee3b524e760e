import type { AppraisalStatus, PropertyType } from '@domain/appraisal';
import type { ListCriteria, ListSort } from '@domain/appraisalList';

import type { BankOption } from '../database/appraisalList';

/** What the user chose on the list screen. */
export interface ListFilters {
  queryText: string;
  status: AppraisalStatus | null;
  bank: BankOption | null;
  propertyType: PropertyType | null;
  isOverdue: boolean;
  sort: ListSort;
}

/** The initial values of the filters in the sheet. */
export const DEFAULT_SHEET_FILTERS = {
  bank: null,
  propertyType: null,
  isOverdue: false,
  sort: 'newest',
} satisfies Partial<ListFilters>;

export const DEFAULT_FILTERS: ListFilters = {
  ...DEFAULT_SHEET_FILTERS,
  queryText: '',
  status: null,
};

export function buildCriteria(filters: ListFilters, today: string): ListCriteria {
  return {
    queryText: filters.queryText.trim(),
    status: filters.status,
    bankId: filters.bank?.id ?? null,
    propertyType: filters.propertyType,
    overdueOn: filters.isOverdue ? today : null,
    sort: filters.sort,
  };
}

export function countSheetFilters({ bank, propertyType, isOverdue }: ListFilters): number {
  return [bank, propertyType, isOverdue].filter(Boolean).length;
}

/** True when something other than the search text narrows the list. */
export function hasFilters({ status, bankId, propertyType, overdueOn }: ListCriteria): boolean {
  return [status, bankId, propertyType, overdueOn].some(Boolean);
}
