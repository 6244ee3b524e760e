import type { UserContext } from '../session/userContext';
import { deleteFiles, findLocalFile, type FileVariant, type LocalFileRow } from './localFiles';

const MAX_CACHE_BYTES = 500 * 1024 * 1024;

// Recording every use would cost a synchronous disk write per list row.
const LAST_USE_RESOLUTION_MS = 60 * 60 * 1000;

/** Returns the phone's copy, unless it is missing or partly downloaded. */
export async function findCompleteFile(
  { database, services }: UserContext,
  entityId: string,
  variant: FileVariant,
): Promise<LocalFileRow | undefined> {
  const file = await findLocalFile(database, entityId, variant);
  const sizeBytes = file && (await services.fileStore.getSizeBytes(file.relativePath));
  return sizeBytes === file?.sizeBytes ? file : undefined;
}

export async function recordFileUse(
  { database, serverClock }: UserContext,
  file: LocalFileRow,
): Promise<void> {
  const now = serverClock.getInstant();
  if (Math.abs(Date.parse(now) - Date.parse(file.lastUsedAt)) < LAST_USE_RESOLUTION_MS) return;
  await database.transaction((transaction) =>
    transaction.run('update local_files set last_used_at = ? where entity_id = ? and variant = ?', [
      now,
      file.entityId,
      file.variant,
    ]),
  );
}

/**
 * Deletes the least recently used files until the rest fit `maxBytes`. The file of a pending, failed
 * or rejected change is neither counted nor deleted.
 */
export async function evictCachedFiles(
  { database, services }: UserContext,
  maxBytes = MAX_CACHE_BYTES,
): Promise<void> {
  const usage = await database.getFirst<{ totalBytes: number }>(
    'select total(size_bytes) as totalBytes from local_files',
  );
  if ((usage?.totalBytes ?? 0) <= maxBytes) return;
  const rows = await database.transaction((transaction) => {
    transaction.markChanged('files');
    return transaction.getAll<{ relative_path: string }>(
      `delete from local_files where rowid in (
         select file_id from (
           select rowid as file_id,
             sum(size_bytes) over (order by last_used_at desc, rowid desc) as cumulative_bytes
           from local_files where entity_id not in (select entity_id from pending_changes))
         where cumulative_bytes > ?)
       returning relative_path`,
      [maxBytes],
    );
  });
  await deleteFiles(
    services.fileStore,
    rows.map((row) => row.relative_path),
  );
}
