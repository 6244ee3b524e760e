import { z } from 'zod';

import type { Change } from '@domain/change';
import { FILE_PART_BYTES } from '@domain/limits';

import { ApiError, hasErrorCode } from '../api/apiError';
import { FILE_PART_TIMEOUT_MS } from '../api/transport';
import type { ApiSchemas } from '../api/types';
import type { UserContext } from '../session/userContext';
import { findLocalFile, setUploadedBytes, type LocalFile } from './localFiles';

const uploadResultSchema = z.object({
  remoteKey: z.string(),
  receivedBytes: z.number(),
}) satisfies z.ZodType<ApiSchemas['UploadResult']>;

/** Returns the byteOffset of the next part that the server needs. */
async function uploadPart(
  { api, services: { fileStore, crypto } }: UserContext,
  change: Change,
  file: LocalFile,
  byteOffset: number,
): Promise<number> {
  const byteLength = Math.min(FILE_PART_BYTES, file.sizeBytes - byteOffset);
  const bytes = await fileStore.readBytes(file.relativePath, byteOffset, byteLength);
  const formData = new FormData();
  formData.append('appraisalId', change.appraisalId);
  formData.append('entity', change.entity);
  formData.append('entityId', change.entityId);
  formData.append('byteOffset', String(byteOffset));
  formData.append('totalBytes', String(file.sizeBytes));
  formData.append('sha256', await crypto.calculateSha256(bytes));
  const multipartFile = await fileStore.createMultipartFile(bytes);
  try {
    multipartFile.appendTo(formData, 'file');
    const result = await api.post('/media', formData, uploadResultSchema, {
      timeout: FILE_PART_TIMEOUT_MS,
      // Without this, axios labels a React Native FormData body as URL-encoded.
      headers: { 'Content-Type': 'multipart/form-data' },
    });
    return result.receivedBytes;
  } catch (error) {
    if (hasErrorCode(error, 'part_out_of_order')) return Number(error.details.receivedBytes);
    throw error;
  } finally {
    await multipartFile.release();
  }
}

/** Sends the rest of a new photo's or document's file, resuming after the last stored part. */
export async function uploadFile(
  context: UserContext,
  change: Change,
  onProgress: (sentBytes: number, totalBytes: number) => void,
): Promise<void> {
  const { database, services } = context;
  let file = await findLocalFile(database, change.entityId, 'original');
  if (file && file.uploadedBytes >= file.sizeBytes) return;
  if (!file || (await services.fileStore.getSizeBytes(file.relativePath)) !== file.sizeBytes) {
    throw new ApiError('local_file_missing', `No intact file for entityId ${change.entityId}`, 410);
  }
  // The row is read again after each part, so deleting the photo or document ends the upload.
  while (file && file.uploadedBytes < file.sizeBytes) {
    onProgress(file.uploadedBytes, file.sizeBytes);
    const receivedBytes = await uploadPart(context, change, file, file.uploadedBytes);
    file = await database.transaction(async (transaction) => {
      await setUploadedBytes(transaction, change.entityId, receivedBytes);
      return findLocalFile(transaction, change.entityId, 'original');
    });
  }
}
