import { PHOTO_CATEGORIES, type FullAppraisal, type Photo } from '../appraisal';
import type { ChangeOf } from '../change';
import { MAX_PHOTO_COUNT } from '../limits';
import type { EditContext, EditResult } from './editResult';

/** Groups `photos` by category, keeping their sequence, and renumbers `order` within each. */
function replacePhotos(
  appraisal: FullAppraisal,
  photos: Photo[],
  mainPhotoId = appraisal.mainPhotoId,
): FullAppraisal {
  const sortedPhotos = PHOTO_CATEGORIES.flatMap((category) =>
    photos
      .filter((photo) => photo.category === category)
      .map((photo, order) => (photo.order === order ? photo : { ...photo, order })),
  );
  const mainPhoto = sortedPhotos.find((photo) => photo.id === mainPhotoId) ?? sortedPhotos[0];
  return {
    ...appraisal,
    photos: sortedPhotos,
    mainPhotoId: mainPhoto?.id ?? null,
    mainPhotoRemoteKey: mainPhoto?.remoteKey ?? null,
  };
}

function deletePhoto(appraisal: FullAppraisal, photoId: string): FullAppraisal {
  const { photos, mainPhotoId } = appraisal;
  const nextPhoto = photos[photos.findIndex((photo) => photo.id === photoId) + 1];
  return replacePhotos(
    appraisal,
    photos.filter((photo) => photo.id !== photoId),
    photoId === mainPhotoId ? (nextPhoto?.id ?? null) : mainPhotoId,
  );
}

export function applyPhotoEdit(
  appraisal: FullAppraisal,
  change: ChangeOf<'photo'>,
  { storedFile }: EditContext,
): EditResult {
  const { photos } = appraisal;
  if (change.op === 'delete') return deletePhoto(appraisal, change.entityId);
  if (photos.some((photo) => photo.id === change.entityId)) return appraisal;
  if (photos.length >= MAX_PHOTO_COUNT) return { rejectionCode: 'too_many_photos' };
  const remoteKey = storedFile?.remoteKey ?? null;
  return replacePhotos(appraisal, [
    ...photos,
    { ...change.payload, id: change.entityId, order: photos.length, remoteKey },
  ]);
}

/** A photo moved to another category goes to its end. An edit of a deleted photo changes nothing. */
export function applyPhotoDetails(
  appraisal: FullAppraisal,
  { entityId, payload }: ChangeOf<'photoDetails'>,
): FullAppraisal {
  const photo = appraisal.photos.find((item) => item.id === entityId);
  if (!photo) return appraisal;
  const editedPhoto = { ...photo, ...payload };
  const photos =
    editedPhoto.category === photo.category
      ? appraisal.photos.map((item) => (item === photo ? editedPhoto : item))
      : [...appraisal.photos.filter((item) => item !== photo), editedPhoto];
  return replacePhotos(appraisal, photos);
}

/** Photos of the category that photoIds omits, such as another device's, follow the listed ones. */
export function applyPhotoOrder(
  appraisal: FullAppraisal,
  { payload }: ChangeOf<'photoOrder'>,
): FullAppraisal {
  const listedPhotos = [...new Set(payload.photoIds)].flatMap((photoId) =>
    appraisal.photos.filter((photo) => photo.id === photoId && photo.category === payload.category),
  );
  const otherPhotos = appraisal.photos.filter((photo) => !listedPhotos.includes(photo));
  return replacePhotos(appraisal, [...listedPhotos, ...otherPhotos]);
}

export function applyMainPhoto(appraisal: FullAppraisal, photoId: string): FullAppraisal {
  const exists = appraisal.photos.some((photo) => photo.id === photoId);
  return exists ? replacePhotos(appraisal, appraisal.photos, photoId) : appraisal;
}
