import { createObservableValue } from '@/utils/observable-value';

import type { NetworkMonitor } from '../network';

export function createWebNetwork(): NetworkMonitor {
  const isOnline = createObservableValue(navigator.onLine);
  window.addEventListener('online', () => isOnline.set(true));
  window.addEventListener('offline', () => isOnline.set(false));

  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
