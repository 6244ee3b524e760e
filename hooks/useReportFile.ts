import type { AppraisalSummary } from '@domain/appraisal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { getReportFile, type ReportFile } from '@/lib/reports/reportFile';

/** Loads again when a sync brings a new revision of the appraisal. */
export function useReportFile(appraisal: AppraisalSummary): UseQueryResult<ReportFile> {
  const session = useSession();
  return useQuery({
    queryKey: ['report', appraisal.id, appraisal.revisionId],
    queryFn: () => getReportFile(session, appraisal),
    gcTime: 0,
  });
}
