import { dependsOnChange, requiresFile, type Change } from '@domain/change';
import { MAX_BATCH_CHANGE_COUNT } from '@domain/limits';

import { hasErrorCode, isUnreachable } from '../api/apiError';
import { pushResponseSchema } from '../api/syncSchemas';
import type { RequestBody } from '../api/types';
import {
  listChangesById,
  listQueue,
  updateQueuedChange,
  type QueuedChange,
} from '../database/queue';
import { uploadFile } from '../files/upload';
import type { UserContext } from '../session/userContext';
import { holdLaterPhotos } from './photoSequence';
import { recordFailure, recordResponse } from './pushResults';
import type { UploadProgress } from './syncState';

// In characters. One request must finish within the 15 s timeout on a 256 kbit/s link.
const MAX_BATCH_LENGTH = 200_000;

export interface PushCallbacks {
  /** True while the change is waiting for its next attempt. */
  isDeferred: (changeId: string) => boolean;
  onAttemptFailed: (item: QueuedChange) => void;
  onUploadProgress: (progress: UploadProgress | null) => void;
}

/** An expired session pauses the queue and costs no attempt. */
async function handleFailure(
  context: UserContext,
  callbacks: PushCallbacks,
  failure: { changeIds: string[]; error: unknown; hasProgressed?: boolean },
): Promise<void> {
  const { changeIds, error, hasProgressed } = failure;
  if (hasErrorCode(error, 'invalid_token')) throw error;
  const failedItems = await recordFailure(context, changeIds, error, hasProgressed);
  failedItems.forEach(callbacks.onAttemptFailed);
}

/** Returns the ids of the changes whose file is not on the server. */
async function uploadFiles(
  context: UserContext,
  changes: Change[],
  callbacks: PushCallbacks,
): Promise<Set<string>> {
  const missingFileIds = new Set(changes.map((change) => change.id));
  for (const change of changes) {
    let startedPartCount = 0;
    try {
      await uploadFile(context, change, (sentBytes, totalBytes) => {
        startedPartCount += 1;
        callbacks.onUploadProgress({ entityId: change.entityId, sentBytes, totalBytes });
      });
      missingFileIds.delete(change.id);
    } catch (error) {
      // Appraisals out of scope refuse files; sending the record gets the reason as a rejection.
      if (hasErrorCode(error, 'not_found')) {
        missingFileIds.delete(change.id);
        continue;
      }
      const hasProgressed = startedPartCount > 1;
      await handleFailure(context, callbacks, { changeIds: [change.id], error, hasProgressed });
      // The other files would each wait for the same timeout.
      if (isUnreachable(error)) break;
    } finally {
      callbacks.onUploadProgress(null);
    }
  }
  return missingFileIds;
}

/** Returns the changes of `batch` that are still queued and unsettled. */
async function sendBatch(
  context: UserContext,
  batch: Change[],
  callbacks: PushCallbacks,
): Promise<Change[]> {
  const { api, database, deviceId } = context;
  // Read again while marking: since the cycle began, autosave may have extended or cancelled them.
  const changes = await database.transaction(async (transaction) => {
    const items = await listChangesById(
      transaction,
      batch.map((change) => change.id),
    );
    const pendingItems = items.filter((item) => item.state === 'pending');
    for (const item of pendingItems)
      await updateQueuedChange(transaction, { ...item, wasSent: true });
    return pendingItems.map((item) => item.change);
  });
  if (changes.length === 0) return [];
  const changeIds = changes.map((change) => change.id);
  try {
    const body = { deviceId, changes } satisfies RequestBody<'/sync'>;
    const response = await api.post('/sync', body, pushResponseSchema);
    (await recordResponse(context, changeIds, response)).forEach(callbacks.onAttemptFailed);
  } catch (error) {
    await handleFailure(context, callbacks, { changeIds, error });
    if (isUnreachable(error)) throw error;
  }
  const remainingItems = await listChangesById(database, changeIds);
  return remainingItems.filter((item) => item.state !== 'rejected').map((item) => item.change);
}

/** Uploads files, then sends records in queue order. A change that cannot go holds only its dependents. */
export async function pushQueue(context: UserContext, callbacks: PushCallbacks): Promise<void> {
  const queue = (await listQueue(context.database)).filter((item) => item.state !== 'rejected');
  const dueChanges = queue
    .filter((item) => item.state === 'pending' && !callbacks.isDeferred(item.change.id))
    .map((item) => item.change);
  const missingFileIds = await uploadFiles(context, dueChanges.filter(requiresFile), callbacks);

  const dueIds = new Set(dueChanges.map((change) => change.id));
  const isReady = ({ id }: Change): boolean => dueIds.has(id) && !missingFileIds.has(id);
  const heldPhotoIds = await holdLaterPhotos(
    context,
    queue.map((item) => item.change),
    isReady,
  );

  const heldChanges: Change[] = [];
  let batch: Change[] = [];
  let batchLength = 0;
  for (const { change } of queue) {
    const changeLength = JSON.stringify(change).length;
    if (batch.length === MAX_BATCH_CHANGE_COUNT || batchLength + changeLength > MAX_BATCH_LENGTH) {
      heldChanges.push(...(await sendBatch(context, batch, callbacks)));
      batch = [];
      batchLength = 0;
    }
    const isSendable =
      isReady(change) &&
      !heldPhotoIds.has(change.id) &&
      !heldChanges.some((earlier) => dependsOnChange(change, earlier));
    if (isSendable) {
      batch.push(change);
      batchLength += changeLength;
    } else {
      heldChanges.push(change);
    }
  }
  await sendBatch(context, batch, callbacks);
}
