import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { findCompleteFile } from '@/lib/files/cache';
import { getMediaFile } from '@/lib/files/download';
import type { FullAppraisal } from '@domain/appraisal';

interface OfflineDownload {
  status: 'checking' | 'available' | 'missing' | 'downloading';
  fileCount: number;
  /** Counts the fraction of the file in progress. */
  doneCount: number;
  error: unknown;
  startDownload: () => void;
}

/** Downloads the originals of an appraisal's documents and photos. It continues after unmounting. */
export function useOfflineDownload({
  id: appraisalId,
  documents,
  photos,
}: FullAppraisal): OfflineDownload {
  const session = useSession();
  const [doneCount, setDoneCount] = useState(0);
  const items = [...documents, ...photos];
  const availability = useQuery({
    queryKey: ['offlineAvailability', items.map((item) => item.id)],
    async queryFn() {
      const files = await Promise.all(
        items.map((item) => findCompleteFile(session, item.id, 'original')),
      );
      return files.every((file) => file !== undefined);
    },
    gcTime: 0,
  });
  const download = useMutation({
    async mutationFn() {
      for (const [index, { id, remoteKey }] of items.entries()) {
        setDoneCount(index);
        await getMediaFile(session, { appraisalId, entityId: id, remoteKey }, 'original', {
          onProgress: (progress) => setDoneCount(index + progress),
        });
      }
      await availability.refetch();
    },
  });
  const storedStatus = availability.data ? 'available' : 'missing';
  const idleStatus = availability.isPending ? 'checking' : storedStatus;
  return {
    status: download.isPending ? 'downloading' : idleStatus,
    fileCount: items.length,
    doneCount,
    error: download.error,
    startDownload: () => download.mutate(),
  };
}
