import type { AppraisalRecord } from '@domain/appraisal';

import { hasErrorCode } from '../api/apiError';
import { appraisalRecordSchema } from '../api/appraisalSchemas';
import { pulledRecordsSchema } from '../api/syncSchemas';
import type { RequestBody } from '../api/types';
import { readServerRecord } from '../database/appraisals';
import {
  removeAppraisal,
  replaceServerRecord,
  storeRecordIfNewer,
  storeSummaries,
} from '../database/appraisalWrites';
import { JSON_LIST, type Transaction } from '../database/localDatabase';
import { deleteAppraisalFileRows, deleteFiles } from '../files/localFiles';
import type { UserContext } from '../session/userContext';
import { pullMissingTemplates } from './pullTemplates';
import { keepLostEdits } from './restoredRecords';

// Small enough for one response within the timeout on a slow link, and for a short write lock.
const PULL_BATCH_SIZE = 50;

type Revision = Pick<AppraisalRecord, 'id' | 'version' | 'revisionId'>;

/** `knownRevision` was stored before the request, so a different record that is no newer is a restore. */
async function storePulledRecord(
  transaction: Transaction,
  context: UserContext,
  record: AppraisalRecord,
  knownRevision: Revision | undefined,
): Promise<void> {
  const local = await readServerRecord(transaction, record.id);
  const isRestored =
    knownRevision !== undefined &&
    record.version <= knownRevision.version &&
    record.revisionId !== knownRevision.revisionId;
  if (isRestored && local?.view === 'full' && record.view === 'full') {
    await keepLostEdits(transaction, context, local, record);
  }
  const newestRecord = local && !isRestored && local.version > record.version ? local : record;
  await replaceServerRecord(transaction, context.user, newestRecord);
}

/** Deletes the phone's copy of each of `ids` and its files, except those of queued changes. */
export async function removeAppraisals(
  { database, services }: UserContext,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const obsoletePaths = await database.transaction(async (transaction) => {
    for (const id of ids) await removeAppraisal(transaction, id);
    return deleteAppraisalFileRows(transaction, ids);
  });
  await deleteFiles(services.fileStore, obsoletePaths);
}

async function pullBatch(context: UserContext, ids: string[]): Promise<void> {
  const { api, database } = context;
  const wholeRows = await database.getAll<Revision>(
    `select id, version, record_json ->> 'revisionId' as revisionId
     from appraisal_records where id in ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  const knownRevisions = new Map(wholeRows.map((row) => [row.id, row]));
  const body = { ids, wholeIds: [...knownRevisions.keys()] } satisfies RequestBody<'/sync/records'>;
  const { records, summaries } = await api.post('/sync/records', body, pulledRecordsSchema);
  await pullMissingTemplates(context, records);
  const receivedIds = new Set([...records, ...summaries].map((item) => item.id));
  await database.transaction(async (transaction) => {
    for (const record of records) {
      await storePulledRecord(transaction, context, record, knownRevisions.get(record.id));
    }
    await storeSummaries(transaction, summaries);
  });
  await removeAppraisals(
    context,
    ids.filter((id) => !receivedIds.has(id)),
  );
}

/** Replaces the local copy of each of `ids`, and removes those that have left the user's scope. */
export async function pullRecords(
  context: UserContext,
  ids: string[],
  onBatchStored?: () => Promise<void>,
): Promise<void> {
  for (let index = 0; index < ids.length; index += PULL_BATCH_SIZE) {
    await pullBatch(context, ids.slice(index, index + PULL_BATCH_SIZE));
    await onBatchStored?.();
  }
}

/** Fetches one appraisal whole, outside the sync cycle. Returns false when it is out of scope. */
export async function fetchAppraisal(context: UserContext, id: string): Promise<boolean> {
  const { api, database, user } = context;
  try {
    const record = await api.get(`/appraisals/${encodeURIComponent(id)}`, appraisalRecordSchema);
    await pullMissingTemplates(context, [record]);
    await database.transaction((transaction) => storeRecordIfNewer(transaction, user, record));
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'invalid_request')) throw error;
    await removeAppraisals(context, [id]);
    return false;
  }
}
