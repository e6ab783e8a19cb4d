import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { FRIENDS_QUERY_KEY } from '@/services/friends/friend-queries';

export function useBlockedUsers(): PagedQuery<Schemas['BlockedUser']> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'blocks'],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/blocks', { params: { query: { cursor } }, signal }),
      ),
  });
}
