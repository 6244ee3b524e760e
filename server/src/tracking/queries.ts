import { and, count, sql } from 'drizzle-orm';

import { buildOverdueCondition } from '../appraisals/listConditions';
import { buildScopeCondition } from '../appraisals/scope';
import type { Database } from '../database/connection';
import { appraisals, stageEvents } from '../database/schema';
import { APPRAISAL_STATUSES, type AppraisalStatus } from '../domain/appraisal';
import type { Actor } from '../domain/user';
import type { BankFigures } from './schemas';

/** Medians describe the present pace: they cover this many of the latest appraisals to move. */
const MEDIAN_SAMPLE_SIZE = 1000;

/** The row of `delivered`, which no appraisal leaves, holds the days since the assignment. */
async function listMedianDays(
  database: Database,
  user: Actor,
): Promise<Map<AppraisalStatus, number | null>> {
  const { rows } = await database.execute<{ stage: AppraisalStatus; days: number | null }>(sql`
    select stage, percentile_cont(0.5) within group (order by date_part('epoch', duration)) / 86400 as days
    from (
      select id from ${appraisals} where ${buildScopeCondition(user)}
      order by status_changed_at desc limit ${MEDIAN_SAMPLE_SIZE}
    ) sample, lateral (
      select stage, case when stage = 'delivered' then at - first_value(at) over history
        else lead(at) over history - at end as duration
      from ${stageEvents} where appraisal_id = sample.id
      window history as (order by id)
    ) durations
    group by stage`);
  return new Map(rows.map(({ stage, days }) => [stage, days]));
}

export async function calculateBankFigures(
  database: Database,
  user: Actor,
  today: string,
): Promise<Omit<BankFigures, 'calculatedAt'>> {
  const scope = buildScopeCondition(user);
  const [counts, overdueCount, medianDays] = await Promise.all([
    database
      .select({ status: appraisals.status, appraisalCount: count() })
      .from(appraisals)
      .where(scope)
      .groupBy(appraisals.status),
    database.$count(appraisals, and(scope, buildOverdueCondition(today))),
    listMedianDays(database, user),
  ]);
  const stages = APPRAISAL_STATUSES.map((status) => ({
    status,
    appraisalCount: counts.find((row) => row.status === status)?.appraisalCount ?? 0,
    medianDays: status === 'delivered' ? null : (medianDays.get(status) ?? null),
  }));
  return { stages, overdueCount, medianTotalDays: medianDays.get('delivered') ?? null };
}
