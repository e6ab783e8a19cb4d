import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import type { operations } from '@/services/api/generated/schema';
import type { Schemas } from '@/services/api/types';
import { FRIENDS_QUERY_KEY } from '@/services/friends/friend-queries';

export type RequestDirection =
  operations['list_friend_requests']['parameters']['query']['direction'];

export function useFriendRequests(
  direction: RequestDirection,
): PagedQuery<Schemas['FriendRequest']> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'requests', direction],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/friend-requests', {
          params: { query: { direction, cursor } },
          signal,
        }),
      ),
  });
}
