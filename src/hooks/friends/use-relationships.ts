import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { chunk } from 'es-toolkit';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { FRIENDS_QUERY_KEY } from '@/services/friends/friend-queries';

const MAX_IDS_PER_REQUEST = 200;

/** Returns each user's relationship to the caller, by user id. */
export function useRelationships(
  userIds: string[],
): UseQueryResult<Record<string, Schemas['Relationship']>> {
  const { api } = useAccount();

  return useQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'relationships', userIds],
    async queryFn({ signal }) {
      const batches = await Promise.all(
        chunk(userIds, MAX_IDS_PER_REQUEST).map((ids) =>
          unwrapResponse(
            api.POST('/users/profiles', { body: { userIds: ids }, signal }),
          ),
        ),
      );

      return Object.fromEntries(
        batches.flat().map(({ user, relationship }) => [user.id, relationship]),
      );
    },
  });
}
