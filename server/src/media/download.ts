import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import { getErrorCode } from '../database/errors';
import type { Dependencies } from '../dependencies';
import { toSafeFileName } from '../domain/files/fileName';
import { FILE_PART_BYTES } from '../domain/limits';
import { formatContentDisposition } from '../http/contentDisposition';
import { ApiError } from '../http/errors';
import type { ReadableFile } from './queries';

type DownloadDependencies = Pick<Dependencies, 'database' | 'mediaStore'>;

/** Both offsets are inclusive, as in the Range header. */
interface ByteRange {
  start: number;
  end: number;
}

/** Returns null when the whole file is sent: no Range header, a malformed one, or several ranges. */
function getRequestedRange(
  request: Request,
  response: Response,
  totalBytes: number,
): ByteRange | null {
  const ranges = request.range(totalBytes);
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${totalBytes}`);
    throw new ApiError('range_not_satisfiable', { totalBytes });
  }
  if (!Array.isArray(ranges) || ranges.type !== 'bytes' || ranges.length !== 1) return null;
  return ranges[0] ?? null;
}

async function* readRange(
  { database, mediaStore }: DownloadDependencies,
  remoteKey: string,
  { start, end }: ByteRange,
): AsyncGenerator<Buffer> {
  for (let byteOffset = start; byteOffset <= end;) {
    const byteLength = Math.min(
      FILE_PART_BYTES - (byteOffset % FILE_PART_BYTES),
      end + 1 - byteOffset,
    );
    const bytes = await mediaStore.readBytes(database, remoteKey, byteOffset, byteLength);
    if (bytes.length < byteLength) throw new ApiError('not_found', { resource: 'file' });
    yield bytes;
    byteOffset += byteLength;
  }
}

/** Streams the file, or the requested range of it, holding one chunk in memory at a time. */
export async function sendFile(
  dependencies: DownloadDependencies,
  file: ReadableFile,
  request: Request,
  response: Response,
): Promise<void> {
  const requestedRange = getRequestedRange(request, response, file.totalBytes);
  const range = requestedRange ?? { start: 0, end: file.totalBytes - 1 };
  if (requestedRange) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${file.totalBytes}`);
  }
  const fileName = toSafeFileName(file.fileName ?? file.remoteKey, file.mimeType);
  response.set({
    'Accept-Ranges': 'bytes',
    'Content-Type': file.mimeType,
    'Content-Disposition': formatContentDisposition(fileName),
    'Content-Length': String(range.end + 1 - range.start),
  });
  try {
    await pipeline(readRange(dependencies, file.remoteKey, range), response);
  } catch (error) {
    const hasClientDisconnected = getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) throw error;
  }
}
