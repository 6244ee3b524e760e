import { addNetworkStateListener } from 'expo-network';

import type { NetworkService } from '@/lib/services';

export const network: NetworkService = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
