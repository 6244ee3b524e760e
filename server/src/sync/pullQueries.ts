import { and, inArray, sql, type SQL } from 'drizzle-orm';

import { loadRecordsForUser } from '../appraisals/records';
import { buildScopeCondition } from '../appraisals/scope';
import { selectSummaries } from '../appraisals/summaries';
import type { Database } from '../database/connection';
import { appraisals } from '../database/schema';
import { MAX_WORKING_SET_DELIVERED_COUNT } from '../domain/limits';
import type { Actor } from '../domain/user';
import type { RecordsResponse } from './schemas';

/** Every open appraisal in scope, and the newest delivered ones. */
function buildWorkingSetQuery(user: Actor): SQL {
  const scopedRows = sql`select id, revision_id, created_at from ${appraisals}
    where ${buildScopeCondition(user)}`;
  return sql`(${scopedRows} and status <> 'delivered')
    union all
    (${scopedRows} and status = 'delivered'
      order by created_at desc, id desc limit ${MAX_WORKING_SET_DELIVERED_COUNT})`;
}

/**
 * A month's digest is its row count and the sum of its random revisionIds. The phone computes the
 * same from its own rows, so it stores no digest that could disagree with them.
 */
export async function listMonthDigests(
  database: Database,
  user: Actor,
): Promise<{ month: string; digest: string }[]> {
  const { rows } = await database.execute<{ month: string; digest: string }>(sql`
    select to_char(month_start, 'YYYY-MM') as month, count(*) || ':' || sum(revision_id) as digest
    from (${buildWorkingSetQuery(user)}) working_set, date_trunc('month', created_at) month_start
    group by month_start order by month_start desc`);
  return rows;
}

/** Newest first, so that a first download fills the top of the list first. */
export async function listMonthRevisions(
  database: Database,
  user: Actor,
  month: string,
): Promise<{ id: string; revisionId: number }[]> {
  const monthStart = sql`${`${month}-01`}::timestamptz`;
  const { rows } = await database.execute<{ id: string; revisionId: number }>(sql`
    select id, revision_id::float8 as "revisionId" from (${buildWorkingSetQuery(user)}) working_set
    where created_at >= ${monthStart} and created_at < ${monthStart} + interval '1 month'
    order by created_at desc, id desc`);
  return rows;
}

/** Open appraisals and `wholeIds` come whole, the rest as summaries; ids out of scope are omitted. */
export async function loadPulledRecords(
  database: Database,
  user: Actor,
  { ids, wholeIds }: { ids: string[]; wholeIds: string[] },
): Promise<RecordsResponse> {
  const rows = await selectSummaries(database).where(
    and(inArray(appraisals.id, ids), buildScopeCondition(user)),
  );
  const summaries = rows.filter((row) => row.status === 'delivered' && !wholeIds.includes(row.id));
  const recordIds = rows.filter((row) => !summaries.includes(row)).map((row) => row.id);
  return { records: await loadRecordsForUser(database, user, recordIds), summaries };
}
