import type { AppraisalStatus } from '@domain/appraisal';
import type { ListCriteria, ListPosition } from '@domain/appraisalList';
import { parseSearchQuery, type SearchPattern, type SearchQuery } from '@domain/search/searchQuery';

import type { SqlValue } from '../services';
import type { LocalSummary } from './appraisals';
import { JSON_LIST, type Reader } from './localDatabase';

export type StatusCounts = Partial<Record<AppraisalStatus, number>>;

export interface BankOption {
  id: string;
  name: string;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

// The index holds every filtered column, so a scan never reads summary_json.
const LIST_INDEX = 'appraisal_summaries indexed by appraisal_summaries_list';
const STATUS_INDEX = 'appraisal_summaries indexed by appraisal_summaries_status';
const AFTER_EVERY_DATE = 'z';
const DUE_SORT_KEY = `coalesce(iif(status = 'delivered', null, due_date), '${AFTER_EVERY_DATE}')`;
const ORDERS = {
  newest: 'created_at desc, id desc',
  due_date: `${DUE_SORT_KEY}, created_at desc, id desc`,
};
const MAX_VOCABULARY_ROW_COUNT = 20_000;

function joinConditions(operator: 'and' | 'or', conditions: Condition[]): Condition {
  const emptyValue = operator === 'and' ? 'true' : 'false';
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || emptyValue})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function buildPatternsCondition(patterns: SearchPattern[]): Condition {
  const globs = patterns.map((pattern) => `*${pattern.join('*')}*`);
  return joinConditions(
    'and',
    globs.map((glob) => ({ sql: 'search_text glob ?', parameters: [glob] })),
  );
}

/**
 * GLOB tries a pattern at every occurrence of its first character, and the alternatives start with
 * a space. The required substrings come first because they reject a row in a third of the time.
 */
function buildSearchCondition({ requiredSubstrings, alternatives }: SearchQuery): Condition {
  return joinConditions('and', [
    buildPatternsCondition(requiredSubstrings.map((substring) => [substring])),
    joinConditions('or', alternatives.map(buildPatternsCondition)),
  ]);
}

function listFilterConditions(criteria: ListCriteria): Condition[] {
  const conditions = Object.entries({
    'status = ?': criteria.status,
    'bank_id = ?': criteria.bankId,
    'property_type = ?': criteria.propertyType,
    [`${DUE_SORT_KEY} < ?`]: criteria.overdueOn,
  }).flatMap(([sql, value]): Condition[] => (value === null ? [] : [{ sql, parameters: [value] }]));

  const searchQuery = parseSearchQuery(criteria.queryText);
  return searchQuery ? [...conditions, buildSearchCondition(searchQuery)] : conditions;
}

function buildAfterCondition(criteria: ListCriteria, after: ListPosition): Condition {
  const older = { sql: '(created_at, id) < (?, ?)', parameters: [after.createdAt, after.id] };
  if (criteria.sort === 'newest') return older;
  const dueKey = after.dueDate ?? AFTER_EVERY_DATE;
  return {
    sql: `(${DUE_SORT_KEY} > ? or (${DUE_SORT_KEY} = ? and ${older.sql}))`,
    parameters: [dueKey, dueKey, ...older.parameters],
  };
}

/** Returns up to `limit` appraisals that follow the position `after`, in the server's order. */
export async function listSummaries(
  reader: Reader,
  criteria: ListCriteria,
  { after, limit }: { after: ListPosition | null; limit: number },
): Promise<LocalSummary[]> {
  const { sql, parameters } = joinConditions('and', [
    ...(after ? [buildAfterCondition(criteria, after)] : []),
    ...listFilterConditions(criteria),
  ]);
  const order = ORDERS[criteria.sort];
  // Sorting by due date reads every match, and an open status has far fewer than the list index.
  const isOpenStatus = criteria.status !== null && criteria.status !== 'delivered';
  const source = isOpenStatus && criteria.sort === 'due_date' ? STATUS_INDEX : LIST_INDEX;
  const rows = await reader.getAll<{ summary_json: string }>(
    `select summary_json from appraisal_summaries not indexed
     where rowid in (select rowid from ${source} where ${sql} order by ${order} limit ?)
     order by ${order}`,
    [...parameters, limit],
  );
  return rows.map((row) => JSON.parse(row.summary_json));
}

/** Counts the matches in each status, whatever `criteria.status` is. */
export async function countByStatus(reader: Reader, criteria: ListCriteria): Promise<StatusCounts> {
  const conditions = listFilterConditions({ ...criteria, status: null });
  const { sql, parameters } = joinConditions('and', conditions);
  const source = conditions.length > 0 ? LIST_INDEX : STATUS_INDEX;
  const rows = await reader.getAll<{ status: AppraisalStatus; count: number }>(
    `select status, count(*) as count from ${source} where ${sql} group by status`,
    parameters,
  );
  return Object.fromEntries(rows.map((row) => [row.status, row.count]));
}

export function sumCounts(counts: StatusCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

/** Maps each of `ids` that the phone holds to its version. */
export async function readStoredVersions(
  reader: Reader,
  ids: string[],
): Promise<Record<string, number>> {
  const rows = await reader.getAll<{ id: string; version: number }>(
    `select id, version from appraisal_summaries where id in ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return Object.fromEntries(rows.map((row) => [row.id, row.version]));
}

export function listBankOptions(reader: Reader): Promise<BankOption[]> {
  return reader.getAll<BankOption>(
    `select bank_id as id, json_extract(summary_json, '$.bankName') as name from appraisal_summaries
     where rowid in (select max(rowid) from ${LIST_INDEX} group by bank_id) order by name`,
  );
}

/** The search_text of the newest appraisals, as one string. */
export async function readSearchTexts(reader: Reader): Promise<string> {
  const row = await reader.getFirst<{ texts: string | null }>(
    `select group_concat(search_text, '') as texts
     from (select search_text from ${LIST_INDEX} order by ${ORDERS.newest} limit ?)`,
    [MAX_VOCABULARY_ROW_COUNT],
  );
  return row?.texts ?? '';
}
