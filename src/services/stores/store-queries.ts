import type { QueryKey } from '@tanstack/react-query';

import type { AccountContext } from '@/services/account/account-context';
import { setPersistedQueryData } from '@/services/query/query-persistence';

import type { Order } from './types';

export const storeQueryKeys = {
  /** Stores, products and quotes: everything that a price or stock change affects. */
  catalog: ['catalog'],
  ownStore: ['own-store'],
  ownStoreSummary: ['own-store', 'summary'],
  purchases: ['purchases'],
  orders: ['order'],
  getOrder: (id: string): QueryKey => ['order', id],
};

function invalidateQueries(
  { queryClient }: AccountContext,
  queryKeys: QueryKey[],
): void {
  for (const queryKey of queryKeys) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function invalidateCatalog(context: AccountContext): void {
  invalidateQueries(context, [storeQueryKeys.catalog]);
}

export function invalidateOwnStore(context: AccountContext): void {
  invalidateQueries(context, [storeQueryKeys.ownStore, storeQueryKeys.catalog]);
}

/** An order also changes stock, and the owner's counts and sales. */
export function invalidateOrder(
  context: AccountContext,
  orderId: string,
): void {
  invalidateOwnStore(context);
  invalidateQueries(context, [
    storeQueryKeys.getOrder(orderId),
    storeQueryKeys.purchases,
  ]);
}

/** Caches `order`, so that its screen opens at once, also offline. */
export function cacheOrder(
  { queryClient }: AccountContext,
  order: Order,
): void {
  const queryKey = storeQueryKeys.getOrder(order.id);

  setPersistedQueryData(queryClient, queryKey, order);
  void queryClient.invalidateQueries({ queryKey });
}
