import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/utils/task-queue';

/**
 * Runs `handleState` after each change, one call at a time. Changes during a call share the next.
 * The returned function unsubscribes, and resolves once the last state has been handled.
 */
export function observeStore<State>(
  store: StoreApi<State>,
  handleState: (state: State) => Promise<void>,
): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let handledState = store.getState();

  async function handleLatestState(): Promise<void> {
    if (store.getState() !== handledState) {
      handledState = store.getState();
      await handleState(handledState);
    }
  }

  const unsubscribe = store.subscribe(
    () => void enqueueTask(handleLatestState),
  );

  return () => {
    unsubscribe();

    return enqueueTask(handleLatestState);
  };
}
