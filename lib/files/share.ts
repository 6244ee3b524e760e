import type { DocumentMimeType } from '@domain/appraisal';
import { toSafeFileName } from '@domain/files/fileName';

import type { Services } from '../services';
import { deleteFiles, getUserDirectory } from './localFiles';

interface SharedFile {
  bytes: Uint8Array;
  fileName: string;
  mimeType: DocumentMimeType;
}

/**
 * Opens the share sheet on a copy that has the user's file name. The copy stays until the next
 * share, because the receiving app may read it after the sheet has closed.
 */
export async function shareBytes(
  { fileStore, sharing }: Pick<Services, 'fileStore' | 'sharing'>,
  userId: string,
  { bytes, fileName, mimeType }: SharedFile,
): Promise<void> {
  const directory = `${getUserDirectory(userId)}/share`;
  await deleteFiles(fileStore, await fileStore.listFiles(directory));
  const relativePath = `${directory}/${toSafeFileName(fileName, mimeType)}`;
  await fileStore.writeBytes(relativePath, bytes);
  await sharing.shareFile(fileStore.getUri(relativePath), mimeType);
}
