import type { AppraisalSummary } from '@domain/appraisal';
import { getReportFileName } from '@domain/reportFileName';

import { ApiError, isUnreachable } from '../api/apiError';
import { evictCachedFiles, findCompleteFile } from '../files/cache';
import { readResponseBytes } from '../files/download';
import { getUserDirectory, insertLocalFile } from '../files/localFiles';
import type { UserContext } from '../session/userContext';

export const REPORT_MIME_TYPE = 'application/pdf';
// A 5 MB report takes 160 s at 256 kbit/s.
const REPORT_TIMEOUT_MS = 180_000;

export interface ReportFile {
  relativePath: string;
  /** True for the copy of an earlier revision, shown because the server is unreachable. */
  isOutdated: boolean;
}

async function downloadReport({ api }: UserContext, appraisalId: string): Promise<Uint8Array> {
  const url = `/appraisals/${appraisalId}/report`;
  const response = await api.send({ url, responseType: 'arraybuffer', timeout: REPORT_TIMEOUT_MS });
  // A captive portal answers 200 with a page of its own.
  if (!String(response.headers['content-type']).startsWith(REPORT_MIME_TYPE)) {
    throw new ApiError('invalid_response', `Response of ${url} is not a PDF`);
  }
  return readResponseBytes(response.data);
}

/** Downloads the report unless the phone has it for this revision. It keeps one copy per appraisal. */
export async function getReportFile(
  context: UserContext,
  appraisal: Pick<AppraisalSummary, 'id' | 'code' | 'revisionId'>,
): Promise<ReportFile> {
  const { database, serverClock, services, user } = context;
  const entityId = `report-${appraisal.id}`;
  // The share sheet shows the last segment as the file's name.
  const relativePath = `${getUserDirectory(user.id)}/cache/${entityId}-${appraisal.revisionId}/${getReportFileName(appraisal.code)}`;
  const cachedFile = await findCompleteFile(context, entityId, 'original');
  if (cachedFile?.relativePath === relativePath) return { relativePath, isOutdated: false };

  let bytes: Uint8Array;
  try {
    bytes = await downloadReport(context, appraisal.id);
  } catch (error) {
    if (!cachedFile || !isUnreachable(error)) throw error;
    return { relativePath: cachedFile.relativePath, isOutdated: true };
  }

  // The row precedes the bytes, so eviction and sign-out also find a partial file.
  await database.transaction((transaction) =>
    insertLocalFile(transaction, {
      appraisalId: appraisal.id,
      entityId,
      variant: 'original',
      relativePath,
      sizeBytes: bytes.length,
      lastUsedAt: serverClock.getInstant(),
    }),
  );
  if (cachedFile) await services.fileStore.deleteFile(cachedFile.relativePath);
  await evictCachedFiles(context);
  await services.fileStore.writeBytes(relativePath, bytes);
  return { relativePath, isOutdated: false };
}
