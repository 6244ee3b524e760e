import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { ReadableFile } from './queries';
import { resizeToJpeg } from './resizeImage';

const THUMBNAIL_OPTIONS = { width: 480, height: 480, quality: 75 };

/** Returns an upright JPEG, which the first call creates and stores. */
export async function getThumbnail(
  { database, mediaStore }: Pick<Dependencies, 'database' | 'mediaStore'>,
  file: Pick<ReadableFile, 'remoteKey' | 'mimeType' | 'totalBytes'>,
): Promise<Buffer> {
  if (file.mimeType === 'application/pdf')
    throw new ApiError('not_found', { resource: 'thumbnail' });
  const storedThumbnail = await mediaStore.readThumbnail(database, file.remoteKey);
  if (storedThumbnail) return storedThumbnail;
  const imageBytes = await mediaStore.readBytes(database, file.remoteKey, 0, file.totalBytes);
  const thumbnail = await resizeToJpeg(imageBytes, THUMBNAIL_OPTIONS);
  await mediaStore.writeThumbnail(database, file.remoteKey, thumbnail);
  return thumbnail;
}
