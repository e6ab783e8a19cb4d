import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { FRIENDS_QUERY_KEY } from '@/services/friends/friend-queries';

export function useUserProfile(
  userId: string,
): UseQueryResult<Schemas['UserProfile']> {
  const { api } = useAccount();

  return useQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'profile', userId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/users/{userId}/profile', {
          params: { path: { userId } },
          signal,
        }),
      ),
  });
}
