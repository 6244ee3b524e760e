import { openSettings, openURL } from 'expo-linking';

import type { LinkingService } from '@/lib/services';

export const linking: LinkingService = {
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
