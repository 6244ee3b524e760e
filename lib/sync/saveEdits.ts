import { customRandom, urlAlphabet } from 'nanoid';

import type { FullAppraisal } from '@domain/appraisal';
import { requiresFile, type Change, type ChangeOf, type Edit } from '@domain/change';
import { applyChange } from '@domain/edits/applyChange';

import { readServerRecord, readWorkspace, type AppraisalWorkspace } from '../database/appraisals';
import { refreshListRows } from '../database/appraisalWrites';
import type { Transaction } from '../database/localDatabase';
import { deleteQueuedChange, insertQueuedChange, updateQueuedChange } from '../database/queue';
import {
  deleteEntityFileRows,
  deleteFiles,
  insertLocalFile,
  type LocalFile,
} from '../files/localFiles';
import type { UserContext } from '../session/userContext';
import { EditRejectedError } from './errorCode';

const CHANGE_ID_LENGTH = 21;
// Keeps a coalesced form change far below the server's request body limit.
const MAX_COALESCED_LENGTH = 200_000;

export function buildChange(
  { services, serverClock }: UserContext,
  appraisal: { id: string; version: number },
  edit: Edit,
): Change {
  const createId = customRandom(urlAlphabet, CHANGE_ID_LENGTH, services.crypto.getRandomBytes);
  return {
    ...edit,
    id: createId(),
    appraisalId: appraisal.id,
    baseVersion: appraisal.version,
    editedAt: serverClock.getInstant(),
  };
}

/** Merges into the latest form change if no request has carried it. Returns false otherwise. */
async function coalesceFormChange(
  transaction: Transaction,
  { queuedChanges }: AppraisalWorkspace,
  change: ChangeOf<'form'>,
): Promise<boolean> {
  const latest = queuedChanges
    .filter((item) => item.change.entity === 'form' || item.change.entity === 'statusTransition')
    .pop();
  if (latest?.change.entity !== 'form' || latest.state !== 'pending' || latest.wasSent)
    return false;
  if (latest.change.baseVersion !== change.baseVersion) return false;
  const fields = { ...latest.change.payload.fields, ...change.payload.fields };
  if (JSON.stringify(fields).length > MAX_COALESCED_LENGTH) return false;
  const mergedChange = { ...latest.change, editedAt: change.editedAt, payload: { fields } };
  await updateQueuedChange(transaction, { ...latest, change: mergedChange });
  return true;
}

/** Cancels the queued changes of a deleted photo or document. Returns true if the server may have it. */
async function cancelEntityChanges(
  transaction: Transaction,
  { appraisal, queuedChanges }: AppraisalWorkspace,
  entityId: string,
): Promise<boolean> {
  const entityChanges = queuedChanges.filter((item) => item.change.entityId === entityId);
  for (const { change } of entityChanges) await deleteQueuedChange(transaction, change);
  const record = await readServerRecord(transaction, appraisal.id);
  const storedItems = record?.view === 'full' ? [...record.photos, ...record.documents] : [];
  return (
    storedItems.some((item) => item.id === entityId) ||
    entityChanges.some((item) => item.wasSent && requiresFile(item.change))
  );
}

/** Checks `edit` against the domain rules and queues it. The caller refreshes the list rows. */
export async function enqueueEdit(
  transaction: Transaction,
  context: UserContext,
  appraisalId: string,
  edit: Edit,
): Promise<void> {
  const workspace = await readWorkspace(transaction, context.user, appraisalId);
  if (!workspace) throw new EditRejectedError('appraisal_not_found');
  if (workspace.pendingTransition) throw new EditRejectedError('appraisal_locked');
  const { appraisal, template } = workspace;
  const change = buildChange(context, appraisal, edit);
  const editContext = { actor: context.user, template, now: change.editedAt, storedFile: null };
  const result = applyChange(appraisal, change, editContext);
  if ('rejectionCode' in result) throw new EditRejectedError(result.rejectionCode);

  if (change.entity === 'form' && (await coalesceFormChange(transaction, workspace, change)))
    return;
  if (
    change.op !== 'delete' ||
    (await cancelEntityChanges(transaction, workspace, change.entityId))
  ) {
    await insertQueuedChange(transaction, {
      change,
      context: appraisal,
      state: 'pending',
      lastError: null,
    });
  }
  if (change.op === 'delete') await restoreMainPhoto(transaction, context, result);
}

/** Without a deleted photo's cancelled changes, the queue can yield another main photo than `expected` has. */
async function restoreMainPhoto(
  transaction: Transaction,
  context: UserContext,
  expected: FullAppraisal,
): Promise<void> {
  const { id, mainPhotoId } = expected;
  const workspace = await readWorkspace(transaction, context.user, id);
  if (mainPhotoId === null || workspace?.appraisal.mainPhotoId === mainPhotoId) return;
  await enqueueEdit(transaction, context, id, {
    entity: 'mainPhoto',
    op: 'upsert',
    entityId: mainPhotoId,
    payload: {},
  });
}

export interface SaveOptions {
  /** The files of new photos and documents, already in the file store. */
  files?: LocalFile[];
  /** More writes that must commit with the edits or not at all. */
  writeAlso?: (transaction: Transaction) => Promise<void>;
}

/**
 * Saves `edits` and their queue entries in one transaction. Rejects with EditRejectedError or a
 * storage error, and has then saved nothing.
 */
export async function saveEdits(
  context: UserContext,
  appraisalId: string,
  edits: Edit[],
  { files = [], writeAlso }: SaveOptions = {},
): Promise<void> {
  const obsoletePaths = await context.database.transaction(async (transaction) => {
    const paths: string[] = [];
    for (const edit of edits) {
      await enqueueEdit(transaction, context, appraisalId, edit);
      if (edit.op === 'delete')
        paths.push(...(await deleteEntityFileRows(transaction, edit.entityId)));
    }
    const lastUsedAt = context.serverClock.getInstant();
    for (const file of files)
      await insertLocalFile(transaction, { ...file, appraisalId, lastUsedAt });
    await writeAlso?.(transaction);
    await refreshListRows(transaction, context.user, appraisalId);
    return paths;
  });
  context.onChangesQueued();
  await deleteFiles(context.services.fileStore, obsoletePaths);
}
