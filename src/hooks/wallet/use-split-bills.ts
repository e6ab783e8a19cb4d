import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import type { SplitBill } from '@/services/wallet/types';
import {
  invalidateSplitBill,
  walletQueryKeys,
} from '@/services/wallet/wallet-queries';

export type SplitBillAction =
  { type: 'decline' | 'cancel' } | { type: 'request'; userId: string };

export function useSplitBills(): PagedQuery<SplitBill> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: walletQueryKeys.splitBillList,
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/split-bills', { params: { query: { cursor } }, signal }),
      ),
    isPersisted: true,
  });
}

export function useSplitBill(splitBillId: string): UseQueryResult<SplitBill> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: walletQueryKeys.getSplitBill(splitBillId),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/split-bills/{splitBillId}', {
          params: { path: { splitBillId } },
          signal,
        }),
      ),
    // A settled or cancelled bill never changes.
    staleTime: ({ state }) =>
      state.data && state.data.state !== 'open' ? 'static' : 0,
  });
}

function sendSplitBillAction(
  api: ApiClient,
  splitBillId: string,
  action: SplitBillAction,
): Promise<SplitBill> {
  if (action.type === 'request') {
    return unwrapResponse(
      api.POST('/split-bills/{splitBillId}/shares/{userId}/request', {
        params: { path: { splitBillId, userId: action.userId } },
      }),
    );
  }

  return unwrapResponse(
    api.POST(`/split-bills/{splitBillId}/${action.type}`, {
      params: { path: { splitBillId } },
    }),
  );
}

export function useSplitBillAction(
  splitBillId: string,
): UseMutationResult<SplitBill, Error, SplitBillAction> {
  const account = useAccount();

  return useMutation({
    mutationFn: (action) =>
      sendSplitBillAction(account.api, splitBillId, action),
    onSuccess: (splitBill) =>
      account.queryClient.setQueryData(
        walletQueryKeys.getSplitBill(splitBillId),
        splitBill,
      ),
    // A refusal also means that the shown bill is out of date.
    onSettled: () => invalidateSplitBill(account, splitBillId),
  });
}
