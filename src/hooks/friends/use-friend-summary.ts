import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { FRIENDS_QUERY_KEY } from '@/services/friends/friend-queries';
import { persistedQueryOptions } from '@/services/query/query-persistence';

export function useFriendSummary(): UseQueryResult<Schemas['FriendSummary']> {
  const { api } = useAccount();

  return useQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'summary'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/friends/summary', { signal })),
    ...persistedQueryOptions,
  });
}
