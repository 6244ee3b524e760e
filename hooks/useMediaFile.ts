import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { getMediaFile, type MediaReference } from '@/lib/files/download';
import type { FileVariant } from '@/lib/files/localFiles';

import { useSyncState } from './useSyncState';

export type MediaFile =
  | { status: 'ready'; uri: string; relativePath: string }
  /** `progress`, from 0 to 1, is null until the first part of an original has arrived. */
  | { status: 'loading'; progress: number | null }
  | { status: 'error'; error: unknown; retry: () => void };

/** The file from this phone, or else from the server. A failed download restarts after the next sync. */
export function useMediaFile(reference: MediaReference, variant: FileVariant): MediaFile {
  const session = useSession();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const [progress, setProgress] = useState<number | null>(null);
  const onProgress = variant === 'original' ? setProgress : undefined;
  const {
    data: relativePath,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['mediaFile', reference.entityId, variant],
    queryFn: ({ signal }) => getMediaFile(session, reference, variant, { signal, onProgress }),
    // An original is looked up on each use, because it may have been evicted since the last.
    gcTime: variant === 'original' ? 0 : undefined,
  });

  const retryIfFailed = useEffectEvent(() => {
    if (error) void refetch();
  });
  useEffect(() => retryIfFailed(), [lastSyncedAt]);

  if (error && !isFetching) return { status: 'error', error, retry: () => void refetch() };
  if (relativePath === undefined) return { status: 'loading', progress };
  return { status: 'ready', relativePath, uri: session.services.fileStore.getUri(relativePath) };
}
