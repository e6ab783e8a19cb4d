import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LoadStatus } from '@/services/messaging/view-models';

export interface StoreLoad {
  status: LoadStatus;
  /** The last failure. It can be set while cached data keeps the status `ready`. */
  error: unknown;
  retry(): Promise<void>;
}

/**
 * Tracks a request whose result goes to the messaging store. It runs on each
 * mount and after each reconnection. `isSettled` is true once it has finished
 * for this mount.
 */
export function useStoreLoad(options: {
  queryKey: string[];
  load(): Promise<unknown>;
  hasData: boolean;
  isEnabled?: boolean;
}): StoreLoad & { isSettled: boolean } {
  const { queryKey, load, hasData, isEnabled = true } = options;
  const { error, refetch, isFetchedAfterMount } = useQuery({
    queryKey,
    queryFn: () => load().then(() => null),
    staleTime: 0,
    enabled: isEnabled,
  });
  const retry = useCallback(async () => {
    await refetch();
  }, [refetch]);

  const statusWithoutData = error ? 'error' : 'loading';
  return {
    status: hasData ? 'ready' : statusWithoutData,
    error,
    retry,
    isSettled: isFetchedAfterMount,
  };
}
