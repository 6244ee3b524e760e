import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerService } from '@/lib/services';
import { DOCUMENT_MIME_TYPES } from '@domain/appraisal';

export const documentPicker: DocumentPickerService = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({
      type: [...DOCUMENT_MIME_TYPES, 'image/heic', 'image/heif'],
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
