import { JPEG_OPTIONS } from '../files/jpegOptions';
import { getUserDirectory } from '../files/localFiles';
import type { PickedImage, Services } from '../services';
import type { UserContext } from '../session/userContext';
import { getErrorCode } from '../sync/errorCode';
import { listScanDrafts, readScanDraft, updateScanDraft, type ScanPage } from './scanDraft';

export const MAX_SCAN_PAGE_COUNT = 100;

export type ScanContext = Omit<UserContext, 'services'> & { services: Services };

interface CaptureRequest {
  appraisalId: string;
  source: 'camera' | 'gallery';
  /** The page that the new image replaces; null appends. */
  retakenPageId: string | null;
}

/** Encodes `sourceUri` as a page of the draft. Rejects when it cannot be decoded or stored. */
async function storePage(
  context: ScanContext,
  { appraisalId, retakenPageId }: Omit<CaptureRequest, 'source'>,
  sourceUri: string,
  rotationDegrees = 0,
): Promise<void> {
  const { fileStore, imageProcessor, crypto } = context.services;
  const id = crypto.createUuid();
  const relativePath = `${getUserDirectory(context.user.id)}/scans/${id}.jpg`;
  const jpeg = await imageProcessor.encodeJpeg(sourceUri, { ...JPEG_OPTIONS, rotationDegrees });
  await fileStore.importFile(jpeg.uri, relativePath);
  const newPage = {
    id,
    relativePath,
    sizeBytes: (await fileStore.getSizeBytes(relativePath)) ?? 0,
  };
  await updateScanDraft(context, appraisalId, ({ pages }) => ({
    pages: pages.some((page) => page.id === retakenPageId)
      ? pages.map((page) => (page.id === retakenPageId ? newPage : page))
      : [...pages, newPage],
  }));
}

/** Returns how many images could not be decoded. A full disk rejects. */
async function storeImages(
  context: ScanContext,
  request: Omit<CaptureRequest, 'source'>,
  images: PickedImage[],
): Promise<number> {
  let unreadableCount = 0;
  for (const { uri } of images) {
    try {
      await storePage(context, request, uri);
    } catch (error) {
      if (getErrorCode(error) === 'storage_full') throw error;
      unreadableCount += 1;
    }
    await context.services.fileStore.deleteTemporaryFile(uri);
  }
  return unreadableCount;
}

/** Opens the camera or the gallery and adds the result to the draft. A denied camera opens the gallery. */
export async function capturePages(
  context: ScanContext,
  request: CaptureRequest,
  onCameraDenied: () => void,
): Promise<{ unreadableCount: number }> {
  const { imagePicker } = context.services;
  const { appraisalId, source, retakenPageId } = request;
  const { pages } = await readScanDraft(context.database, appraisalId);

  async function pickImages(): Promise<PickedImage[]> {
    if (source === 'camera') {
      const result = await imagePicker.takePhoto();
      if (result.status !== 'denied') return result.status === 'captured' ? [result.image] : [];
      onCameraDenied();
    }
    return imagePicker.pickFromGallery(retakenPageId ? 1 : MAX_SCAN_PAGE_COUNT - pages.length);
  }

  await updateScanDraft(context, appraisalId, () => ({ openPicker: { retakenPageId } }));
  try {
    return { unreadableCount: await storeImages(context, request, await pickImages()) };
  } finally {
    await updateScanDraft(context, appraisalId, () => ({ openPicker: null }));
  }
}

export function rotatePage(
  context: ScanContext,
  appraisalId: string,
  page: ScanPage,
): Promise<void> {
  const sourceUri = context.services.fileStore.getUri(page.relativePath);
  return storePage(context, { appraisalId, retakenPageId: page.id }, sourceUri, 90);
}

/** Finishes a capture that the previous process left open. Returns its appraisal's id, if any. */
export async function recoverInterruptedCapture(context: ScanContext): Promise<string | null> {
  const draft = (await listScanDrafts(context.database)).find((item) => item.openPicker);
  if (!draft?.openPicker) return null;
  const { appraisalId, openPicker } = draft;
  await updateScanDraft(context, appraisalId, () => ({ openPicker: null }));
  const images = await context.services.imagePicker.getInterruptedResult();
  await storeImages(context, { appraisalId, ...openPicker }, images);
  return appraisalId;
}
