import { createObservableValue } from '@/utils/observable-value';

import type { TabLock, TabLockStatus } from '../desktop-window';

const LOCK_NAME = 'ciranda-app';

export function createWebTabLock(): TabLock {
  const status = createObservableValue<TabLockStatus>('acquiring');

  function requestLock(options: LockOptions): void {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        if (lock) {
          status.set('held');
          // The browser releases the lock when the tab closes.
          return new Promise(() => undefined);
        }

        status.set('waiting');
        return requestLock({});
      })
      // Another tab took the lock. A reload ends this tab's work at once, with no late write.
      .catch(() => location.reload());
  }

  requestLock({ ifAvailable: true });

  return {
    getStatus: status.get,
    subscribe: status.subscribe,
    takeOver: () => requestLock({ steal: true }),
  };
}
