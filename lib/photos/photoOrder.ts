import type { FullAppraisal, Photo, PhotoCategory } from '@domain/appraisal';
import type { Edit } from '@domain/change';

export function listCategoryPhotos(appraisal: FullAppraisal, category: PhotoCategory): Photo[] {
  return appraisal.photos.filter((photo) => photo.category === category);
}

/** Returns null when toIndex is the photo's own index or is outside its category. */
export function buildMoveEdit(
  appraisal: FullAppraisal,
  { id, category, order }: Photo,
  toIndex: number,
): Edit | null {
  const photoIds = listCategoryPhotos(appraisal, category).map((photo) => photo.id);
  if (toIndex === order || toIndex < 0 || toIndex >= photoIds.length) return null;
  photoIds.splice(order, 1);
  photoIds.splice(toIndex, 0, id);
  return {
    entity: 'photoOrder',
    op: 'upsert',
    entityId: appraisal.id,
    payload: { category, photoIds },
  };
}
