import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import { FRIENDS_QUERY_KEY } from '@/services/friends/friend-queries';
import type { User } from '@/services/wallet/types';

/** Fails with the reason when `username` cannot be paid. A change of blocks refetches it. */
export function useRecipient(username: string): UseQueryResult<User> {
  const { api } = useAccount();

  return useQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'recipient', username],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/wallet/recipients/{username}', {
          params: { path: { username } },
          signal,
        }),
      ),
    gcTime: 0,
  });
}
