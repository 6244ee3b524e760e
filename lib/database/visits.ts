import type { ScheduledVisit } from '@domain/schedule';

import type { TimeRange } from '../schedule/periods';
import type { Reader } from './localDatabase';

async function selectVisits(
  reader: Reader,
  clauses: string,
  parameters: string[],
): Promise<ScheduledVisit[]> {
  // `cross join` makes SQLite start from visits, and so from its index on starts_at.
  const rows = await reader.getAll<{ visit_json: string; summary_json: string }>(
    `select visit_json, summary_json from visits
     cross join appraisal_summaries summary on summary.id = visits.appraisal_id ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...JSON.parse(row.visit_json),
    appraisal: JSON.parse(row.summary_json),
  }));
}

/** The visits that start in `range`, earliest first. */
export function listStoredVisits(
  reader: Reader,
  { from, to }: TimeRange,
): Promise<ScheduledVisit[]> {
  return selectVisits(
    reader,
    'where starts_at >= ? and starts_at < ? order by starts_at, visits.id',
    [from, to],
  );
}

/** The earliest planned visit that has not ended at the instant `now`, of an appraisal in field work. */
export async function findNextVisit(reader: Reader, now: string): Promise<ScheduledVisit | null> {
  const [visit] = await selectVisits(
    reader,
    `where starts_at >= date(?, '-1 day') and visits.status = 'planned'
       and summary.status in ('scheduled', 'visited', 'returned')
       and unixepoch(starts_at) + 60 * json_extract(visit_json, '$.durationMin') > unixepoch(?)
     order by starts_at, visits.id limit 1`,
    [now, now],
  );
  return visit ?? null;
}
