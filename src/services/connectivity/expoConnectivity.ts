import * as Network from 'expo-network';

import type { Connectivity } from '@/src/services/connectivity/connectivity';

// `isInternetReachable` is not used: Android reports false on networks that only block its probe.
function isConnected(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export function createExpoConnectivity(): Connectivity {
  return {
    isOnline: async () => isConnected(await Network.getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = Network.addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
