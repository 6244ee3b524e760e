import { File } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/lib/services';

/** Real files. The directory is read on each call, so a test can move it as an iOS update does. */
export function createNodeFileStore(getDirectory: () => string): FileStore {
  const resolvePath = (relativePath: string) => path.join(getDirectory(), relativePath);

  function preparePath(relativePath: string) {
    fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  return {
    importFile: async (uri, relativePath) =>
      fs.renameSync(fileURLToPath(uri), preparePath(relativePath)),
    deleteTemporaryFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    writeBytes: async (relativePath, bytes) => fs.writeFileSync(preparePath(relativePath), bytes),
    appendBytes: async (relativePath, bytes) => fs.appendFileSync(preparePath(relativePath), bytes),
    async readBytes(relativePath, byteOffset, byteLength) {
      const descriptor = fs.openSync(resolvePath(relativePath), 'r');
      const bytes = new Uint8Array(byteLength);
      const readCount = fs.readSync(descriptor, bytes, 0, byteLength, byteOffset);
      fs.closeSync(descriptor);
      return bytes.subarray(0, readCount);
    },
    getSizeBytes: async (relativePath) =>
      fs.statSync(resolvePath(relativePath), { throwIfNoEntry: false })?.size ?? null,
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    deleteFile: async (relativePath) => fs.rmSync(resolvePath(relativePath), { force: true }),
    async listFiles(relativeDirectory) {
      if (!fs.existsSync(resolvePath(relativeDirectory))) return [];
      return fs
        .readdirSync(resolvePath(relativeDirectory), { recursive: true, encoding: 'utf8' })
        .map((name) => path.posix.join(relativeDirectory, name))
        .filter((relativePath) => fs.statSync(resolvePath(relativePath)).isFile());
    },
    createMultipartFile: async (bytes) => ({
      appendTo: (formData, fieldName) =>
        formData.append(fieldName, new File([bytes], 'part') as never),
      release: async () => undefined,
    }),
  };
}
