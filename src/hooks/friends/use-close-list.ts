import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import {
  FRIENDS_QUERY_KEY,
  invalidateFriendQueries,
} from '@/services/friends/friend-queries';

interface CloseListChanges {
  addUserIds: string[];
  removeUserIds: string[];
}

interface CloseListEditor {
  query: UseQueryResult<Schemas['UserSummary'][]>;
  selectedIds: string[];
  setSelectedIds(userIds: string[]): void;
  hasChanges: boolean;
  saveMutation: UseMutationResult<unknown, Error, void>;
}

const PAGE_SIZE = 100;
const NO_CHANGES: CloseListChanges = { addUserIds: [], removeUserIds: [] };

async function listCloseFriends(
  api: ApiClient,
  cursor?: string,
): Promise<Schemas['UserSummary'][]> {
  const { items, nextCursor } = await unwrapResponse(
    api.GET('/friends', {
      params: { query: { closeOnly: true, cursor, limit: PAGE_SIZE } },
    }),
  );
  const users = items.map((friend) => friend.user);

  return nextCursor
    ? [...users, ...(await listCloseFriends(api, nextCursor))]
    : users;
}

/** Holds the edit as a difference, so that saving it keeps a change made on another device. */
export function useCloseListEditor(): CloseListEditor {
  const account = useAccount();
  const [changes, setChanges] = useState(NO_CHANGES);

  const query = useQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'close-list'],
    queryFn: () => listCloseFriends(account.api),
  });
  const savedIds = query.data?.map((user) => user.id) ?? [];

  const saveMutation = useMutation({
    mutationFn: () => account.api.PATCH('/close-friends', { body: changes }),
    async onSuccess() {
      await invalidateFriendQueries(account);
      setChanges(NO_CHANGES);
    },
  });

  return {
    query,
    selectedIds: [
      ...difference(savedIds, changes.removeUserIds),
      ...difference(changes.addUserIds, savedIds),
    ],
    setSelectedIds: (userIds) =>
      setChanges({
        addUserIds: difference(userIds, savedIds),
        removeUserIds: difference(savedIds, userIds),
      }),
    hasChanges: changes.addUserIds.length + changes.removeUserIds.length > 0,
    saveMutation,
  };
}
