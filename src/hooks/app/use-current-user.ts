import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type CurrentUser,
  currentUserQueryKey,
} from '@/services/account/current-user';
import { unwrapResponse } from '@/services/api/client';
import { persistedQueryOptions } from '@/services/query/query-persistence';

import { useAccount } from './use-account';

export function useCurrentUser(): UseQueryResult<CurrentUser> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: currentUserQueryKey,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me', { signal })),
  });
}
