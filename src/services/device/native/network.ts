import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../types';

export function createNetwork(apiBaseUrl: string): Network {
  NetInfo.configure({
    // The default probe contacts Google and accepts only status 204.
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    // Android's own check reports no internet on a Wi-Fi that reaches only our server.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      // Null means "not known yet", which must not block the first requests.
      const unsubscribe = NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) =>
          listener(isConnected !== false && isInternetReachable !== false)
      );
      // iOS reports no change that happened in the background, where a probe can also fail.
      const appStateSubscription = AppState.addEventListener(
        'change',
        (state) => {
          if (state === 'active') {
            void NetInfo.refresh();
          }
        }
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
