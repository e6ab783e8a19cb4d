import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/app/use-account';
import { listFeedMoments } from '@/services/moments/moment-state';
import type { Moment } from '@/services/moments/types';

import type { CacheQuery } from './use-moment';

export interface MomentFeed extends CacheQuery<Moment[]> {
  hasNextPage: boolean;
  nextPage: UseMutationResult<void, Error, void>;
}

export function useMomentFeed(): MomentFeed {
  const { cache, sync } = useAccount().moments;
  const state = useStore(cache.store);
  const moments = useMemo(() => listFeedMoments(state), [state]);

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['moment-feed-load'],
    async queryFn() {
      const isLoaded = cache.store.getState().feed !== null;
      await (isLoaded ? sync.revalidateMoments() : sync.loadNextFeedPage());

      return null;
    },
  });
  const nextPage = useMutation({ mutationFn: sync.loadNextFeedPage });

  return {
    data: state.feed ? moments : undefined,
    error,
    isFetching,
    refetch,
    hasNextPage: Boolean(state.feed?.since),
    nextPage,
  };
}
