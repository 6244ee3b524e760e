import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { prefetchThumbnails } from '@/lib/list/prefetchThumbnails';

import { useSyncState } from './useSyncState';

/** Runs after each sync, so that cards never scrolled to have their photo offline. */
export function useThumbnailPrefetch(): void {
  const session = useSession();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  useQuery({
    queryKey: ['thumbnailPrefetch', lastSyncedAt],
    queryFn: ({ signal }) => prefetchThumbnails(session, signal).then(() => null),
    enabled: lastSyncedAt !== null,
    gcTime: 0,
  });
}
