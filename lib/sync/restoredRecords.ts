import type { FullAppraisal } from '@domain/appraisal';
import { requiresFile, type Edit } from '@domain/change';
import { isSameValue } from '@domain/formMerge';
import { getCapturedLocation } from '@domain/location';

import type { Transaction } from '../database/localDatabase';
import { insertQueuedChange } from '../database/queue';
import { findLocalFile } from '../files/localFiles';
import type { UserContext } from '../session/userContext';
import { buildChange } from './saveEdits';

function listFormEdits(local: FullAppraisal, restored: FullAppraisal): Edit[] {
  const entries = Object.keys({ ...restored.formData, ...local.formData })
    .filter((key) => !isSameValue(local.formData[key], restored.formData[key]))
    .map((key) => [key, { value: local.formData[key] ?? null, editedAt: local.updatedAt }]);
  if (entries.length === 0) return [];
  const payload = { fields: Object.fromEntries(entries) };
  return [{ entity: 'form', op: 'upsert', entityId: local.id, payload }];
}

/** The edits that would bring `restored` back to `local`. */
function listLostEdits(local: FullAppraisal, restored: FullAppraisal): Edit[] {
  const edits = listFormEdits(local, restored);
  const location = getCapturedLocation(local);
  if (location && local.locationCapturedAt !== restored.locationCapturedAt) {
    edits.push({ entity: 'location', op: 'upsert', entityId: local.id, payload: location });
  }
  for (const visit of local.visits) {
    if (restored.visits.some((item) => isSameValue({ ...item }, { ...visit }))) continue;
    const { id, appraiserId, ...payload } = visit;
    edits.push({ entity: 'visit', op: 'upsert', entityId: id, payload });
  }
  const restoredIds = new Set([...restored.photos, ...restored.documents].map((item) => item.id));
  for (const { id, order, remoteKey, ...payload } of local.photos) {
    if (!restoredIds.has(id)) edits.push({ entity: 'photo', op: 'upsert', entityId: id, payload });
  }
  for (const { id, docType, fileName, mimeType, sizeBytes, sha256 } of local.documents) {
    const payload = { docType, fileName, mimeType, sizeBytes, sha256 };
    if (!restoredIds.has(id))
      edits.push({ entity: 'document', op: 'upsert', entityId: id, payload });
  }
  return edits;
}

/** Keeps what a server restored from a backup has lost as rejected edits, which the user can reapply. */
export async function keepLostEdits(
  transaction: Transaction,
  context: UserContext,
  local: FullAppraisal,
  restored: FullAppraisal,
): Promise<void> {
  if (context.user.role !== 'appraiser') return;
  for (const edit of listLostEdits(local, restored)) {
    if (requiresFile(edit) && !(await findLocalFile(transaction, edit.entityId, 'original')))
      continue;
    await insertQueuedChange(transaction, {
      change: buildChange(context, restored, edit),
      context: local,
      state: 'rejected',
      lastError: 'server_restored',
    });
  }
}
