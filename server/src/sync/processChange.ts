import { loadFullAppraisals } from '../appraisals/records';
import { saveAppraisal } from '../appraisals/saveAppraisal';
import type { Database } from '../database/connection';
import type { FullAppraisal } from '../domain/appraisal';
import { requiresFile, type Change, type ChangeResult, type RejectionCode } from '../domain/change';
import { applyChange } from '../domain/edits/applyChange';
import type { Actor } from '../domain/user';
import { createNotifications, type NewNotification } from '../notifications/createNotifications';
import { getTemplate } from '../templates/service';
import {
  deleteStoredFile,
  findChangeResult,
  findStoredFile,
  insertChangeResult,
  insertRejectedChange,
  lockAppraisal,
  type LockedAppraisal,
} from './changeQueries';
import { mergeChange } from './mergeChange';

export interface ChangeContext {
  user: Actor;
  deviceId: string;
  now: Date;
}

export interface ChangeOutcome {
  result: ChangeResult;
  /** The record after the change; absent when it is outside the user's scope. */
  appraisal?: FullAppraisal;
}

async function rejectChange(
  transaction: Database,
  change: Change,
  { code, version }: { code: RejectionCode; version: number },
  { user, now }: ChangeContext,
): Promise<ChangeResult> {
  const result: ChangeResult = { id: change.id, status: 'rejected', code };
  await insertChangeResult(transaction, user.id, result);
  await insertRejectedChange(transaction, { userId: user.id, change, code, now });
  const notification: NewNotification = {
    userId: user.id,
    appraisalId: change.appraisalId,
    content: { kind: 'change_rejected', entity: change.entity, code },
    // A day of offline edits that meet the same lock produces one notification.
    deduplicationKey: `rejected ${change.appraisalId} ${version} ${code}`,
  };
  await createNotifications(transaction, [notification], now);
  return result;
}

/** Returns null when the user never had a claim on the appraisal, which then must not be revealed. */
function getOutOfScopeCode(locked: LockedAppraisal, user: Actor): RejectionCode | null {
  if (user.role === 'appraiser' && !locked.isOrWasAssignee) return null;
  if (locked.deleted) return 'appraisal_cancelled';
  return user.role === 'appraiser' ? 'appraisal_reassigned' : 'stale_transition';
}

async function applyChangeInScope(
  transaction: Database,
  { locked, previous }: { locked: LockedAppraisal; previous: FullAppraisal },
  change: Change,
  context: ChangeContext,
): Promise<ChangeOutcome> {
  const { user, deviceId } = context;
  const now = context.now.toISOString();
  const template = await getTemplate(transaction, previous.templateId);
  const storedFile = requiresFile(change) ? await findStoredFile(transaction, change) : null;
  const merge = mergeChange(
    { ...change, editedAt: change.editedAt > now ? now : change.editedAt },
    { appraisal: previous, stamps: locked.fieldStamps, deviceId, now },
  );
  const edited = applyChange(previous, merge.change, { actor: user, template, now, storedFile });
  if ('rejectionCode' in edited) {
    const rejection = { code: edited.rejectionCode, version: locked.version };
    return {
      result: await rejectChange(transaction, change, rejection, context),
      appraisal: previous,
    };
  }
  if (requiresFile(change) && !storedFile) {
    return {
      result: { id: change.id, status: 'blocked', code: 'file_not_uploaded' },
      appraisal: previous,
    };
  }

  const overwrittenFields = merge.conflicts.map((item) => ({
    ...item,
    at: now,
    byUserName: user.name,
  }));
  const next = {
    ...edited,
    overwrittenFields: [...edited.overwrittenFields, ...overwrittenFields],
  };
  const appraisal = await saveAppraisal(
    transaction,
    { previous, next, fieldStamps: merge.stamps },
    context.now,
  );
  if (change.op === 'delete') await deleteStoredFile(transaction, change);
  const conflictNotifications = merge.conflicts.map((conflict): NewNotification => ({
    userId: user.id,
    appraisalId: appraisal.id,
    content: { kind: 'conflict', ...conflict },
  }));
  await createNotifications(transaction, conflictNotifications, context.now);
  const status = merge.conflicts.length > 0 ? 'conflict' : 'accepted';
  const result: ChangeResult = { id: change.id, status };
  await insertChangeResult(transaction, user.id, result);
  return { result, appraisal };
}

/** Settles one change inside `transaction`. A change that was settled before has no second effect. */
export async function processChange(
  transaction: Database,
  change: Change,
  context: ChangeContext,
): Promise<ChangeOutcome> {
  const notFoundResult: ChangeResult = {
    id: change.id,
    status: 'rejected',
    code: 'appraisal_not_found',
  };
  const locked = await lockAppraisal(transaction, context.user, change.appraisalId);
  if (!locked) return { result: notFoundResult };

  // Later statements than the lock, so that they see what the previous lock holder committed.
  const storedResult = await findChangeResult(transaction, context.user.id, change.id);
  const [previous] = locked.isInScope
    ? await loadFullAppraisals(transaction, [change.appraisalId])
    : [];
  if (storedResult) return { result: storedResult, appraisal: previous };
  if (previous) return applyChangeInScope(transaction, { locked, previous }, change, context);

  const code = getOutOfScopeCode(locked, context.user);
  if (!code) return { result: notFoundResult };
  return {
    result: await rejectChange(transaction, change, { code, version: locked.version }, context),
  };
}
