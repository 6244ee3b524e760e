import type { FileStore } from '@/lib/services';

/** Holds files in memory, and copies them to the Cache API so that they survive a reload as SQLite does. */
export async function createFileStore(): Promise<FileStore> {
  const cache = await caches.open('files');
  const blobs = new Map<string, Blob>();
  const objectUrls = new Map<string, string>();
  const getCacheKey = (relativePath: string): string => `/${encodeURIComponent(relativePath)}`;

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const relativePath = decodeURIComponent(new URL(request.url).pathname.slice(1));
    if (response) blobs.set(relativePath, await response.blob());
  }

  function getBlob(relativePath: string): Blob {
    const blob = blobs.get(relativePath);
    if (!blob) throw new Error(`No file at relativePath ${relativePath}`);
    return blob;
  }

  function revokeObjectUrl(relativePath: string): void {
    URL.revokeObjectURL(objectUrls.get(relativePath) ?? '');
    objectUrls.delete(relativePath);
  }

  async function writeBlob(relativePath: string, blob: Blob): Promise<void> {
    await cache.put(getCacheKey(relativePath), new Response(blob));
    blobs.set(relativePath, blob);
    revokeObjectUrl(relativePath);
  }

  return {
    async importFile(sourceUri, relativePath) {
      await writeBlob(relativePath, await (await fetch(sourceUri)).blob());
      URL.revokeObjectURL(sourceUri);
    },
    deleteTemporaryFile: async (sourceUri) => URL.revokeObjectURL(sourceUri),
    writeBytes: (relativePath, bytes) => writeBlob(relativePath, new Blob([bytes.slice()])),
    appendBytes: (relativePath, bytes) =>
      writeBlob(relativePath, new Blob([blobs.get(relativePath) ?? '', bytes.slice()])),
    readBytes: async (relativePath, byteOffset, byteLength) =>
      new Uint8Array(
        await getBlob(relativePath)
          .slice(byteOffset, byteOffset + byteLength)
          .arrayBuffer(),
      ),
    getSizeBytes: async (relativePath) => blobs.get(relativePath)?.size ?? null,
    getUri(relativePath) {
      const objectUrl =
        objectUrls.get(relativePath) ?? URL.createObjectURL(blobs.get(relativePath) ?? new Blob());
      objectUrls.set(relativePath, objectUrl);
      return objectUrl;
    },
    async deleteFile(relativePath) {
      blobs.delete(relativePath);
      revokeObjectUrl(relativePath);
      await cache.delete(getCacheKey(relativePath));
    },
    listFiles: async (relativeDirectory) =>
      [...blobs.keys()].filter((path) => path.startsWith(relativeDirectory.replace(/\/?$/, '/'))),
    createMultipartFile: async (bytes) => ({
      appendTo: (formData, fieldName) => formData.append(fieldName, new Blob([bytes.slice()])),
      release: () => Promise.resolve(),
    }),
  };
}
