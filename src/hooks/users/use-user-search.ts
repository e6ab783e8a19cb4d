import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const SEARCH_DELAY_MS = 250;

/** Searches users by username. The query stays pending while `text` is blank or still changing. */
export function useUserSearch(
  text: string,
): UseQueryResult<Schemas['UserSummary'][]> {
  const { api } = useAccount();
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);

  return useQuery({
    queryKey: ['user-search', query],
    enabled: query !== '' && query === debouncedQuery,
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/users/search', { params: { query: { query } }, signal }),
      ),
  });
}
