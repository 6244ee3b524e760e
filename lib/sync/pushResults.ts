import type { FullAppraisal } from '@domain/appraisal';
import type { ChangeResult, RejectionCode } from '@domain/change';

import { isRefusal } from '../api/apiError';
import { readServerRecord } from '../database/appraisals';
import { refreshListRows, storeRecordIfNewer } from '../database/appraisalWrites';
import type { Transaction } from '../database/localDatabase';
import {
  deleteQueuedChange,
  listAppraisalQueue,
  listChangesById,
  updateQueuedChange,
  type QueuedChange,
} from '../database/queue';
import { setUploadedBytes } from '../files/localFiles';
import type { UserContext } from '../session/userContext';
import { getErrorCode } from './errorCode';
import { MAX_ATTEMPT_COUNT } from './retryPolicy';

async function countFailedAttempt(
  transaction: Transaction,
  item: QueuedChange,
  failure: { code: string; isPermanent?: boolean; hasProgressed?: boolean },
): Promise<QueuedChange> {
  const attempts = failure.hasProgressed ? 1 : item.attempts + 1;
  const state = failure.isPermanent || attempts >= MAX_ATTEMPT_COUNT ? 'failed' : 'pending';
  const updatedItem: QueuedChange = { ...item, attempts, state, lastError: failure.code };
  await updateQueuedChange(transaction, updatedItem);
  return updatedItem;
}

/**
 * Counts one failed attempt for each change, and returns the updated changes. An upload that stored
 * a part before failing starts its count again, so a slow link cannot exhaust a large file's attempts.
 */
export function recordFailure(
  { database }: UserContext,
  changeIds: string[],
  error: unknown,
  hasProgressed = false,
): Promise<QueuedChange[]> {
  const failure = { code: getErrorCode(error), isPermanent: isRefusal(error), hasProgressed };
  return database.transaction(async (transaction) => {
    const updatedItems: QueuedChange[] = [];
    for (const item of await listChangesById(transaction, changeIds)) {
      updatedItems.push(await countFailedAttempt(transaction, item, failure));
    }
    return updatedItems;
  });
}

/** A transition was decided with the rejected edit in place, so it must not go through without it. */
async function recordRejection(
  transaction: Transaction,
  item: QueuedChange,
  code: RejectionCode,
): Promise<void> {
  await updateQueuedChange(transaction, { ...item, state: 'rejected', lastError: code });
  for (const later of await listAppraisalQueue(transaction, item.change.appraisalId)) {
    if (later.change.entity !== 'statusTransition' || later.state === 'rejected') continue;
    await updateQueuedChange(transaction, {
      ...later,
      state: 'rejected',
      lastError: 'earlier_change_rejected',
    });
  }
}

/** Returns the change when this counted as a failed attempt. */
async function recordResult(
  transaction: Transaction,
  item: QueuedChange,
  result: ChangeResult | undefined,
): Promise<QueuedChange | null> {
  if (!result) return countFailedAttempt(transaction, item, { code: 'internal_error' });
  if (result.status === 'rejected') {
    await recordRejection(transaction, item, result.code);
  } else if (result.status !== 'blocked') {
    await deleteQueuedChange(transaction, item.change);
  } else if (result.code === 'file_not_uploaded') {
    await setUploadedBytes(transaction, item.change.entityId, 0);
    return countFailedAttempt(transaction, item, { code: result.code });
  }
  return null;
}

/**
 * Removes the changes that the response settles and stores its records in one transaction, so an
 * edit is always in the queue or in the server's copy. Returns the changes that failed an attempt.
 */
export function recordResponse(
  { database, user }: UserContext,
  changeIds: string[],
  response: { results: ChangeResult[]; appraisals: FullAppraisal[] },
): Promise<QueuedChange[]> {
  return database.transaction(async (transaction) => {
    const failedItems: QueuedChange[] = [];
    const items = await listChangesById(transaction, changeIds);
    for (const item of items) {
      const result = response.results.find(({ id }) => id === item.change.id);
      const failedItem = await recordResult(transaction, item, result);
      if (failedItem) failedItems.push(failedItem);
    }
    for (const record of response.appraisals) {
      // Without a stored copy the template may be missing too; the pull brings both.
      if (await readServerRecord(transaction, record.id))
        await storeRecordIfNewer(transaction, user, record);
    }
    for (const appraisalId of new Set(items.map((item) => item.change.appraisalId))) {
      await refreshListRows(transaction, user, appraisalId);
    }
    return failedItems;
  });
}
