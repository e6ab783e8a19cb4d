import type { AccountContext } from '@/services/account/account-context';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';

import type { MomentCache } from './moment-cache';
import { reloadMomentQueries } from './moment-queries';
import {
  addFeedPage,
  applyRevalidation,
  putMoments,
  removeMomentsOutsideFeed,
} from './moment-state';
import { createRequestQueue } from './request-queue';
import { buildRevalidationRequests } from './revalidation-requests';
import type { Moment } from './types';

/** The only writer of server responses to the cache. */
export interface MomentSync {
  loadNextFeedPage(): Promise<void>;
  /** Caches a Moment's current state, or purges it if it is no longer visible. */
  loadMoment(momentId: string): Promise<void>;
  setLiked(momentId: string, isLiked: boolean): Promise<void>;
  /** Discards in-flight responses, and brings the cache and every open list up to date. */
  revalidateMoments(): Promise<void>;
}

export function createMomentSync(
  { api, queryClient, onStop }: AccountContext,
  { store, listRetainedIds, purgeMoments }: MomentCache,
): MomentSync {
  const { runRequest, restartActiveRequest, close } = createRequestQueue();
  // Counts, not a flag: a change can arrive when a response is past aborting.
  let changeCount = 0;
  let revalidatedChangeCount = 0;
  onStop(close);

  async function extendFeed(signal: AbortSignal): Promise<void> {
    const initialSince = store.getState().feed?.since;
    if (initialSince === null) {
      return;
    }

    // Without a cursor, the first pages repeat Moments that are already cached.
    while (store.getState().feed?.since === initialSince) {
      const query = { cursor: store.getState().feed?.cursor };
      const page = await unwrapResponse(
        api.GET('/moments', { params: { query }, signal }),
      );
      store.setState((state) => addFeedPage(state, page));
    }
  }

  async function revalidateCache(signal: AbortSignal): Promise<void> {
    const coveredChangeCount = changeCount;
    if (coveredChangeCount === revalidatedChangeCount) {
      return;
    }

    const retainedIds = listRetainedIds();
    store.setState((state) => removeMomentsOutsideFeed(state, retainedIds));
    const revalidations = await Promise.all(
      buildRevalidationRequests(store.getState(), retainedIds).map((body) =>
        unwrapResponse(api.POST('/moments/revalidate', { body, signal })),
      ),
    );

    revalidatedChangeCount = coveredChangeCount;
    // Oldest range first, so that the feed ends at its newest gap.
    store.setState((state) =>
      revalidations.reduceRight(applyRevalidation, state),
    );
    await purgeMoments(revalidations.flatMap(({ removedIds }) => removedIds));
  }

  function cacheResponse(
    momentId: string,
    sendRequest: (signal: AbortSignal) => Promise<Moment>,
  ): Promise<void> {
    return runRequest(async (signal) => {
      try {
        const moment = await sendRequest(signal);
        store.setState((state) => putMoments(state, [moment]));
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
        await purgeMoments([momentId]);
      }
    });
  }

  return {
    loadNextFeedPage: () => runRequest(extendFeed),

    loadMoment: (momentId) =>
      cacheResponse(momentId, (signal) =>
        unwrapResponse(
          api.GET('/moments/{momentId}', {
            params: { path: { momentId } },
            signal,
          }),
        ),
      ),

    setLiked: (momentId, isLiked) =>
      cacheResponse(momentId, (signal) => {
        const options = { params: { path: { momentId } }, signal };

        return unwrapResponse(
          isLiked
            ? api.PUT('/moments/{momentId}/like', options)
            : api.DELETE('/moments/{momentId}/like', options),
        );
      }),

    async revalidateMoments() {
      changeCount += 1;
      restartActiveRequest();
      await Promise.all([
        runRequest(revalidateCache),
        reloadMomentQueries(queryClient),
      ]);
    },
  };
}
