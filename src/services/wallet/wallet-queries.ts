import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import type { AccountContext } from '@/services/account/account-context';

/** Each stored query is read at startup, so their number is bounded. */
const MAX_STORED_ITEM_COUNT = 100;

export const walletQueryKeys = {
  all: ['wallet'],
  summary: ['wallet', 'summary'],
  activity: ['wallet', 'activity'],
  paymentMethods: ['wallet', 'payment-methods'],
  transactions: ['wallet', 'transaction'],
  getTransaction: (id: string): QueryKey => ['wallet', 'transaction', id],
  splitBillList: ['split-bill-list'],
  splitBills: ['split-bill'],
  getSplitBill: (id: string): QueryKey => ['split-bill', id],
};

export function invalidateWalletQueries({ queryClient }: AccountContext): void {
  void queryClient.invalidateQueries({ queryKey: walletQueryKeys.all });
}

export function invalidateSplitBill(
  { queryClient }: AccountContext,
  splitBillId: string,
): void {
  for (const queryKey of [
    walletQueryKeys.getSplitBill(splitBillId),
    walletQueryKeys.splitBillList,
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Keeps only the newest items among the queries under `keyPrefix`. */
export function removeOldestItems(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
): void {
  const items = queryClient.getQueriesData<{ createdAt: string }>({
    queryKey: keyPrefix,
  });
  const newestFirst = orderBy(items, [([, item]) => item?.createdAt], ['desc']);

  for (const [queryKey] of newestFirst.slice(MAX_STORED_ITEM_COUNT)) {
    queryClient.removeQueries({ queryKey });
  }
}
