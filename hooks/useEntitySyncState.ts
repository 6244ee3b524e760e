import type { AppraisalWorkspace } from '@/lib/database/appraisals';

import { useRetryChanges } from './useRetryChanges';
import { useSyncState } from './useSyncState';

interface EntitySyncState {
  syncState: 'pending' | 'uploading' | 'synced' | 'failed';
  /** From 0 to 1 while uploading. */
  progress: number | undefined;
  /** A key of the `errors` translations while failed. */
  errorCode: string | null;
  retry: () => void;
}

/** The sync badge of one photo or document. */
export function useEntitySyncState(
  { queuedChanges }: AppraisalWorkspace,
  entityId: string,
): EntitySyncState {
  const retryChanges = useRetryChanges();
  const progress = useSyncState(({ upload }) =>
    upload?.entityId === entityId ? upload.sentBytes / upload.totalBytes : undefined,
  );
  const items = queuedChanges.filter(
    (item) => item.change.entityId === entityId && item.state !== 'rejected',
  );
  const failedItem = items.find((item) => item.state === 'failed');
  const unsentState = progress === undefined ? 'pending' : 'uploading';
  const queueState = items.length > 0 ? unsentState : 'synced';
  return {
    syncState: failedItem ? 'failed' : queueState,
    progress,
    errorCode: failedItem?.lastError ?? null,
    retry: () => void retryChanges(items.map((item) => item.change.id)),
  };
}
