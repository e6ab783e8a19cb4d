import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { JsonStore } from '@/services/storage/json-store';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';

/** Spread into a query's options to keep its data across restarts. */
export const persistedQueryOptions = {
  meta: { isPersisted: true },
  // Garbage collection would remove the stored copy too.
  gcTime: Infinity,
};

const KEY_PREFIX = 'query/';

/** Makes a restored query stale, so that its first use refetches it. */
const STALE_UPDATED_AT_MS = 1;

interface PersistedQuery {
  queryKey: QueryKey;
  data: unknown;
}

/** Sets the data of a persisted query that no hook has created yet. */
export function setPersistedQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
  updatedAt: number = Date.now(),
): void {
  const options = { ...persistedQueryOptions, queryKey };
  queryClient.getQueryCache().build(queryClient, options);
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

export async function restoreQueries(
  queryClient: QueryClient,
  cache: JsonStore,
): Promise<void> {
  for (const key of await cache.listKeys(KEY_PREFIX)) {
    const persistedQuery = await cache.get<PersistedQuery>(key);
    if (persistedQuery) {
      const { queryKey, data } = persistedQuery;
      setPersistedQueryData(queryClient, queryKey, data, STALE_UPDATED_AT_MS);
    }
  }
}

/** Mirrors the data of each persisted query to `cache`, one entry per query. */
export function persistQueries(
  queryClient: QueryClient,
  cache: JsonStore,
): Unsubscribe {
  const savedData = new WeakMap<Query, unknown>();

  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.isPersisted) {
      return;
    }
    const key = KEY_PREFIX + query.queryHash;
    const { data } = query.state;

    if (type === 'removed') {
      cache.remove(key).catch((error: unknown) => {
        logError(`Could not remove "${key}"`, error);
      });
    } else if (type === 'updated' && data !== savedData.get(query)) {
      savedData.set(query, data);
      const persistedQuery: PersistedQuery = { queryKey: query.queryKey, data };
      void cache.set(key, persistedQuery);
    }
  });
}
