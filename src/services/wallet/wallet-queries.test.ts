import { QueryClient } from '@tanstack/react-query';

import { removeOldestItems, walletQueryKeys } from './wallet-queries';

it('keeps only the newest 100 transactions', () => {
  const queryClient = new QueryClient();
  const { getTransaction, transactions } = walletQueryKeys;
  for (let index = 0; index <= 100; index += 1) {
    const createdAt = new Date(index * 1000).toISOString();
    queryClient.setQueryData(getTransaction(String(index)), { createdAt });
  }

  removeOldestItems(queryClient, transactions);

  expect(queryClient.getQueryData(getTransaction('0'))).toBeUndefined();
  expect(queryClient.getQueriesData({ queryKey: transactions })).toHaveLength(
    100,
  );
  queryClient.clear();
});
