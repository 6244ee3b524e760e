import sharp from 'sharp';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { ReadableFile } from './queries';

const THUMBNAIL_EDGE_PIXELS = 480;
// A small PNG can declare gigapixels. The limit covers a 64 MP camera and an A1 plan at 300 dpi.
const MAX_INPUT_PIXELS = 72_000_000;

async function createThumbnail(imageBytes: Buffer): Promise<Buffer> {
  try {
    return await sharp(imageBytes, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch (error) {
    throw new ApiError('image_unreadable', { reason: error instanceof Error ? error.message : '' });
  }
}

/** Returns an upright JPEG, which the first call creates and stores. */
export async function getThumbnail(
  { database, mediaStore }: Pick<Dependencies, 'database' | 'mediaStore'>,
  file: Pick<ReadableFile, 'remoteKey' | 'mimeType' | 'totalBytes'>,
): Promise<Buffer> {
  if (file.mimeType === 'application/pdf')
    throw new ApiError('not_found', { resource: 'thumbnail' });
  const storedThumbnail = await mediaStore.readThumbnail(database, file.remoteKey);
  if (storedThumbnail) return storedThumbnail;
  const thumbnail = await createThumbnail(
    await mediaStore.readBytes(database, file.remoteKey, 0, file.totalBytes),
  );
  await mediaStore.writeThumbnail(database, file.remoteKey, thumbnail);
  return thumbnail;
}
