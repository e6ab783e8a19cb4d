import { mapValues } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_OFFLINE_MOMENT_COUNT } from '@/config/moments';
import type { AccountContext } from '@/services/account/account-context';
import { MEDIA_URI_QUERY_KEY } from '@/services/media/media-item';
import type { MediaService } from '@/services/media/media-service';
import { logError } from '@/utils/log-error';

import { getCacheGroup, parseMomentIds } from './moment-media';
import {
  EMPTY_MOMENT_STATE,
  limitFeed,
  type MomentState,
  removeExpiredMoments,
  removeMoments,
  removeMomentsOutsideFeed,
} from './moment-state';
import { observeStore } from './store-observer';

const CACHE_KEY = 'moments/feed';

/** The Moments on this device, and their media files. */
export interface MomentCache {
  store: StoreApi<MomentState>;
  /** Marks Moments as on screen until the returned function is called. */
  retainMoments(momentIds: string[]): () => void;
  listRetainedIds(): string[];
  /** Removes `lostIds`, and deletes the media of every Moment that is neither cached nor on screen. */
  purgeMoments(lostIds: string[]): Promise<void>;
}

function toPersistedState(state: MomentState): MomentState {
  const { feed, entries } = removeMomentsOutsideFeed(
    limitFeed(state, MAX_OFFLINE_MOMENT_COUNT),
  );

  return {
    feed,
    entries: mapValues(entries, (entry) => ({
      ...entry,
      moment: { ...entry.moment, latestComments: [] },
    })),
  };
}

export async function openMomentCache(
  context: AccountContext,
  media: MediaService,
): Promise<MomentCache> {
  const savedState = await context.cache.get<MomentState>(CACHE_KEY);
  const store = createStore<MomentState>(
    () => savedState ?? EMPTY_MOMENT_STATE,
  );
  const retainers = new Set<{ momentIds: string[] }>();

  function listRetainedIds(): string[] {
    return [...retainers].flatMap((retainer) => retainer.momentIds);
  }

  async function purgeMoments(lostIds: string[]): Promise<void> {
    store.setState((state) => removeMoments(state, lostIds));

    const storedIds = parseMomentIds(await media.cache.listGroups());
    const keptIds = new Set([
      ...Object.keys(store.getState().entries),
      ...listRetainedIds(),
    ]);
    const unusedIds = storedIds.filter((id) => !keptIds.has(id));
    const cacheGroups = [...lostIds, ...unusedIds].map(getCacheGroup);

    await media.cache.deleteGroups(cacheGroups);
    // A Moment that becomes visible again must not start from a deleted file's URI.
    context.queryClient.removeQueries({
      queryKey: [MEDIA_URI_QUERY_KEY],
      predicate: ({ queryKey: [, sourceKey] }) =>
        cacheGroups.some((group) => String(sourceKey).startsWith(`${group}/`)),
    });
  }

  function expireMoments(): void {
    store.setState((state) => removeExpiredMoments(state, context.userId));
    purgeMoments([]).catch((error: unknown) => {
      logError('Could not delete the media of expired Moments', error);
    });
  }

  context.onStop(
    observeStore(store, (state) =>
      context.cache.set(CACHE_KEY, toPersistedState(state)),
    ),
  );
  expireMoments();
  context.onStop(context.platform.appState.subscribe(expireMoments));

  return {
    store,
    listRetainedIds,
    purgeMoments,
    retainMoments(momentIds) {
      const retainer = { momentIds };
      retainers.add(retainer);

      return () => retainers.delete(retainer);
    },
  };
}
