import { addEventListener, configure } from '@react-native-community/netinfo';
import { resolveApiPath } from '../../lib/urls';
import type { Connectivity } from '../services';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // NetInfo's defaults probe a third party and accept only a 204. Any response from our server proves a connection.
  configure({ reachabilityUrl: resolveApiPath(apiUrl, '/health'), reachabilityTest: async () => true });

  return {
    subscribe: (listener) =>
      // Both fields are null until they are known, which counts as online.
      addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
