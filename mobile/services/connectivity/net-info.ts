import NetInfo from '@react-native-community/netinfo';
import { MINUTE_MS, routes, SECOND_MS } from '@zagaye/contract';
import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(url: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: url + routes.health.path,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3 * SECOND_MS,
    // The socket's heartbeat notices a loss sooner, and every check costs the user data.
    reachabilityLongTimeout: 5 * MINUTE_MS,
    useNativeReachability: false,
  });
  return {
    onChange: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // It is null while a check is under way.
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
    recheck: () => void NetInfo.refresh(),
  };
}
