import type { AppraisalStatus } from '@domain/appraisal';
import type { ListCriteria } from '@domain/appraisalList';

import { listSummaries } from './appraisalList';
import type { LocalSummary } from './appraisals';
import type { Reader } from './localDatabase';

export const ALL_BY_DUE_DATE: ListCriteria = {
  queryText: '',
  status: null,
  bankId: null,
  propertyType: null,
  overdueOn: null,
  sort: 'due_date',
};

/** The statuses in which the appraiser has work to do, starting with those that need a visit. */
const FIELD_WORK_STATUSES: AppraisalStatus[] = ['assigned', 'returned', 'scheduled', 'visited'];

/** The appraisals that the appraiser can edit: up to limitPerStatus of each status, earliest due first. */
export async function listFieldWork(
  reader: Reader,
  queryText: string,
  limitPerStatus: number,
): Promise<LocalSummary[]> {
  const summaries: LocalSummary[] = [];
  for (const status of FIELD_WORK_STATUSES) {
    const criteria = { ...ALL_BY_DUE_DATE, queryText, status };
    summaries.push(
      ...(await listSummaries(reader, criteria, { after: null, limit: limitPerStatus })),
    );
  }
  return summaries.filter((summary) => summary.pendingAction === null);
}
