import type { StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@/services/account/account-context';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

interface Persistence<State> {
  store: StoreApi<State>;
  /** Changes within this time are saved together. */
  delayMs: number;
  /** `savedState` is the state of the last successful call, to compare with. */
  save(state: State, savedState: State): Promise<void>;
}

/**
 * Saves a store after it changes, and at once when the app leaves or enters the
 * foreground or the account stops. Each of these also repeats a failed save.
 */
export function persistOnChange<State>(
  context: AccountContext,
  { store, delayMs, save }: Persistence<State>,
): void {
  let savedState = store.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const enqueueTask = createTaskQueue();

  async function saveState(): Promise<void> {
    const state = store.getState();
    try {
      await save(state, savedState);
      savedState = state;
    } catch (error) {
      logError('Saving messaging state failed', error);
    }
  }

  function flushChanges(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return enqueueTask(saveState);
  }

  const unsubscribeStore = store.subscribe(() => {
    timer ??= setTimeout(flushChanges, delayMs);
  });
  const unsubscribeAppState = context.platform.appState.subscribe(flushChanges);

  context.onStop(() => {
    unsubscribeStore();
    unsubscribeAppState();
    return flushChanges();
  });
}
