import { useAccount } from '@/hooks/app/use-account';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { FRIENDS_QUERY_KEY } from '@/services/friends/friend-queries';

const SEARCH_DELAY_MS = 200;

/** Lists friends by name. The list without `searchText` is readable offline. */
export function useFriends(searchText = ''): PagedQuery<Schemas['Friend']> {
  const { api } = useAccount();
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  return usePagedQuery({
    queryKey: [FRIENDS_QUERY_KEY, 'list', query],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/friends', { params: { query: { query, cursor } }, signal }),
      ),
    isPersisted: query === '',
    keepsPreviousItems: true,
  });
}
