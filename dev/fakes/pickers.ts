import type { DocumentPickerService, ImagePickerService } from '@/lib/services';
import { DOCUMENT_MIME_TYPES, PHOTO_CATEGORIES } from '@domain/appraisal';

import { readPreviewSettings } from '../controls/previewSettings';
import { drawDocumentPageSvg, drawPhotoSvg } from '../seed/drawings';

/** Opens the browser's file chooser, which Playwright answers through its `filechooser` event. */
function chooseFiles(accept: string): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

let photoCount = 0;
let pageCount = 0;

/** The Documents tab gets a deed's page; any other screen gets each photo category in turn. */
function drawCameraSvg(): string {
  if (window.location.href.includes('documents')) return drawDocumentPageSvg(++pageCount);
  const category = PHOTO_CATEGORIES[photoCount % PHOTO_CATEGORIES.length] ?? 'facade';
  return drawPhotoSvg({ category, propertyType: 'house', variant: photoCount++ });
}

export const imagePicker: ImagePickerService = {
  async takePhoto() {
    if (readPreviewSettings().isCameraDenied) return { status: 'denied' };
    const uri = URL.createObjectURL(new Blob([drawCameraSvg()], { type: 'image/svg+xml' }));
    return { status: 'captured', image: { uri, takenAt: null, coordinates: null } };
  },
  async pickFromGallery(maxCount) {
    const files = await chooseFiles('image/*');
    return files
      .slice(0, maxCount)
      .map((file) => ({ uri: URL.createObjectURL(file), takenAt: null, coordinates: null }));
  },
  getInterruptedResult: () => Promise.resolve([]),
};

export const documentPicker: DocumentPickerService = {
  async pickFiles() {
    const files = await chooseFiles(DOCUMENT_MIME_TYPES.join(','));
    return files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name }));
  },
};
