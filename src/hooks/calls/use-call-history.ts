import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import { callHistoryQueryKey } from '@/services/calls/call-queries';
import type { Call } from '@/state/call-store';

export function useCallHistory(): PagedQuery<Call> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: callHistoryQueryKey,
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/calls', { params: { query: { cursor } }, signal }),
      ),
    isPersisted: true,
  });
}
