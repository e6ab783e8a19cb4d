import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import type { Transaction } from '@/services/wallet/types';
import { walletQueryKeys } from '@/services/wallet/wallet-queries';

export function useActivity(): PagedQuery<Transaction> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: walletQueryKeys.activity,
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/wallet/transactions', {
          params: { query: { cursor } },
          signal,
        }),
      ),
    isPersisted: true,
  });
}

export function useTransaction(
  transactionId: string,
): UseQueryResult<Transaction> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: walletQueryKeys.getTransaction(transactionId),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/wallet/transactions/{transactionId}', {
          params: { path: { transactionId } },
          signal,
        }),
      ),
    // A transfer never changes, so the cards in chats are fetched only once.
    staleTime: ({ state }) => (state.data?.type === 'transfer' ? 'static' : 0),
  });
}
