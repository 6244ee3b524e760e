import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/context/SessionContext';
import { requestDeliveredVisits } from '@/lib/api/visitRequests';
import { listStoredVisits } from '@/lib/database/visits';
import type { TimeRange } from '@/lib/schedule/periods';
import { getErrorCode } from '@/lib/sync/errorCode';
import type { ScheduledVisit } from '@domain/schedule';

import { useLocalQuery } from './useLocalQuery';
import { useSyncState } from './useSyncState';

interface ScheduledVisits {
  /** Undefined while loading and after an error. */
  visits: ScheduledVisit[] | undefined;
  /** A key of the `errors` translations. */
  errorCode: string | null;
  retry: () => void;
  /** Why some visits of delivered appraisals are absent. */
  gap: 'deliveredMissing' | 'deliveredTruncated' | null;
}

export function useStoredVisits(range: TimeRange): UseQueryResult<ScheduledVisit[]> {
  return useLocalQuery({
    key: ['visits', range],
    topics: ['visits', 'summaries'],
    read: (reader) => listStoredVisits(reader, range),
  });
}

/** The phone's visits at once, joined by the server's visits of delivered appraisals when they arrive. */
export function useScheduledVisits(range: TimeRange, now: Date): ScheduledVisits {
  const { api, syncEngine } = useSession();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const syncErrorCode = useSyncState((state) => (state.isSyncing ? null : state.errorCode));
  const stored = useStoredVisits(range);
  // Before the first sync has finished, no visits means "not downloaded" rather than "free".
  const isNotDownloaded = lastSyncedAt === null && stored.data?.length === 0;
  const delivered = useQuery({
    queryKey: ['deliveredVisits', range.from, range.to, lastSyncedAt],
    queryFn: () => requestDeliveredVisits(api, range),
    enabled: range.from < now.toISOString(),
    placeholderData: (data, query) =>
      query?.queryKey[1] === range.from && query.queryKey[2] === range.to ? data : undefined,
  });

  const visits = useMemo(() => {
    if (!stored.data || isNotDownloaded) return undefined;
    const storedIds = new Set(stored.data.map((visit) => visit.id));
    const otherVisits = delivered.data?.items.filter((visit) => !storedIds.has(visit.id)) ?? [];
    return [...stored.data, ...otherVisits].sort(
      (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
    );
  }, [stored.data, delivered.data, isNotDownloaded]);

  const downloadErrorCode = isNotDownloaded ? syncErrorCode : null;
  const truncation = delivered.data?.hasMore ? 'deliveredTruncated' : null;
  return {
    visits,
    errorCode: stored.error ? getErrorCode(stored.error) : downloadErrorCode,
    retry: () => void (stored.error ? stored.refetch() : syncEngine.requestSync('immediate')),
    gap: delivered.isError ? 'deliveredMissing' : truncation,
  };
}
