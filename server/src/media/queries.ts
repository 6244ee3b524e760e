import { and, eq, isNotNull, isNull, lt, notExists, sql } from 'drizzle-orm';

import { buildScopeCondition, buildWorkSubmissionCondition } from '../appraisals/scope';
import { definePreparedQuery, type Database } from '../database/connection';
import { appraisals, documents, mediaFiles, photos, rejectedChanges } from '../database/schema';
import type { DocumentMimeType } from '../domain/appraisal';
import type { Actor } from '../domain/user';

export type MediaFile = typeof mediaFiles.$inferSelect;
type NewMediaFile = Pick<
  MediaFile,
  'appraisalId' | 'entity' | 'entityId' | 'uploadedBy' | 'mimeType' | 'totalBytes' | 'updatedAt'
>;

export interface ReadableFile {
  remoteKey: string;
  mimeType: DocumentMimeType;
  totalBytes: number;
  /** Null for a photo. */
  fileName: string | null;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const INCOMPLETE_FILE_RETENTION_MS = 7 * DAY_MS;
const UNREFERENCED_FILE_RETENTION_MS = 60 * DAY_MS;

const getUploadScopeQuery = definePreparedQuery((database) =>
  database
    .select({ id: appraisals.id })
    .from(appraisals)
    .where(
      and(
        eq(appraisals.id, sql.placeholder('appraisalId')),
        buildWorkSubmissionCondition(sql.placeholder('userId')),
      ),
    )
    .prepare('select_upload_scope'),
);

export async function canUploadFile(
  database: Database,
  userId: string,
  appraisalId: string,
): Promise<boolean> {
  const rows = await getUploadScopeQuery(database).execute({ appraisalId, userId });
  return rows.length > 0;
}

const getFileUpsert = definePreparedQuery((database) =>
  database
    .insert(mediaFiles)
    .values({
      appraisalId: sql.placeholder('appraisalId'),
      entity: sql.placeholder('entity'),
      entityId: sql.placeholder('entityId'),
      uploadedBy: sql.placeholder('uploadedBy'),
      mimeType: sql.placeholder('mimeType'),
      totalBytes: sql.placeholder('totalBytes'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .onConflictDoUpdate({
      target: [mediaFiles.appraisalId, mediaFiles.entityId],
      set: { updatedAt: sql`excluded.updated_at` },
    })
    .returning()
    .prepare('upsert_media_file'),
);

/** Returns the entity's new or existing row, locked until the transaction ends. */
export async function insertOrLockFile(
  transaction: Database,
  file: NewMediaFile,
): Promise<MediaFile | undefined> {
  const [row] = await getFileUpsert(transaction).execute(file);
  return row;
}

export async function lockFile(
  transaction: Database,
  { appraisalId, entityId }: Pick<MediaFile, 'appraisalId' | 'entityId'>,
): Promise<MediaFile | undefined> {
  const [row] = await transaction
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.appraisalId, appraisalId), eq(mediaFiles.entityId, entityId)))
    .for('no key update');
  return row;
}

const getProgressUpdate = definePreparedQuery((database) =>
  database
    .update(mediaFiles)
    .set({
      receivedBytes: sql`${sql.placeholder('receivedBytes')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
      completedAt: sql`${sql.placeholder('completedAt')}`,
    })
    .where(eq(mediaFiles.remoteKey, sql.placeholder('remoteKey')))
    .prepare('update_media_progress'),
);

export async function updateProgress(
  transaction: Database,
  progress: Pick<MediaFile, 'remoteKey' | 'receivedBytes' | 'updatedAt' | 'completedAt'>,
): Promise<void> {
  await getProgressUpdate(transaction).execute(progress);
}

export async function deleteFile(database: Database, remoteKey: string): Promise<void> {
  await database.delete(mediaFiles).where(eq(mediaFiles.remoteKey, remoteKey));
}

/** Finds a complete file of an appraisal in the user's scope. Bank staff get the main photo only. */
export async function findReadableFile(
  database: Database,
  user: Actor,
  remoteKey: string,
): Promise<ReadableFile | undefined> {
  const [file] = await database
    .select({
      remoteKey: mediaFiles.remoteKey,
      mimeType: mediaFiles.mimeType,
      totalBytes: mediaFiles.totalBytes,
      fileName: documents.fileName,
    })
    .from(mediaFiles)
    .innerJoin(appraisals, eq(appraisals.id, mediaFiles.appraisalId))
    .leftJoin(documents, eq(documents.remoteKey, mediaFiles.remoteKey))
    .where(
      and(
        eq(mediaFiles.remoteKey, remoteKey),
        isNotNull(mediaFiles.completedAt),
        buildScopeCondition(user),
        user.role === 'bank' ? eq(appraisals.mainPhotoRemoteKey, remoteKey) : undefined,
      ),
    );
  return file;
}

/**
 * Deletes uploads that stopped, and complete files whose record never arrived. A phone that returns
 * later still has its copy and uploads it again. The file of a rejected change is kept.
 */
export async function deleteAbandonedFiles(database: Database, now: Date): Promise<void> {
  const isOlderThan = (ageMs: number) =>
    lt(mediaFiles.updatedAt, new Date(now.getTime() - ageMs).toISOString());
  const isUnreferenced = and(
    notExists(database.select().from(photos).where(eq(photos.remoteKey, mediaFiles.remoteKey))),
    notExists(
      database.select().from(documents).where(eq(documents.remoteKey, mediaFiles.remoteKey)),
    ),
    notExists(
      database
        .select()
        .from(rejectedChanges)
        .where(
          and(
            eq(rejectedChanges.appraisalId, mediaFiles.appraisalId),
            eq(rejectedChanges.entityId, mediaFiles.entityId),
          ),
        ),
    ),
  );
  await database
    .delete(mediaFiles)
    .where(and(isNull(mediaFiles.completedAt), isOlderThan(INCOMPLETE_FILE_RETENTION_MS)));
  await database
    .delete(mediaFiles)
    .where(and(isOlderThan(UNREFERENCED_FILE_RETENTION_MS), isUnreferenced));
}
