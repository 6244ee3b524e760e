import { Semaphore } from 'async-mutex';
import type { AxiosRequestConfig } from 'axios';

import { createFileSample, inspectFile } from '@domain/files/inspectFile';
import { FILE_PART_BYTES } from '@domain/limits';

import { ApiError } from '../api/apiError';
import { FILE_PART_TIMEOUT_MS } from '../api/transport';
import type { UserContext } from '../session/userContext';
import { evictCachedFiles, findCompleteFile, recordFileUse } from './cache';
import { findLocalFile, getUserDirectory, insertLocalFile, type FileVariant } from './localFiles';

/** The file of a photo or document. */
export interface MediaReference {
  appraisalId: string;
  entityId: string;
  /** Null while the only copy is on this phone. */
  remoteKey: string | null;
}

interface DownloadOptions {
  /** Stops the download before its next part; what has arrived is kept for a later call. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (progress: number) => void;
}

interface FilePart {
  bytes: Uint8Array;
  byteOffset: number;
  totalBytes: number;
}

// Leaves bandwidth for sync requests while a list of thumbnails loads.
const requestSemaphore = new Semaphore(3);
const downloadsByPath = new Map<string, Promise<void>>();

/** XMLHttpRequest gives an ArrayBuffer, and Node's HTTP client a Buffer. */
export function readResponseBytes(data: unknown): Uint8Array {
  if (ArrayBuffer.isView(data))
    return new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  return new Uint8Array(data instanceof ArrayBuffer ? data : new ArrayBuffer(0));
}

async function requestPart({ api }: UserContext, config: AxiosRequestConfig): Promise<FilePart> {
  const response = await api.send({
    ...config,
    responseType: 'arraybuffer',
    timeout: FILE_PART_TIMEOUT_MS,
  });
  const bytes = readResponseBytes(response.data);
  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(String(response.headers['content-range']));
  if (range && bytes.length > 0)
    return { bytes, byteOffset: Number(range[1]), totalBytes: Number(range[2]) };
  // Without Content-Range the body is a whole file, or else a captive portal's page.
  if (inspectFile(createFileSample(bytes)).violation) {
    throw new ApiError('invalid_response', `Response of ${config.url} is not a file`);
  }
  return { bytes, byteOffset: 0, totalBytes: bytes.length };
}

async function downloadFile(
  context: UserContext,
  { appraisalId, entityId, remoteKey }: MediaReference,
  { variant, relativePath }: { variant: FileVariant; relativePath: string },
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const {
    database,
    serverClock,
    services: { fileStore },
  } = context;
  const partialFile = await findLocalFile(database, entityId, variant);
  let totalBytes = partialFile?.relativePath === relativePath ? partialFile.sizeBytes : Infinity;
  let storedBytes =
    totalBytes === Infinity ? 0 : ((await fileStore.getSizeBytes(relativePath)) ?? 0);
  if (storedBytes > totalBytes) storedBytes = 0;

  while (storedBytes < totalBytes) {
    const config =
      variant === 'thumbnail'
        ? { params: { size: 'thumbnail' } }
        : { headers: { Range: `bytes=${storedBytes}-${storedBytes + FILE_PART_BYTES - 1}` } };
    const part = await requestSemaphore.runExclusive(() => {
      if (signal?.aborted) throw new Error(`The download of entityId ${entityId} was aborted`);
      return requestPart(context, { url: `/media/${remoteKey}`, ...config });
    });
    if (part.byteOffset === 0) {
      // The row precedes the bytes, so eviction and sign-out also find a partial file.
      const file = { appraisalId, entityId, variant, relativePath, sizeBytes: part.totalBytes };
      await database.transaction((transaction) =>
        insertLocalFile(transaction, { ...file, lastUsedAt: serverClock.getInstant() }),
      );
      await evictCachedFiles(context);
      await fileStore.writeBytes(relativePath, part.bytes);
    } else if (part.byteOffset === storedBytes) {
      await fileStore.appendBytes(relativePath, part.bytes);
    } else {
      throw new ApiError(
        'invalid_response',
        `Received byteOffset ${part.byteOffset}, expected ${storedBytes}`,
      );
    }
    storedBytes = part.byteOffset + part.bytes.length;
    totalBytes = part.totalBytes;
    onProgress?.(storedBytes / totalBytes);
  }
}

/**
 * Returns the relative path of the phone's copy, after downloading it if there is none. An original
 * on the phone also serves as its thumbnail.
 */
export async function getMediaFile(
  context: UserContext,
  reference: MediaReference,
  variant: FileVariant,
  options: DownloadOptions = {},
): Promise<string> {
  const { entityId, remoteKey } = reference;
  const file =
    (await findCompleteFile(context, entityId, variant)) ??
    (variant === 'thumbnail' ? await findCompleteFile(context, entityId, 'original') : undefined);
  if (file) {
    // A full disk must not stop a file from opening.
    await recordFileUse(context, file).catch(() => undefined);
    return file.relativePath;
  }
  if (remoteKey === null)
    throw new ApiError('local_file_missing', `No file for entityId ${entityId}`, 410);

  const relativePath = `${getUserDirectory(context.user.id)}/cache/${entityId}-${variant}`;
  // One writer per file: each download starts when the previous one has ended, however it ended.
  const startDownload = (): Promise<void> =>
    downloadFile(context, reference, { variant, relativePath }, options);
  const download =
    downloadsByPath.get(relativePath)?.then(startDownload, startDownload) ?? startDownload();
  downloadsByPath.set(relativePath, download);
  try {
    await download;
  } finally {
    if (downloadsByPath.get(relativePath) === download) downloadsByPath.delete(relativePath);
  }
  return relativePath;
}
