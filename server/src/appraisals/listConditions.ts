import { and, eq, like, lt, or, sql, type SQL } from 'drizzle-orm';

import { appraisals } from '../database/schema';
import type { ListCriteria, ListPosition } from '../domain/appraisalList';
import type { SearchPattern, SearchQuery } from '../domain/search/searchQuery';

// The literal lets PostgreSQL use the partial indexes on open appraisals.
const IS_OPEN = sql`${appraisals.status} <> 'delivered'`;

export const HAS_OPEN_DUE_DATE = sql`(${IS_OPEN} and ${appraisals.dueDate} is not null)`;

export function buildOverdueCondition(today: string): SQL | undefined {
  return and(IS_OPEN, lt(appraisals.dueDate, today));
}

export function buildFilterCondition(criteria: ListCriteria): SQL | undefined {
  const { status, bankId, propertyType, overdueOn } = criteria;
  return and(
    status ? eq(appraisals.status, status) : undefined,
    bankId ? eq(appraisals.bankId, bankId) : undefined,
    propertyType ? eq(appraisals.propertyType, propertyType) : undefined,
    overdueOn ? buildOverdueCondition(overdueOn) : undefined,
  );
}

function buildPatternsCondition(patterns: SearchPattern[]): SQL | undefined {
  return and(...patterns.map((pattern) => like(appraisals.searchText, `%${pattern.join('%')}%`)));
}

export function buildSearchCondition(query: SearchQuery): SQL {
  return or(...query.alternatives.map(buildPatternsCondition)) ?? sql`false`;
}

export function buildOlderCondition(position: Record<'createdAt' | 'id', unknown>): SQL {
  return sql`(${appraisals.createdAt}, ${appraisals.id}) < (${position.createdAt}, ${position.id})`;
}

export function buildLaterDueCondition(position: ListPosition): SQL {
  return sql`(${appraisals.dueDate} > ${position.dueDate}
    or (${appraisals.dueDate} = ${position.dueDate} and ${buildOlderCondition(position)}))`;
}
