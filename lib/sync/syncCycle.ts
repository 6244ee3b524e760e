import { writeSetting } from '../database/settings';
import { syncNotifications } from '../notifications/syncNotifications';
import type { UserContext } from '../session/userContext';
import { pullBankFigures } from '../tracking/bankFigures';
import { pullRecords } from './pullRecords';
import { compareManifest, pullWorkingSet } from './pullWorkingSet';
import { pushQueue, type PushCallbacks } from './push';
import type { SyncState } from './syncState';

export interface CycleCallbacks extends Omit<PushCallbacks, 'onUploadProgress'> {
  updateState: (values: Partial<SyncState>) => void;
}

async function listAppraisalIdsWithPendingChanges({ database }: UserContext): Promise<string[]> {
  const rows = await database.getAll<{ appraisal_id: string }>(
    `select distinct appraisal_id from pending_changes where state = 'pending'`,
  );
  return rows.map((row) => row.appraisal_id);
}

/** Pushes, then pulls. When the first request fails, no change's attempt count changes. */
export async function runSyncCycle(context: UserContext, callbacks: CycleCallbacks): Promise<void> {
  const { updateState } = callbacks;
  let comparison = await compareManifest(context);
  updateState({ isOnline: true });
  // Before the working set, so that the bank's Home does not wait for a long first download.
  if (context.user.role === 'bank') await pullBankFigures(context);

  const editedIds = await listAppraisalIdsWithPendingChanges(context);
  if (editedIds.length > 0) {
    // The push raises each version, which would hide that the server was restored from a backup.
    if (comparison.staleMonths.length > 0) await pullRecords(context, editedIds);
    await pushQueue(context, {
      ...callbacks,
      onUploadProgress: (upload) => updateState({ upload }),
    });
    comparison = await compareManifest(context);
  }
  await pullWorkingSet(context, comparison, (download) => updateState({ download }));

  const lastSyncedAt = context.serverClock.getInstant();
  await context.database.transaction((transaction) =>
    writeSetting(transaction, 'lastSyncedAt', lastSyncedAt),
  );
  updateState({ lastSyncedAt });
  // Last, so that the appraisal which a notification announces is already on the phone.
  await syncNotifications(context);
}
