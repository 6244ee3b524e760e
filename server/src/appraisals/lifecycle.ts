import { and, eq } from 'drizzle-orm';

import { runTransaction, type Database, type DatabasePool } from '../database/connection';
import { appraisals, formerAssignees } from '../database/schema';
import type { FullAppraisal } from '../domain/appraisal';
import { cancelPlannedVisits } from '../domain/edits/visitEdits';
import { enterStage, isApproved } from '../domain/status';
import { createNotifications, type NewNotification } from '../notifications/createNotifications';
import { listAppraisalUsers } from '../notifications/stageNotifications';
import { loadFullAppraisals } from './records';
import { createRevisionColumns } from './revision';
import { saveAppraisal } from './saveAppraisal';

function updateLockedAppraisal(
  database: DatabasePool,
  appraisalId: string,
  update: (transaction: Database, appraisal: FullAppraisal) => Promise<unknown>,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const lockedRows = await transaction
      .select({ id: appraisals.id })
      .from(appraisals)
      .where(and(eq(appraisals.id, appraisalId), eq(appraisals.deleted, false)))
      .for('no key update');
    const [appraisal] = await loadFullAppraisals(
      transaction,
      lockedRows.map((row) => row.id),
    );
    if (!appraisal) throw new Error(`Appraisal ${appraisalId} does not exist or was cancelled.`);
    await update(transaction, appraisal);
  });
}

function createStatusError({ code, status }: FullAppraisal, reason: string): Error {
  return new Error(`Appraisal ${code} has status ${status}; ${reason}.`);
}

export function deliverAppraisal(
  database: DatabasePool,
  appraisalId: string,
  now: Date,
): Promise<void> {
  return updateLockedAppraisal(database, appraisalId, (transaction, previous) => {
    if (previous.status !== 'approved') {
      throw createStatusError(previous, 'only an approved appraisal can be delivered');
    }
    const next = enterStage(previous, 'delivered', { actor: null, at: now.toISOString() });
    return saveAppraisal(transaction, { previous, next }, now);
  });
}

/** Cancels the planned visits. `appraiserId` must name an active appraiser. */
export function reassignAppraisal(
  database: DatabasePool,
  { appraisalId, appraiserId }: { appraisalId: string; appraiserId: string },
  now: Date,
): Promise<void> {
  return updateLockedAppraisal(database, appraisalId, async (transaction, previous) => {
    if (isApproved(previous.status)) {
      throw createStatusError(previous, 'its report names the appraiser, who can no longer change');
    }
    if (previous.appraiserId === appraiserId) return;
    const next = { ...cancelPlannedVisits(previous, now.toISOString()), appraiserId };
    await saveAppraisal(transaction, { previous, next }, now);
    const userId = previous.appraiserId;
    await transaction.insert(formerAssignees).values({ appraisalId, userId }).onConflictDoNothing();
    await createNotifications(
      transaction,
      [
        { userId: appraiserId, appraisalId, content: { kind: 'assigned' } },
        { userId, appraisalId, content: { kind: 'status_changed', status: 'reassigned' } },
      ],
      now,
    );
  });
}

/** Removes the appraisal from every user's scope and keeps its data. */
export function cancelAppraisal(
  database: DatabasePool,
  appraisalId: string,
  now: Date,
): Promise<void> {
  return updateLockedAppraisal(database, appraisalId, async (transaction, appraisal) => {
    if (appraisal.status === 'delivered') {
      throw createStatusError(appraisal, 'a delivered appraisal cannot be cancelled');
    }
    await transaction
      .update(appraisals)
      .set({ deleted: true, ...createRevisionColumns(now) })
      .where(eq(appraisals.id, appraisalId));
    const recipients = await listAppraisalUsers(transaction, appraisal);
    const items = recipients.map((user): NewNotification => ({
      userId: user.id,
      appraisalId,
      content: { kind: 'status_changed', status: 'cancelled' },
    }));
    await createNotifications(transaction, items, now);
  });
}
