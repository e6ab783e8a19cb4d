import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { momentQueryKeys } from '@/services/moments/moment-queries';

interface MomentActivityList {
  query: PagedQuery<Schemas['MomentActivity']>;
  /** The entries that were unread at some time during this visit. */
  newIds: string[];
}

export function useUnreadActivityCount(): number {
  const { api } = useAccount();

  const { data } = useQuery({
    queryKey: momentQueryKeys.unreadCount,
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/moment-activity/unread-count', { signal })),
  });

  return data?.unreadCount ?? 0;
}

/** Lists the activity, and marks it as read while the screen is focused. */
export function useMomentActivity(): MomentActivityList {
  const { api, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);

  const query = usePagedQuery({
    queryKey: [...momentQueryKeys.activity, 'list'],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/moment-activity', { params: { query: { cursor } }, signal }),
      ),
  });

  // After a failure the badge stays, and the next visit marks the activity.
  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) =>
      api.POST('/moment-activity/read', { body: { until } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: momentQueryKeys.unreadCount }),
  });

  const unreadEntries = query.data?.filter(({ isRead }) => !isRead) ?? [];
  const newestUnreadAt = unreadEntries[0]?.createdAt;

  const addedIds = difference(
    unreadEntries.map(({ id }) => id),
    newIds,
  );
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }

  useEffect(() => {
    if (isFocused && newestUnreadAt) {
      markRead(newestUnreadAt);
    }
  }, [isFocused, newestUnreadAt, markRead]);

  return { query, newIds };
}
