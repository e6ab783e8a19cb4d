import { useEffect } from 'react';

import { useAccount } from '@/hooks/app/use-account';

/** Includes the Moments in every revalidation while the caller is mounted. */
export function useRetainedMoments(momentIds: string[]): void {
  const { cache } = useAccount().moments;

  useEffect(() => cache.retainMoments(momentIds), [cache, momentIds]);
}
