import { AxiosError, getAdapter } from 'axios';

import type { HttpSettings, NetworkService } from '@/lib/services';

import { subscribeToPreviewEvent } from '../controls/previewEvents';
import { readPreviewSettings } from '../controls/previewSettings';

const sendRequest = getAdapter('xhr');

export const http: HttpSettings = {
  // Without EXPO_PUBLIC_API_URL, the API is expected on the origin that serves the preview.
  baseUrl: process.env.EXPO_PUBLIC_API_URL || window.location.origin,
  adapter: (config) =>
    readPreviewSettings().isOffline
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
      : sendRequest(config),
};

export const network: NetworkService = {
  subscribe(listener) {
    const notifyListener = (): void =>
      listener(navigator.onLine && !readPreviewSettings().isOffline);
    const unsubscribe = subscribeToPreviewEvent('connectivityChanged', notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      unsubscribe();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
