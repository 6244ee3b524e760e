import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/context/SessionContext';
import { requestDeliveredVisits } from '@/lib/api/visitRequests';
import { listStoredVisits } from '@/lib/database/visits';
import type { TimeRange } from '@/lib/schedule/periods';
import type { ScheduledVisit } from '@domain/schedule';

import { useLocalQuery } from './useLocalQuery';
import { useSyncState } from './useSyncState';

interface ScheduledVisits {
  /** Undefined while loading and after an error. */
  visits: ScheduledVisit[] | undefined;
  error: Error | null;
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
  const { api } = useSession();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const isFirstDownload = useSyncState((state) => state.isSyncing && state.lastSyncedAt === null);
  const stored = useStoredVisits(range);
  const delivered = useQuery({
    queryKey: ['deliveredVisits', range.from, range.to, lastSyncedAt],
    queryFn: () => requestDeliveredVisits(api, range),
    enabled: range.from < now.toISOString(),
    placeholderData: (data, query) =>
      query?.queryKey[1] === range.from && query.queryKey[2] === range.to ? data : undefined,
  });

  const visits = useMemo(() => {
    if (!stored.data || (isFirstDownload && stored.data.length === 0)) return undefined;
    const storedIds = new Set(stored.data.map((visit) => visit.id));
    const otherVisits = delivered.data?.items.filter((visit) => !storedIds.has(visit.id)) ?? [];
    return [...stored.data, ...otherVisits].sort(
      (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
    );
  }, [stored.data, delivered.data, isFirstDownload]);

  const truncation = delivered.data?.hasMore ? 'deliveredTruncated' : null;
  return {
    visits,
    error: stored.error,
    retry: () => void stored.refetch(),
    gap: delivered.isError ? 'deliveredMissing' : truncation,
  };
}
