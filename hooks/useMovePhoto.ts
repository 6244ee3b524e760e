import { buildMoveEdit } from '@/lib/photos/photoOrder';
import type { FullAppraisal, Photo } from '@domain/appraisal';

import { useSaveEdit } from './useSaveEdit';

/** The returned function moves a photo to an index within its category. */
export function useMovePhoto(appraisal: FullAppraisal): (photo: Photo, toIndex: number) => void {
  const saveEdit = useSaveEdit();
  return (photo, toIndex) => {
    const edit = buildMoveEdit(appraisal, photo, toIndex);
    if (edit) void saveEdit(appraisal.id, edit);
  };
}
