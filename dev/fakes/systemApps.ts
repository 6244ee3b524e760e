import type { LinkingService, SharingService } from '@/lib/services';

export const sharing: SharingService = {
  async shareFile(uri, mimeType) {
    const download = `lindero.${mimeType.split('/')[1]}`;
    Object.assign(document.createElement('a'), { href: uri, download }).click();
  },
  shareText: async (message) => window.alert(`A phone opens its share sheet with:\n\n${message}`),
};

export const linking: LinkingService = {
  openSettings: async () =>
    window.alert('A phone opens its Settings app. Here, use the preview controls.'),
  openUrl: async (url) => window.alert(`A phone opens ${url}`),
};
