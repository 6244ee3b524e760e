import type { Change } from '@domain/change';

import { readWorkspace } from '../database/appraisals';
import type { Transaction } from '../database/localDatabase';
import { insertQueuedChange, listChangesById, moveChangeToQueueEnd } from '../database/queue';
import type { UserContext } from '../session/userContext';
import { buildChange } from './saveEdits';

// The server orders photos by arrival, and makes the first one the main photo.

function isNewPhoto(change: Change): boolean {
  return change.entity === 'photo' && change.op === 'upsert';
}

/** When `failedChange` adds the main photo, queues that choice, ahead of a queued submit. */
async function queueMainPhotoChoice(
  transaction: Transaction,
  context: UserContext,
  failedChange: Change,
): Promise<void> {
  const { appraisalId, entityId } = failedChange;
  const workspace = await readWorkspace(transaction, context.user, appraisalId);
  if (workspace?.appraisal.mainPhotoId !== entityId) return;
  const { appraisal, queuedChanges, pendingTransition } = workspace;
  const isChoiceQueued = queuedChanges.some(
    ({ change }) => change.entity === 'mainPhoto' && change.entityId === entityId,
  );
  if (isChoiceQueued || appraisal.photos.length === 1) return;
  const change = buildChange(context, appraisal, {
    entity: 'mainPhoto',
    op: 'upsert',
    entityId,
    payload: {},
  });
  await insertQueuedChange(transaction, {
    change,
    context: appraisal,
    state: 'pending',
    lastError: null,
  });
  if (pendingTransition) await moveChangeToQueueEnd(transaction, pendingTransition.change);
}

/**
 * Returns the ids of the new photos in `changes` that follow one of the same appraisal whose upload
 * will be retried automatically. A failed photo holds back no other, and stays the main photo if it is.
 */
export async function holdLaterPhotos(
  context: UserContext,
  changes: Change[],
  isReady: (change: Change) => boolean,
): Promise<Set<string>> {
  const heldIds = new Set<string>();
  const photoChanges = changes.filter(isNewPhoto);
  if (photoChanges.every(isReady)) return heldIds;
  await context.database.transaction(async (transaction) => {
    const waitingAppraisalIds = new Set<string>();
    const changeIds = photoChanges.map((change) => change.id);
    for (const { change, state } of await listChangesById(transaction, changeIds)) {
      if (waitingAppraisalIds.has(change.appraisalId)) heldIds.add(change.id);
      if (state === 'failed') await queueMainPhotoChoice(transaction, context, change);
      else if (!isReady(change)) waitingAppraisalIds.add(change.appraisalId);
    }
  });
  return heldIds;
}
