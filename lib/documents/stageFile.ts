import type { DocumentMimeType } from '@domain/appraisal';
import { normalizeFileName } from '@domain/files/fileName';
import {
  createFileSample,
  findSizeViolation,
  inspectFile,
  type FileViolation,
} from '@domain/files/inspectFile';
import { hasHeicSignature } from '@domain/files/signature';

import { JPEG_OPTIONS } from '../files/jpegOptions';
import { getUserDirectory } from '../files/localFiles';
import type { PickedFile, Services } from '../services';
import { getErrorCode } from '../sync/errorCode';

type StagingServices = Pick<Services, 'fileStore' | 'crypto' | 'imageProcessor'>;

/** A checked file in the document directory, not yet attached. */
export interface StagedFile {
  /** Becomes the document's id. */
  id: string;
  relativePath: string;
  fileName: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
  sha256: string;
}

export type FileRefusal = { fileName: string } & (
  FileViolation | { code: 'file_unreadable' | 'storage_full' | 'too_many_documents' }
);

const HEIC_SIGNATURE_BYTES = 12;

export function getDocumentPath(userId: string, documentId: string): string {
  return `${getUserDirectory(userId)}/documents/${documentId}`;
}

async function convertHeicToJpeg(
  { fileStore, imageProcessor }: StagingServices,
  relativePath: string,
): Promise<void> {
  if (!hasHeicSignature(await fileStore.readBytes(relativePath, 0, HEIC_SIGNATURE_BYTES))) return;
  const jpeg = await imageProcessor.encodeJpeg(fileStore.getUri(relativePath), JPEG_OPTIONS);
  await fileStore.importFile(jpeg.uri, relativePath);
}

async function inspectStoredFile(
  { fileStore, crypto }: StagingServices,
  file: Pick<StagedFile, 'id' | 'relativePath' | 'fileName'>,
): Promise<StagedFile | FileRefusal> {
  const { relativePath, fileName } = file;
  const sizeBytes = (await fileStore.getSizeBytes(relativePath)) ?? 0;
  const sizeViolation = findSizeViolation(sizeBytes);
  if (sizeViolation) return { ...sizeViolation, fileName };
  const bytes = await fileStore.readBytes(relativePath, 0, sizeBytes);
  const { mimeType, violation } = inspectFile(createFileSample(bytes));
  if (violation) return { ...violation, fileName };
  const sha256 = await crypto.calculateSha256(bytes);
  return { ...file, fileName: normalizeFileName(fileName, mimeType), mimeType, sizeBytes, sha256 };
}

/** Moves a picked file out of the purgeable cache and checks it. A refusal leaves no copy. */
async function stageFile(
  services: StagingServices,
  userId: string,
  picked: PickedFile,
): Promise<StagedFile | FileRefusal> {
  const { fileStore, crypto } = services;
  const id = crypto.createUuid();
  const relativePath = getDocumentPath(userId, id);
  let result: StagedFile | FileRefusal;
  try {
    await fileStore.importFile(picked.uri, relativePath);
    await convertHeicToJpeg(services, relativePath);
    result = await inspectStoredFile(services, { id, relativePath, fileName: picked.name });
  } catch (error) {
    const code = getErrorCode(error) === 'storage_full' ? 'storage_full' : 'file_unreadable';
    result = { code, fileName: picked.name };
    await fileStore.deleteTemporaryFile(picked.uri);
  }
  if ('code' in result) await fileStore.deleteFile(relativePath);
  return result;
}

/** Stages the files in order. Once `maxCount` are staged, the rest are refused. */
export async function stageFiles(
  services: StagingServices,
  userId: string,
  pickedFiles: PickedFile[],
  maxCount: number,
): Promise<{ files: StagedFile[]; refusals: FileRefusal[] }> {
  const files: StagedFile[] = [];
  const refusals: FileRefusal[] = [];
  for (const picked of pickedFiles) {
    if (files.length >= maxCount) {
      await services.fileStore.deleteTemporaryFile(picked.uri);
      refusals.push({ code: 'too_many_documents', fileName: picked.name });
      continue;
    }
    const result = await stageFile(services, userId, picked);
    if ('code' in result) refusals.push(result);
    else files.push(result);
  }
  return { files, refusals };
}
