import { JSON_LIST, type Reader, type Transaction } from '../database/localDatabase';
import type { FileStore } from '../services';

export type FileVariant = 'original' | 'thumbnail';

export interface LocalFile {
  /** The photo or document id. */
  entityId: string;
  variant: FileVariant;
  relativePath: string;
  sizeBytes: number;
}

export interface LocalFileRow extends LocalFile {
  uploadedBytes: number;
  lastUsedAt: string;
}

/** Each user has a directory of their own. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function findLocalFile(
  reader: Reader,
  entityId: string,
  variant: FileVariant,
): Promise<LocalFileRow | undefined> {
  return reader.getFirst(
    `select entity_id as entityId, variant, relative_path as relativePath, size_bytes as sizeBytes,
       uploaded_bytes as uploadedBytes, last_used_at as lastUsedAt
     from local_files where entity_id = ? and variant = ?`,
    [entityId, variant],
  );
}

export async function insertLocalFile(
  transaction: Transaction,
  file: LocalFile & { appraisalId: string; lastUsedAt: string },
): Promise<void> {
  await transaction.run(
    `insert or replace into local_files
       (entity_id, variant, appraisal_id, relative_path, size_bytes, last_used_at)
     values (?, ?, ?, ?, ?, ?)`,
    [
      file.entityId,
      file.variant,
      file.appraisalId,
      file.relativePath,
      file.sizeBytes,
      file.lastUsedAt,
    ],
  );
  transaction.markChanged('files');
}

export function setUploadedBytes(
  transaction: Transaction,
  entityId: string,
  uploadedBytes: number,
): Promise<void> {
  return transaction.run(
    `update local_files set uploaded_bytes = ? where entity_id = ? and variant = 'original'`,
    [uploadedBytes, entityId],
  );
}

async function deleteRows(
  transaction: Transaction,
  condition: string,
  parameters: string[],
): Promise<string[]> {
  const rows = await transaction.getAll<{ relative_path: string }>(
    `delete from local_files where ${condition} returning relative_path`,
    parameters,
  );
  transaction.markChanged('files');
  return rows.map((row) => row.relative_path);
}

/** Returns the paths to pass to deleteFiles once the transaction has committed. */
export function deleteEntityFileRows(
  transaction: Transaction,
  entityId: string,
): Promise<string[]> {
  return deleteRows(transaction, 'entity_id = ?', [entityId]);
}

const IS_SENT = 'entity_id not in (select entity_id from pending_changes)';

/** Deletes the rows of all files that no queued change needs, and returns their paths. */
export function deleteSentFileRows(transaction: Transaction): Promise<string[]> {
  return deleteRows(transaction, IS_SENT, []);
}

/** As deleteSentFileRows, for the files of `appraisalIds` only. */
export function deleteAppraisalFileRows(
  transaction: Transaction,
  appraisalIds: string[],
): Promise<string[]> {
  return deleteRows(transaction, `appraisal_id in ${JSON_LIST} and ${IS_SENT}`, [
    JSON.stringify(appraisalIds),
  ]);
}

export async function deleteFiles(fileStore: FileStore, relativePaths: string[]): Promise<void> {
  for (const relativePath of relativePaths) await fileStore.deleteFile(relativePath);
}
