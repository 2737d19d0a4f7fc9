import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '@services/Connectivity';

export function createConnectivity(apiUrl: string): Connectivity {
  // Android reports reachability itself. On iOS, NetInfo polls this URL instead of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
  return {
    subscribe: listener =>
      // Both values are null until the first check ends.
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
