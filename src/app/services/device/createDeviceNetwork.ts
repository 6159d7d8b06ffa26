import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../Network';

export function createDeviceNetwork(): Network {
  // The default reachability check polls a third-party host, which the privacy policy excludes.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addConnectionListener: (listener) => ({
      remove: NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    }),
  };
}
