import NetInfo from '@react-native-community/netinfo';

import { createObservableValue } from '@/utils/observable-value';

import type { NetworkMonitor } from '../network';

export function createNativeNetwork(): NetworkMonitor {
  // NetInfo's reachability probe would poll a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = createObservableValue(true);
  NetInfo.addEventListener(({ isConnected }) => {
    // `null` means not yet known, and a request is the quickest way to find out.
    isOnline.set(isConnected !== false);
  });

  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
