import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMessaging } from './use-messaging';

/** Returns 12 groups of 5 digits. It is never cached: an old number would confirm old keys. */
export function useSafetyNumber(userId: string): UseQueryResult<string[]> {
  const { getSafetyNumber } = useMessaging();

  return useQuery({
    queryKey: ['safety-number', userId],
    queryFn: () => getSafetyNumber(userId),
    staleTime: 0,
    gcTime: 0,
  });
}
