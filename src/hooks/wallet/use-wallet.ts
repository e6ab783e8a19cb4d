import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import type { Wallet } from '@/services/wallet/types';
import { walletQueryKeys } from '@/services/wallet/wallet-queries';

export function useWallet(): UseQueryResult<Wallet> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: walletQueryKeys.summary,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/wallet', { signal })),
  });
}
