import { z } from 'zod';

import { PHOTO_CATEGORIES, PHOTO_ORIGINS } from '@domain/appraisal';
import type { Coordinates } from '@domain/distance';

import type { ImagePickerService, LocationService, PickedImage } from '../services';
import { addPhotos, type AddPhotosResult, type PhotoContext, type PhotoTarget } from './addPhotos';

/** An older fix could be that of the previous property. */
const MAX_POSITION_AGE_MS = 60_000;

// Android may kill the app while the camera is open, so the photo's destination is stored first.
const CAPTURE_TARGET_KEY = 'photoCaptureTarget';

const storedTargetSchema = z.object({
  userId: z.string(),
  appraisalId: z.string(),
  category: z.enum(PHOTO_CATEGORIES),
  origin: z.enum(PHOTO_ORIGINS),
});

export interface CaptureContext extends PhotoContext {
  imagePicker: ImagePickerService;
  location: LocationService;
}

interface CaptureOptions {
  maxCount: number;
  onProgress: (progress: { number: number; total: number }) => void;
}

async function takePhoto({
  imagePicker,
  location,
}: CaptureContext): Promise<PickedImage[] | 'denied'> {
  // The fix is requested while the camera is open. A photo never waits for it.
  let position: Coordinates | null = null;
  location.getRecentPosition(MAX_POSITION_AGE_MS).then(
    (coordinates) => (position = coordinates),
    () => undefined,
  );
  const result = await imagePicker.takePhoto();
  if (result.status !== 'captured') return result.status === 'denied' ? 'denied' : [];
  // A null takenAt selects the server-corrected clock; the camera's EXIF has the device's clock.
  return [
    { uri: result.image.uri, takenAt: null, coordinates: result.image.coordinates ?? position },
  ];
}

/** Opens the camera or the gallery, as `target.origin` says, and saves what it returns. */
export async function capturePhotos(
  context: CaptureContext,
  target: PhotoTarget,
  { maxCount, onProgress }: CaptureOptions,
): Promise<AddPhotosResult | 'denied'> {
  const { settingsStore } = context.services;
  await settingsStore.setItem(
    CAPTURE_TARGET_KEY,
    JSON.stringify({ ...target, userId: context.user.id }),
  );
  try {
    const images =
      target.origin === 'camera'
        ? await takePhoto(context)
        : await context.imagePicker.pickFromGallery(maxCount);
    if (images === 'denied') return images;
    return await addPhotos(context, target, images, (imageIndex) =>
      onProgress({ number: imageIndex + 1, total: images.length }),
    );
  } finally {
    await settingsStore.removeItem(CAPTURE_TARGET_KEY);
  }
}

/** Finishes a capture during which the process was killed. Returns null when there was none. */
export async function resumeInterruptedCapture(
  context: CaptureContext,
): Promise<{ appraisalId: string; isSaved: boolean } | null> {
  const { settingsStore } = context.services;
  const targetJson = await settingsStore.getItem(CAPTURE_TARGET_KEY);
  const target = storedTargetSchema.safeParse(JSON.parse(targetJson ?? 'null')).data;
  if (target?.userId !== context.user.id) return null;
  try {
    const { addedCount } = await addPhotos(
      context,
      target,
      await context.imagePicker.getInterruptedResult(),
    );
    return { appraisalId: target.appraisalId, isSaved: addedCount > 0 };
  } finally {
    await settingsStore.removeItem(CAPTURE_TARGET_KEY);
  }
}
