import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../../types/services';

export function createNetwork(): Network {
  // The default reachability check polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not hold back a request.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
