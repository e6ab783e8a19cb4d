import type { AccountContext } from '@/services/account/account-context';
import { isTransientError } from '@/services/api/api-error';
import { logError } from '@/utils/log-error';

import type { MomentCache } from './moment-cache';
import { momentQueryKeys, reloadMomentQueries } from './moment-queries';
import type { MomentSync } from './moment-sync';

const RETRY_DELAY_MS = 5000;

/** Background refreshes. After a failure they revalidate until it succeeds, so they never reject. */
export interface MomentUpdates {
  refreshAll(): Promise<void>;
  refreshNewMoment(momentId: string): Promise<void>;
  refreshReactions(momentId: string): Promise<void>;
}

export function startMomentUpdates(
  { socket, queryClient, onStop }: AccountContext,
  { store }: MomentCache,
  sync: MomentSync,
): MomentUpdates {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(error: unknown): void {
    if (!isTransientError(error)) {
      logError('Could not refresh Moments', error);
    } else if (socket.isConnected()) {
      // Without a connection, the next one triggers the revalidation.
      clearTimeout(retryTimer);
      retryTimer = setTimeout(refreshAll, RETRY_DELAY_MS);
    }
  }

  function refreshAll(): Promise<void> {
    clearTimeout(retryTimer);

    return sync.revalidateMoments().catch(handleFailure);
  }

  async function refreshNewMoment(momentId: string): Promise<void> {
    await Promise.all([
      sync.loadMoment(momentId).catch(handleFailure),
      reloadMomentQueries(queryClient, momentQueryKeys.grids),
    ]);
  }

  async function refreshReactions(momentId: string): Promise<void> {
    const isCached = momentId in store.getState().entries;

    await Promise.all([
      isCached && sync.loadMoment(momentId).catch(handleFailure),
      reloadMomentQueries(queryClient, momentQueryKeys.getReactions(momentId)),
    ]);
  }

  const subscriptions = [
    socket.onResynchronize(refreshAll),
    socket.on('moments:changed', refreshAll),
    socket.on('user:changed', refreshAll),
    socket.on('moment:created', ({ momentId }) => refreshNewMoment(momentId)),
    socket.on('moment:reactions', ({ momentId }) => refreshReactions(momentId)),
    socket.on('moment:activity', () =>
      reloadMomentQueries(queryClient, momentQueryKeys.activity),
    ),
  ];
  subscriptions.forEach(onStop);
  onStop(() => clearTimeout(retryTimer));

  return { refreshAll, refreshNewMoment, refreshReactions };
}
