import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import { verificationQueryKey } from '@/services/verification/verification-service';

const RESUBMISSION_POLL_INTERVAL_MS = 60_000;

export function useVerification(): UseQueryResult<Schemas['Verification']> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: verificationQueryKey,
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/me/verification', { signal })),
    // The server's clock, not the phone's, decides when the wait is over.
    refetchInterval: ({ state }) =>
      state.data?.resubmissionAllowedAt ? RESUBMISSION_POLL_INTERVAL_MS : false,
  });
}
