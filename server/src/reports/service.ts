import { eq, inArray } from 'drizzle-orm';
import pLimit from 'p-limit';

import { mediaFiles, users } from '../database/schema';
import type { Dependencies } from '../dependencies';
import type { FullAppraisal } from '../domain/appraisal';
import { ApiError } from '../http/errors';
import { resizeToJpeg } from '../media/resizeImage';
import { getTemplate } from '../templates/service';

type ReportDependencies = Pick<Dependencies, 'database' | 'mediaStore' | 'logger'>;

// About 215 dpi in a photo frame, and 190 dpi on the cover.
const PHOTO_SIZE = { width: 756, height: 504 };
const COVER_SIZE = { width: 1400, height: 1400 };
const JPEG_QUALITY = 72;

// Shared by all reports: sharp runs on libuv's 4 threads, which sign-in and gzip also need.
const limitImageWork = pLimit(2);

/** Returns null for a file that does not decode, so that one photo cannot withhold the report. */
function loadImage(
  { database, mediaStore, logger }: ReportDependencies,
  { remoteKey, totalBytes }: { remoteKey: string; totalBytes: number },
  size: { width: number; height: number },
): Promise<Buffer | null> {
  return limitImageWork(async () => {
    const bytes = await mediaStore.readBytes(database, remoteKey, 0, totalBytes);
    try {
      return await resizeToJpeg(bytes, { ...size, quality: JPEG_QUALITY });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      logger.warn({ error, remoteKey }, 'report photo cannot be decoded');
      return null;
    }
  });
}

export async function createReport(
  dependencies: ReportDependencies,
  appraisal: FullAppraisal,
): Promise<Buffer> {
  const { database } = dependencies;
  const template = await getTemplate(database, appraisal.templateId);
  const [appraiser] = await database
    .select({ licenseNumber: users.licenseNumber })
    .from(users)
    .where(eq(users.id, appraisal.appraiserId));
  const files = await database
    .select({ remoteKey: mediaFiles.remoteKey, totalBytes: mediaFiles.totalBytes })
    .from(mediaFiles)
    .where(
      inArray(
        mediaFiles.remoteKey,
        appraisal.photos.flatMap((photo) => photo.remoteKey ?? []),
      ),
    );
  const filesByKey = new Map(files.map((file) => [file.remoteKey, file]));

  const coverFile = filesByKey.get(appraisal.mainPhotoRemoteKey ?? '');
  const photoImages = new Map<string, Buffer>();
  const [coverImage] = await Promise.all([
    coverFile ? loadImage(dependencies, coverFile, COVER_SIZE) : null,
    ...appraisal.photos.map(async (photo) => {
      const file = filesByKey.get(photo.remoteKey ?? '');
      const image = file && (await loadImage(dependencies, file, PHOTO_SIZE));
      if (image) photoImages.set(photo.id, image);
    }),
  ]);
  const appraiserLicenseNumber = appraiser?.licenseNumber ?? null;
  // Loaded on first use, so that a process which renders no report holds no pdfkit or fonts.
  const { renderReport } = await import('./renderReport');
  return renderReport({ appraisal, template, appraiserLicenseNumber, photoImages, coverImage });
}
