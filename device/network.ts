import { addNetworkStateListener } from 'expo-network';

import type { NetworkService } from '@/lib/services';

export const network: NetworkService = {
  subscribe(listener) {
    let previousStateKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the state on each change of signal strength or bandwidth.
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      listener(isConnected === true);
    });
    return () => subscription.remove();
  },
};
