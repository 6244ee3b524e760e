import { createHash } from 'node:crypto';

import { runTransaction, type Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { findSizeViolation, type FileViolation } from '../domain/files/inspectFile';
import { detectMimeType } from '../domain/files/signature';
import { FILE_SAMPLE_BYTES, isFileComplete } from '../domain/files/truncation';
import { FILE_PART_BYTES } from '../domain/limits';
import { ApiError } from '../http/errors';
import type { MediaStore } from './mediaStore';
import {
  canUploadFile,
  deleteFile,
  insertOrLockFile,
  lockFile,
  updateProgress,
  type MediaFile,
} from './queries';
import type { UploadFields, UploadResult } from './schemas';
import type { UploadContent } from './uploadContent';

type UploadDependencies = Pick<Dependencies, 'database' | 'mediaStore' | 'getCurrentTime'>;

interface Part extends UploadFields {
  byteOffset: number;
  totalBytes: number;
  uploadedBy: string;
  content: UploadContent;
}

interface LockedUpload {
  transaction: Database;
  mediaStore: MediaStore;
  file: MediaFile;
}

function createViolationError(violation: FileViolation): ApiError {
  if (violation.code !== 'file_too_large') return new ApiError(violation.code, {});
  return new ApiError(violation.code, {
    sizeBytes: violation.sizeBytes,
    maxBytes: violation.maxBytes,
  });
}

async function* readChunks(part: Part): AsyncGenerator<{ byteOffset: number; bytes: Buffer }> {
  for (let offset = 0; offset < part.content.sizeBytes; offset += FILE_PART_BYTES) {
    const bytes = await part.content.readBytes(offset, FILE_PART_BYTES);
    yield { byteOffset: part.byteOffset + offset, bytes };
  }
}

async function validatePart(part: Part): Promise<void> {
  const { byteOffset, totalBytes, sha256, content } = part;
  const violation = findSizeViolation(totalBytes) ?? findSizeViolation(content.sizeBytes);
  if (violation) throw createViolationError(violation);
  if (byteOffset + content.sizeBytes > totalBytes) {
    const message = `${content.sizeBytes} bytes at byteOffset ${byteOffset} exceed totalBytes ${totalBytes}`;
    throw new ApiError('invalid_request', { issues: [{ path: 'body.file', message }] });
  }
  if (sha256 === undefined) return;
  const hash = createHash('sha256');
  for await (const { bytes } of readChunks(part)) hash.update(bytes);
  const actualSha256 = hash.digest('hex');
  if (actualSha256 !== sha256.toLowerCase())
    throw new ApiError('part_hash_mismatch', { actualSha256 });
}

async function lockFileForPart(
  transaction: Database,
  part: Part,
  now: string,
): Promise<MediaFile | undefined> {
  if (part.byteOffset > 0) return lockFile(transaction, part);
  const mimeType = detectMimeType(await part.content.readBytes(0, FILE_SAMPLE_BYTES));
  if (!mimeType || (part.entity === 'photo' && mimeType === 'application/pdf')) {
    throw new ApiError('unsupported_file_type', {});
  }
  const { appraisalId, entity, entityId, uploadedBy, totalBytes } = part;
  const file = { appraisalId, entity, entityId, uploadedBy, totalBytes, mimeType, updatedAt: now };
  return insertOrLockFile(transaction, file);
}

/** Appends what is new in `part`. What is stored already must be identical, as it is in a retry. */
async function writePart(
  { transaction, mediaStore, file }: LockedUpload,
  part: Part,
): Promise<void> {
  const isSameFile =
    file.totalBytes === part.totalBytes &&
    file.entity === part.entity &&
    file.uploadedBy === part.uploadedBy;
  if (!isSameFile) throw new ApiError('file_conflict', { entityId: part.entityId });
  for await (const { byteOffset, bytes } of readChunks(part)) {
    const storedLength = Math.min(bytes.length, Math.max(0, file.receivedBytes - byteOffset));
    if (storedLength > 0) {
      const storedBytes = await mediaStore.readBytes(
        transaction,
        file.remoteKey,
        byteOffset,
        storedLength,
      );
      if (!storedBytes.equals(bytes.subarray(0, storedLength))) {
        throw new ApiError('file_conflict', { entityId: part.entityId });
      }
    }
    if (storedLength === bytes.length) continue;
    await mediaStore.appendBytes(
      transaction,
      file.remoteKey,
      byteOffset + storedLength,
      bytes.subarray(storedLength),
    );
  }
}

async function isUploadIntact(
  { transaction, mediaStore, file }: LockedUpload,
  part: Part,
): Promise<boolean> {
  const readSample = (byteOffset: number): Promise<Buffer> =>
    part.byteOffset === 0
      ? part.content.readBytes(byteOffset, FILE_SAMPLE_BYTES)
      : mediaStore.readBytes(transaction, file.remoteKey, byteOffset, FILE_SAMPLE_BYTES);
  return isFileComplete(file.mimeType, {
    sizeBytes: file.totalBytes,
    headBytes: await readSample(0),
    tailBytes: await readSample(Math.max(0, file.totalBytes - FILE_SAMPLE_BYTES)),
  });
}

/** Returns null, after deleting every part, when the last part shows that the file is truncated. */
async function commitPart(
  upload: LockedUpload,
  part: Part,
  now: string,
): Promise<UploadResult | null> {
  const { transaction, file } = upload;
  const { remoteKey } = file;
  await writePart(upload, part);
  const receivedBytes = part.byteOffset + part.content.sizeBytes;
  if (receivedBytes <= file.receivedBytes) return { remoteKey, receivedBytes: file.receivedBytes };
  const isLastPart = receivedBytes === file.totalBytes;
  if (isLastPart && !(await isUploadIntact(upload, part))) {
    await deleteFile(transaction, remoteKey);
    return null;
  }
  const completedAt = isLastPart ? now : null;
  await updateProgress(transaction, { remoteKey, receivedBytes, updatedAt: now, completedAt });
  return { remoteKey, receivedBytes };
}

/** Stores a whole file or one part of it. Repeating a call changes nothing and returns the same key. */
export async function storeUpload(
  { database, mediaStore, getCurrentTime }: UploadDependencies,
  userId: string,
  fields: UploadFields,
  content: UploadContent,
): Promise<UploadResult> {
  if (!(await canUploadFile(database, userId, fields.appraisalId))) {
    throw new ApiError('not_found', { resource: 'appraisal' });
  }
  const { byteOffset = 0, totalBytes = content.sizeBytes } = fields;
  const part: Part = { ...fields, byteOffset, totalBytes, uploadedBy: userId, content };
  await validatePart(part);
  const now = getCurrentTime().toISOString();
  const result = await runTransaction(database, async (transaction) => {
    const file = await lockFileForPart(transaction, part, now);
    if (!file || byteOffset > file.receivedBytes) {
      throw new ApiError('part_out_of_order', {
        byteOffset,
        receivedBytes: file?.receivedBytes ?? 0,
      });
    }
    return commitPart({ transaction, mediaStore, file }, part, now);
  });
  if (!result) throw new ApiError('file_truncated', {});
  return result;
}
