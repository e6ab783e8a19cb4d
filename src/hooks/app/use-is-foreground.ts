import { useSyncExternalStore } from 'react';

import { usePlatform } from './use-platform';

export function useIsForeground(): boolean {
  const { appState } = usePlatform();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
