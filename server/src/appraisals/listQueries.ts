import { and, desc, not, sql, type SQL } from 'drizzle-orm';

import { definePreparedQuery, type Database } from '../database/connection';
import { appraisals } from '../database/schema';
import type { AppraisalSummary, UserRole } from '../domain/appraisal';
import { sortAppraisals, type ListCriteria, type ListPosition } from '../domain/appraisalList';
import { PAGE_SIZE } from '../domain/limits';
import { parseSearchQuery } from '../domain/search/searchQuery';
import type { Actor } from '../domain/user';
import {
  HAS_OPEN_DUE_DATE,
  buildFilterCondition,
  buildLaterDueCondition,
  buildOlderCondition,
  buildSearchCondition,
} from './listConditions';
import { buildScopeCondition, listScopeRanges, type ScopeOwner } from './scope';
import { selectSummaries } from './summaries';

interface PageRequest {
  user: Actor;
  condition: SQL | undefined;
  searchCondition: SQL | undefined;
  limit: number;
}

/** How many of the newest rows a search reads before it uses the trigram index. */
const FIRST_SCAN_ROW_COUNT = 3000;
/** Read in place of the index when the first scan's match rate promises a full page. */
const SECOND_SCAN_ROW_COUNT = 42_000;

/** A page and its look-ahead row. With LIMIT as a parameter, PostgreSQL plans every execution. */
const PREPARED_LIMIT = PAGE_SIZE + 1;

const NEWEST_FIRST = sql`order by created_at desc, id desc`;
const FIRST_POSITION = { createdAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

/** The newest rows in scope. The result is named appraisals so that column references resolve. */
function buildNewestRows(user: ScopeOwner, condition: SQL | undefined, limit: unknown): SQL {
  const ranges = listScopeRanges(user).map(
    (range) => sql`(select id, created_at, search_text from ${appraisals}
      where ${and(range, condition)} ${NEWEST_FIRST} limit ${limit})`,
  );
  return sql`(select * from (${sql.join(ranges, sql` union all `)}) ranges
    ${NEWEST_FIRST} limit ${limit}) appraisals`;
}

const selectNewestSummaries = (database: Database, idQuery: SQL) =>
  selectSummaries(database)
    .where(sql`${appraisals.id} = any(array(${idQuery}))`)
    .orderBy(desc(appraisals.createdAt), desc(appraisals.id));

const defineUnfilteredQuery = (role: UserRole) =>
  definePreparedQuery((database) => {
    const rows = buildNewestRows(
      { role, id: sql.placeholder('userId'), bankId: sql.placeholder('bankId') },
      buildOlderCondition({ createdAt: sql.placeholder('createdAt'), id: sql.placeholder('id') }),
      sql.raw(String(PREPARED_LIMIT)),
    );
    return selectNewestSummaries(database, sql`select id from ${rows}`).prepare(`list_${role}`);
  });

// Only the unfiltered list is prepared: the best plan for a filter depends on its value.
const UNFILTERED_QUERIES = {
  appraiser: defineUnfilteredQuery('appraiser'),
  specialist: defineUnfilteredQuery('specialist'),
  bank: defineUnfilteredQuery('bank'),
};

/** Finds every match and then sorts. A specialist's two ranges are searched concurrently. */
async function searchAllRows(
  database: Database,
  { user, condition, searchCondition, limit }: PageRequest,
): Promise<AppraisalSummary[]> {
  const searches = listScopeRanges(user).map((range) =>
    selectNewestSummaries(
      database,
      sql`with matches as materialized (select id, created_at from ${appraisals}
          where ${and(range, condition, searchCondition)})
        select id from matches ${NEWEST_FIRST} limit ${limit}`,
    ),
  );
  return sortAppraisals((await Promise.all(searches)).flat(), 'newest').slice(0, limit);
}

/**
 * A common term fills the page from the newest rows; a rare one is found through the trigram
 * index. As one query, the planner often walks the ordering index to its end for a rare term.
 */
async function listNewest(database: Database, request: PageRequest): Promise<AppraisalSummary[]> {
  const { user, condition, searchCondition, limit } = request;
  const searchNewestRows = (rowCount: number): Promise<AppraisalSummary[]> =>
    selectNewestSummaries(
      database,
      sql`select id from ${buildNewestRows(user, condition, rowCount)}
        where ${searchCondition ?? sql`true`} ${NEWEST_FIRST} limit ${limit}`,
    );
  if (!searchCondition) return searchNewestRows(limit);

  let matches = await searchNewestRows(FIRST_SCAN_ROW_COUNT);
  const projectedMatchCount = (matches.length * SECOND_SCAN_ROW_COUNT) / FIRST_SCAN_ROW_COUNT;
  if (matches.length < limit && projectedMatchCount >= 2 * limit) {
    matches = await searchNewestRows(SECOND_SCAN_ROW_COUNT);
  }
  return matches.length === limit ? matches : searchAllRows(database, request);
}

/** Open appraisals are few, so they are sorted without an index on due_date. */
function listDue(
  database: Database,
  { user, condition, searchCondition, limit }: PageRequest,
): Promise<AppraisalSummary[]> {
  return selectSummaries(database)
    .where(and(buildScopeCondition(user), HAS_OPEN_DUE_DATE, condition, searchCondition))
    .orderBy(appraisals.dueDate, desc(appraisals.createdAt), desc(appraisals.id))
    .limit(limit);
}

/** Returns up to `limit` appraisals of the user's scope that follow the position `after`. */
export async function listAppraisals(
  database: Database,
  user: Actor,
  criteria: ListCriteria,
  { after, limit }: { after: ListPosition | null; limit: number },
): Promise<AppraisalSummary[]> {
  const filter = buildFilterCondition(criteria);
  const searchQuery = parseSearchQuery(criteria.queryText);
  const searchCondition = searchQuery ? buildSearchCondition(searchQuery) : undefined;
  const request = { user, limit, searchCondition };

  if (criteria.sort === 'newest') {
    const position = after ?? FIRST_POSITION;
    if (!filter && !searchQuery && limit === PREPARED_LIMIT) {
      const values = { ...position, userId: user.id, bankId: user.bankId };
      return UNFILTERED_QUERIES[user.role](database).execute(values);
    }
    return listNewest(database, {
      ...request,
      condition: and(filter, buildOlderCondition(position)),
    });
  }

  // Sorted by due date, the list is the open appraisals that have one, then the rest by newest.
  const isAfterDueRows = after?.dueDate === null;
  const dueCondition = and(filter, after ? buildLaterDueCondition(after) : undefined);
  const dueRows = isAfterDueRows
    ? []
    : await listDue(database, { ...request, condition: dueCondition });
  if (dueRows.length === limit || criteria.overdueOn) return dueRows;

  const olderCondition = isAfterDueRows ? buildOlderCondition(after) : undefined;
  const otherRows = await listNewest(database, {
    ...request,
    condition: and(filter, not(HAS_OPEN_DUE_DATE), olderCondition),
    limit: limit - dueRows.length,
  });
  return [...dueRows, ...otherRows];
}
