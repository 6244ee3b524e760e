import { runTransaction } from '../database/connection';
import { isDatabaseUnavailable } from '../database/errors';
import type { Dependencies } from '../dependencies';
import type { FullAppraisal } from '../domain/appraisal';
import { dependsOnChange, type Change, type ChangeResult } from '../domain/change';
import type { Actor } from '../domain/user';
import { processChange } from './processChange';
import type { PushRequest, PushResponse } from './schemas';

/**
 * Settles each change in order, in its own transaction. A change that fails unexpectedly gets no
 * result, so the phone keeps it, and only the changes that depend on it are blocked.
 */
export async function pushChanges(
  {
    database,
    logger,
    getCurrentTime,
  }: Pick<Dependencies, 'database' | 'logger' | 'getCurrentTime'>,
  user: Actor,
  { deviceId, changes }: PushRequest,
): Promise<PushResponse> {
  const results: ChangeResult[] = [];
  const appraisalsById = new Map<string, FullAppraisal>();
  const unsettledChanges: Change[] = [];
  const appraisalIdsWithRejection = new Set<string | undefined>();

  const isBlocked = (change: Change): boolean =>
    unsettledChanges.some((earlier) => dependsOnChange(change, earlier)) ||
    (change.entity === 'statusTransition' && appraisalIdsWithRejection.has(change.appraisalId));

  async function settleChange(change: Change): Promise<ChangeResult | null> {
    if (isBlocked(change))
      return { id: change.id, status: 'blocked', code: 'earlier_change_failed' };
    try {
      const { result, appraisal } = await runTransaction(database, (transaction) =>
        processChange(transaction, change, { user, deviceId, now: getCurrentTime() }),
      );
      if (appraisal) appraisalsById.set(appraisal.id, appraisal);
      return result;
    } catch (error) {
      if (isDatabaseUnavailable(error)) throw error;
      logger.error({ error, changeId: change.id, entity: change.entity }, 'change failed');
      return null;
    }
  }

  for (const item of changes) {
    const isValid = 'entity' in item;
    const result: ChangeResult | null = isValid
      ? await settleChange(item)
      : { id: item.id, status: 'rejected', code: 'invalid_change' };
    if (result) results.push(result);
    if (result?.status === 'rejected') appraisalIdsWithRejection.add(item.appraisalId);
    if (isValid && (!result || result.status === 'blocked')) unsettledChanges.push(item);
  }
  return { results, appraisals: [...appraisalsById.values()] };
}
