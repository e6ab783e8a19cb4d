import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/app/use-account';
import type { Moment } from '@/services/moments/types';

import { useRetainedMoments } from './use-retained-moments';

/** Data from the Moment cache, with the state of the request that fills it. */
export interface CacheQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<{ error: Error | null }>;
}

export function useCachedMoment(momentId: string): Moment | undefined {
  const { store } = useAccount().moments.cache;

  return useStore(store, (state) => state.entries[momentId]?.moment);
}

/** `data` is null for a Moment that is deleted or hidden from this user. */
export function useMoment(momentId: string): CacheQuery<Moment | null> {
  const { sync } = useAccount().moments;
  const moment = useCachedMoment(momentId);
  useRetainedMoments([momentId]);

  // The cache holds the result. The query only tracks the request.
  const { isSuccess, error, isFetching, refetch } = useQuery({
    queryKey: ['moment-load', momentId],
    queryFn: () => sync.loadMoment(momentId).then(() => null),
    gcTime: 0,
  });

  return {
    data: moment ?? (isSuccess ? null : undefined),
    error,
    isFetching,
    refetch,
  };
}
