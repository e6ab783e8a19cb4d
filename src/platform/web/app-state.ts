import { createObservableValue } from '@/utils/observable-value';

import type { AppStateMonitor } from '../app-state';

export function createWebAppState(): AppStateMonitor {
  const isForeground = createObservableValue(!document.hidden);
  document.addEventListener('visibilitychange', () => {
    isForeground.set(!document.hidden);
  });

  return { isForeground: isForeground.get, subscribe: isForeground.subscribe };
}
