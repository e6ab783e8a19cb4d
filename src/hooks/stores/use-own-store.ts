import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import { storeQueryKeys } from '@/services/stores/store-queries';
import type {
  Order,
  OwnStore,
  Product,
  StoreOrderFilter,
} from '@/services/stores/types';

/** `data` is null for a user who has not registered a store. */
export function useOwnStore(): UseQueryResult<OwnStore | null> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: storeQueryKeys.ownStoreSummary,
    async queryFn({ signal }) {
      try {
        return await unwrapResponse(api.GET('/me/store', { signal }));
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          return null;
        }
        throw error;
      }
    },
  });
}

/** The number of orders that wait for the owner. */
export function useOpenOrderCount(): number {
  const { data: ownStore } = useOwnStore();

  return ownStore
    ? ownStore.ordersToShipCount + ownStore.refundRequestCount
    : 0;
}

export function useOwnProducts(): PagedQuery<Product> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [...storeQueryKeys.ownStore, 'products'],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/me/store/products', {
          params: { query: { cursor } },
          signal,
        }),
      ),
    isPersisted: true,
  });
}

export function useOwnStoreOrders(
  filter: StoreOrderFilter | undefined,
): PagedQuery<Order> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [...storeQueryKeys.ownStore, 'orders', { filter }],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/me/store/orders', {
          params: { query: { filter, cursor } },
          signal,
        }),
      ),
    isPersisted: filter === undefined,
  });
}
