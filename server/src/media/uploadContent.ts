import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import type { Request, Response } from 'express';
import multer from 'multer';

import { FILE_PART_BYTES, MAX_FILE_BYTES } from '../domain/limits';
import { ApiError } from '../http/errors';

/** The bytes of one request: a whole file, or one part of it. */
export interface UploadContent {
  sizeBytes: number;
  readBytes(byteOffset: number, byteLength: number): Promise<Buffer>;
}

const MAX_IN_MEMORY_REQUEST_BYTES = 2 * FILE_PART_BYTES;
// A file somewhat over MAX_FILE_BYTES is read to its end, so that the refusal states its exact size.
const MAX_REQUEST_BYTES = 2 * MAX_FILE_BYTES;

const limits = { files: 1, fileSize: MAX_REQUEST_BYTES, fields: 16, fieldSize: 1024 };
const parseIntoMemory = multer({ limits }).single('file');
const parseIntoTemporaryFile = multer({ limits, dest: tmpdir() }).single('file');

export function createBufferContent(bytes: Buffer): UploadContent {
  return {
    sizeBytes: bytes.length,
    readBytes: async (byteOffset, byteLength) =>
      bytes.subarray(byteOffset, byteOffset + byteLength),
  };
}

function convertParserError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('body_too_large', { maxBytes: MAX_FILE_BYTES });
  }
  const isFileSystemError = error instanceof Error && 'syscall' in error && 'path' in error;
  const isDiskFull = error instanceof Error && 'code' in error && error.code === 'ENOSPC';
  return isFileSystemError || isDiskFull ? error : new ApiError('malformed_request', {});
}

async function parseMultipartBody(
  request: Request,
  response: Response,
): Promise<Express.Multer.File> {
  const requestBytes = Number(request.headers['content-length']);
  if (requestBytes > MAX_REQUEST_BYTES) {
    throw new ApiError('file_too_large', { sizeBytes: requestBytes, maxBytes: MAX_FILE_BYTES });
  }
  const parse =
    requestBytes <= MAX_IN_MEMORY_REQUEST_BYTES ? parseIntoMemory : parseIntoTemporaryFile;
  await new Promise<void>((resolve, reject) => {
    parse(request, response, (error?: unknown) =>
      error ? reject(convertParserError(error)) : resolve(),
    );
  });
  if (request.file) return request.file;
  const issue = { path: 'body.file', message: 'Expected a multipart/form-data file' };
  throw new ApiError('invalid_request', { issues: [issue] });
}

/**
 * Reads the multipart body and passes its file to `operation`; the fields are then in `request.body`.
 * A large body goes through a temporary file, so that memory use does not grow with file size and
 * a slow client never holds a database connection.
 */
export async function withUploadContent<Result>(
  request: Request,
  response: Response,
  operation: (content: UploadContent) => Promise<Result>,
): Promise<Result> {
  const file = await parseMultipartBody(request, response);
  if (!file.path) return operation(createBufferContent(file.buffer));
  // The open handle keeps the unlinked file readable, and a crash leaves nothing behind.
  const fileHandle = await open(file.path).finally(() => rm(file.path, { force: true }));
  try {
    return await operation({
      sizeBytes: file.size,
      async readBytes(byteOffset, byteLength) {
        const buffer = Buffer.allocUnsafe(byteLength);
        const { bytesRead } = await fileHandle.read(buffer, 0, byteLength, byteOffset);
        return buffer.subarray(0, bytesRead);
      },
    });
  } finally {
    await fileHandle.close();
  }
}
