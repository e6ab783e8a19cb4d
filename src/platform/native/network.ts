import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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

  // iOS does not report a change of network that happens in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
