import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { FileStore, MultipartFile } from '@/lib/services';

declare global {
  interface FormData {
    /** React Native's FormData streams a part from a file URI. */
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

function getFile(relativePath: string): File {
  return new File(Paths.document, relativePath);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function writeFile(file: File, bytes: Uint8Array, append: boolean): void {
  createParentDirectory(file);
  if (!file.exists) file.create();
  file.write(bytes, { append });
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

function listRelativePaths(relativeDirectory: string): string[] {
  const directory = new Directory(Paths.document, relativeDirectory);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const relativePath = `${relativeDirectory.replace(/\/$/, '')}/${entry.name}`;
    return entry instanceof Directory ? listRelativePaths(relativePath) : [relativePath];
  });
}

async function createMultipartFile(bytes: Uint8Array): Promise<MultipartFile> {
  const file = new File(Paths.cache, 'upload-parts', randomUUID());
  writeFile(file, bytes, false);
  return {
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, {
        uri: file.uri,
        name: file.name,
        type: 'application/octet-stream',
      }),
    release: async () => deleteIfPresent(file),
  };
}

export function createFileStore(): FileStore {
  // iCloud backs up the document directory by default. Android sets allowBackup in app.config.ts.
  if (Platform.OS === 'ios') {
    ReactNativeBlobUtil.ios
      .excludeFromBackupKey(Paths.document.uri.replace('file://', ''))
      .catch((error: unknown) =>
        console.warn('Excluding the document directory from backups failed', error),
      );
  }

  return {
    async importFile(sourceUri, relativePath) {
      const destination = getFile(relativePath);
      createParentDirectory(destination);
      await new File(sourceUri).move(destination, { overwrite: true });
    },
    deleteTemporaryFile: async (sourceUri) => deleteIfPresent(new File(sourceUri)),
    writeBytes: async (relativePath, bytes) => writeFile(getFile(relativePath), bytes, false),
    appendBytes: async (relativePath, bytes) => writeFile(getFile(relativePath), bytes, true),
    async readBytes(relativePath, byteOffset, byteLength) {
      const handle = getFile(relativePath).open(FileMode.ReadOnly);
      try {
        handle.offset = byteOffset;
        return handle.readBytes(byteLength);
      } finally {
        handle.close();
      }
    },
    async getSizeBytes(relativePath) {
      const file = getFile(relativePath);
      return file.exists ? file.size : null;
    },
    getUri: (relativePath) => getFile(relativePath).uri,
    deleteFile: async (relativePath) => deleteIfPresent(getFile(relativePath)),
    listFiles: async (relativeDirectory) => listRelativePaths(relativeDirectory),
    createMultipartFile,
  };
}
