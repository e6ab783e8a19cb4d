import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import { sendOrderAction } from '@/services/stores/order-actions';
import {
  cacheOrder,
  invalidateOrder,
  storeQueryKeys,
} from '@/services/stores/store-queries';
import type { Order, OrderAction } from '@/services/stores/types';

export function usePurchases(): PagedQuery<Order> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: storeQueryKeys.purchases,
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/orders', { params: { query: { cursor } }, signal }),
      ),
    isPersisted: true,
  });
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: storeQueryKeys.getOrder(orderId),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/orders/{orderId}', { params: { path: { orderId } }, signal }),
      ),
  });
}

/** A refused action also refreshes the order, since the other side has usually changed it. */
export function useOrderAction(
  orderId: string,
): (action: OrderAction, reason: string) => Promise<void> {
  const account = useAccount();

  return async (action, reason) => {
    try {
      cacheOrder(
        account,
        await sendOrderAction(account.api, orderId, action, reason),
      );
      account.platform.haptics.play('success');
    } finally {
      invalidateOrder(account, orderId);
    }
  };
}
