import { requiresFile, type Change, type Edit } from '@domain/change';

import { refreshListRows } from '../database/appraisalWrites';
import {
  deleteQueuedChange,
  listAppraisalQueue,
  listChangesById,
  updateQueuedChange,
} from '../database/queue';
import { deleteEntityFileRows, deleteFiles, setUploadedBytes } from '../files/localFiles';
import type { UserContext } from '../session/userContext';
import { enqueueEdit } from './saveEdits';

/** Makes failed changes pending again, with a fresh attempt count. */
export async function resetFailedChanges(
  { database }: UserContext,
  changeIds: string[],
): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const item of await listChangesById(transaction, changeIds)) {
      if (item.state !== 'failed') continue;
      await updateQueuedChange(transaction, {
        ...item,
        state: 'pending',
        attempts: 0,
        lastError: null,
      });
    }
  });
}

/** Discarding a new photo or document also removes its later changes and its file. */
export async function discardChanges(context: UserContext, changeIds: string[]): Promise<void> {
  const obsoletePaths = await context.database.transaction(async (transaction) => {
    const paths: string[] = [];
    for (const { change } of await listChangesById(transaction, changeIds)) {
      await deleteQueuedChange(transaction, change);
      if (requiresFile(change)) {
        for (const item of await listAppraisalQueue(transaction, change.appraisalId)) {
          if (item.change.entityId === change.entityId)
            await deleteQueuedChange(transaction, item.change);
        }
        paths.push(...(await deleteEntityFileRows(transaction, change.entityId)));
      }
      await refreshListRows(transaction, context.user, change.appraisalId);
    }
    return paths;
  });
  context.onChangesQueued();
  await deleteFiles(context.services.fileStore, obsoletePaths);
}

/** Returns false when a request has carried the transition, so the server may have applied it. */
export function withdrawTransition(
  { database, user }: UserContext,
  changeId: string,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const [item] = await listChangesById(transaction, [changeId]);
    if (!item || item.wasSent) return false;
    await deleteQueuedChange(transaction, item.change);
    await refreshListRows(transaction, user, item.change.appraisalId);
    return true;
  });
}

/** A transition or a document review belongs to its review round, and has to be decided again. */
export function isReapplicable(change: Change): boolean {
  return change.entity !== 'statusTransition' && change.entity !== 'documentReview';
}

function copyEdit(change: Change, editedAt: string): Edit {
  if (change.entity !== 'form') return change;
  const entries = Object.entries(change.payload.fields).map(([fieldKey, { value }]) => [
    fieldKey,
    { value, editedAt },
  ]);
  return { ...change, payload: { fields: Object.fromEntries(entries) } };
}

/** Queues rejected edits again as new ones, all or none. Rejects with EditRejectedError. */
export async function reapplyChanges(context: UserContext, changeIds: string[]): Promise<void> {
  await context.database.transaction(async (transaction) => {
    for (const { change, state } of await listChangesById(transaction, changeIds)) {
      if (state !== 'rejected' || !isReapplicable(change)) continue;
      await deleteQueuedChange(transaction, change);
      const edit = copyEdit(change, context.serverClock.getInstant());
      await enqueueEdit(transaction, context, change.appraisalId, edit);
      if (requiresFile(change)) await setUploadedBytes(transaction, change.entityId, 0);
      await refreshListRows(transaction, context.user, change.appraisalId);
    }
  });
  context.onChangesQueued();
}
