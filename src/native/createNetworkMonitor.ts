import type NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/NetworkMonitor';

export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>,
): NetworkMonitor {
  // The default reachability check polls a Google URL. Failed API requests
  // already reveal a connection that cannot reach the server.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return netInfo.addEventListener((state) => {
        // Null means unknown, which must not block requests.
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
