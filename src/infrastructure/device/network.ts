import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/domain/ports/Device';

export function createNetwork(): Network {
  // Left on, the reachability check would call a third party every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
