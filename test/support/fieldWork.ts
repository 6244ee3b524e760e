import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readWorkspace } from '@/lib/database/appraisals';
import { getUserDirectory } from '@/lib/files/localFiles';
import type { UserContext } from '@/lib/session/userContext';
import { saveEdits } from '@/lib/sync/saveEdits';
import type { FormValues } from '@domain/appraisal';
import type { TransitionAction } from '@domain/change';

import {
  buildFormEdit,
  buildPhotoEdit,
  buildTransitionEdit,
} from '../../server/test/support/edits';

const JPEG_BYTES = readFileSync(path.join(__dirname, 'fakes/photo.jpg'));

/** A valid JPEG that is unique to `photoId`, through a comment segment. */
export function buildPhotoBytes(photoId: string) {
  const segment = Buffer.concat([
    Buffer.from([0xff, 0xfe, 0, photoId.length + 2]),
    Buffer.from(photoId),
  ]);
  return Buffer.concat([JPEG_BYTES.subarray(0, 2), segment, JPEG_BYTES.subarray(2)]);
}

export async function getWorkspace(session: UserContext, appraisalId: string) {
  return (await session.database.read((reader) =>
    readWorkspace(reader, session.user, appraisalId),
  ))!;
}

export function saveFormValues(session: UserContext, appraisalId: string, values: FormValues) {
  const edit = buildFormEdit({ id: appraisalId }, values, session.serverClock.getInstant());
  return saveEdits(session, appraisalId, [edit]);
}

export async function savePhoto(
  session: UserContext,
  appraisalId: string,
  photoId: string = randomUUID(),
) {
  const bytes = buildPhotoBytes(photoId);
  const relativePath = `${getUserDirectory(session.user.id)}/photos/${photoId}.jpg`;
  await session.services.fileStore.writeBytes(relativePath, bytes);
  const file = {
    entityId: photoId,
    variant: 'original' as const,
    relativePath,
    sizeBytes: bytes.length,
  };
  await saveEdits(session, appraisalId, [buildPhotoEdit({}, photoId)], { files: [file] });
  return photoId;
}

export function savePhotoDeletion(session: UserContext, appraisalId: string, entityId: string) {
  return saveEdits(session, appraisalId, [
    { entity: 'photo', op: 'delete', entityId, payload: null },
  ]);
}

export async function saveTransition(
  session: UserContext,
  appraisalId: string,
  action: TransitionAction,
  comment?: string,
) {
  const { appraisal } = await getWorkspace(session, appraisalId);
  await saveEdits(session, appraisalId, [buildTransitionEdit(appraisal, action, comment)]);
}
