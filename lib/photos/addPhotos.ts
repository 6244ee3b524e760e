import type { PhotoCategory, PhotoOrigin } from '@domain/appraisal';

import { JPEG_OPTIONS } from '../files/jpegOptions';
import {
  deleteFiles,
  type FileVariant,
  getUserDirectory,
  type LocalFile,
} from '../files/localFiles';
import type { EncodedImage, ImageProcessor, PickedImage } from '../services';
import type { UserContext } from '../session/userContext';
import { getErrorCode } from '../sync/errorCode';
import { saveEdits } from '../sync/saveEdits';

const THUMBNAIL_OPTIONS = { maxEdgePx: 480, quality: 0.7 };

export interface PhotoTarget {
  appraisalId: string;
  category: PhotoCategory;
  origin: PhotoOrigin;
}

export interface PhotoContext extends UserContext {
  imageProcessor: ImageProcessor;
}

export interface AddPhotosResult {
  addedCount: number;
  unreadableCount: number;
}

async function savePhoto(
  context: PhotoContext,
  { appraisalId, category, origin }: PhotoTarget,
  image: PickedImage,
  original: EncodedImage,
): Promise<void> {
  const { fileStore, crypto } = context.services;
  const entityId = crypto.createUuid();
  const getPath = (variant: FileVariant): string =>
    `${getUserDirectory(context.user.id)}/photos/${entityId}-${variant}.jpg`;

  async function importFile(uri: string, variant: FileVariant): Promise<LocalFile> {
    const relativePath = getPath(variant);
    await fileStore.importFile(uri, relativePath);
    const sizeBytes = await fileStore.getSizeBytes(relativePath);
    if (!sizeBytes) throw new Error(`The imported file ${relativePath} is missing or empty`);
    return { entityId, variant, relativePath, sizeBytes };
  }

  try {
    const thumbnail = await context.imageProcessor.encodeJpeg(original.uri, THUMBNAIL_OPTIONS);
    const files = [
      await importFile(original.uri, 'original'),
      await importFile(thumbnail.uri, 'thumbnail'),
    ];
    const payload = {
      category,
      origin,
      caption: '',
      width: original.width,
      height: original.height,
      takenAt: image.takenAt ?? context.serverClock.getInstant(),
      lat: image.coordinates?.lat ?? null,
      lng: image.coordinates?.lng ?? null,
    };
    await saveEdits(context, appraisalId, [{ entity: 'photo', op: 'upsert', entityId, payload }], {
      files,
    });
  } catch (error) {
    await deleteFiles(fileStore, [getPath('original'), getPath('thumbnail')]);
    throw error;
  }
}

function ignoreUnreadableImage(error: unknown): null {
  if (getErrorCode(error) === 'storage_full') throw error;
  return null;
}

/**
 * Saves each image in its own transaction, one at a time so that only one is decoded in memory.
 * Skips an image that cannot be decoded. Rejects at the first storage error or refused edit.
 */
export async function addPhotos(
  context: PhotoContext,
  target: PhotoTarget,
  images: PickedImage[],
  onImageStart?: (imageIndex: number) => void,
): Promise<AddPhotosResult> {
  let addedCount = 0;
  try {
    for (const [imageIndex, image] of images.entries()) {
      onImageStart?.(imageIndex);
      const original = await context.imageProcessor
        .encodeJpeg(image.uri, JPEG_OPTIONS)
        .catch(ignoreUnreadableImage);
      if (!original) continue;
      await savePhoto(context, target, image, original);
      addedCount += 1;
    }
  } finally {
    await Promise.allSettled(
      images.map(({ uri }) => context.services.fileStore.deleteTemporaryFile(uri)),
    );
  }
  return { addedCount, unreadableCount: images.length - addedCount };
}
