import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '@/lib/services';

export const sharing: SharingService = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(message) {
    await Share.share({ message });
  },
};
