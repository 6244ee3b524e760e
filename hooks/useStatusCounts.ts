import { countByStatus, type StatusCounts } from '@/lib/database/appraisalList';
import type { ListCriteria } from '@domain/appraisalList';

import { useLocalQuery } from './useLocalQuery';

/** The phone's matches in each status. Undefined until the first read. */
export function useStatusCounts(criteria: ListCriteria): StatusCounts | undefined {
  const { status, sort, ...countedCriteria } = criteria;
  return useLocalQuery({
    key: ['statusCounts', countedCriteria],
    topics: ['summaries'],
    keepsPreviousData: true,
    read: (reader) => countByStatus(reader, criteria),
  }).data;
}
