import type { AppraisalStatus } from '@domain/appraisal';

import type { LocalSummary } from '../database/appraisals';
import type { Reader } from '../database/localDatabase';
import { listQueue, type QueuedChange } from '../database/queue';

export interface ReviewOverview {
  /** The first items of the queue, oldest first. */
  queue: LocalSummary[];
  queueCount: number;
  returnedCount: number;
  approvedCount: number;
  /** Decisions that wait to be sent, then the latest accepted ones. */
  decisions: LocalSummary[];
  /** The latest decision that the server refused and the user has not dismissed. */
  rejection: QueuedChange | undefined;
}

const RECENT_DECISION_COUNT = 5;
// The first term spares reading the JSON of every appraisal in review.
const IS_DECIDED = `id in (select appraisal_id from pending_changes)
  and summary_json ->> 'pendingAction' is not null`;
const IS_QUEUED = `status = 'in_review' and not (${IS_DECIDED})`;

async function listSummaries(reader: Reader, clauses: string): Promise<LocalSummary[]> {
  const rows = await reader.getAll<{ summary_json: string }>(
    `select summary_json from appraisal_summaries where ${clauses}`,
  );
  return rows.map((row) => JSON.parse(row.summary_json));
}

export function listReviewQueue(reader: Reader, limit: number): Promise<LocalSummary[]> {
  return listSummaries(reader, `${IS_QUEUED} order by status_changed_at, id limit ${limit}`);
}

export async function readReviewOverview(
  reader: Reader,
  specialistId: string,
  queueLimit: number,
): Promise<ReviewOverview> {
  const countRows = await reader.getAll<{ status: AppraisalStatus; count: number }>(
    `select status, count(*) as count from appraisal_summaries
     where status in ('in_review', 'returned', 'approved') group by status`,
  );
  const getCount = (status: AppraisalStatus): number =>
    countRows.find((row) => row.status === status)?.count ?? 0;
  const unsentDecisions = await listSummaries(reader, IS_DECIDED);
  const decided = await listSummaries(
    reader,
    `rowid in (select rowid from appraisal_summaries
       where status in ('returned', 'approved', 'delivered')
       order by status_changed_at desc limit ${RECENT_DECISION_COUNT})
     order by status_changed_at desc`,
  );
  return {
    queue: await listReviewQueue(reader, queueLimit),
    queueCount: getCount('in_review') - unsentDecisions.length,
    returnedCount: getCount('returned'),
    approvedCount: getCount('approved'),
    decisions: [
      ...unsentDecisions,
      ...decided.filter((item) => item.specialistId === specialistId),
    ],
    rejection: (await listQueue(reader))
      .filter(({ change, state }) => change.entity === 'statusTransition' && state === 'rejected')
      .pop(),
  };
}
