import { partition } from 'es-toolkit';
import { useState } from 'react';

import type { Moment } from '@/services/moments/types';

interface FeedPosition {
  shownMoments: Moment[];
  /** The Moments that were created after the reader left the top. */
  deferredMoments: Moment[];
  setIsAtTop(isAtTop: boolean): void;
}

export function useFeedPosition(moments: Moment[]): FeedPosition {
  const [newestShownMs, setNewestShownMs] = useState<number | null>(null);
  const [shownMoments, deferredMoments] = partition(
    moments,
    ({ createdAt }) =>
      newestShownMs === null || Date.parse(createdAt) <= newestShownMs,
  );

  function setIsAtTop(isAtTop: boolean): void {
    const [newest] = moments;

    if (isAtTop || !newest) {
      setNewestShownMs(null);
    } else if (newestShownMs === null) {
      setNewestShownMs(Date.parse(newest.createdAt));
    }
  }

  return { shownMoments, deferredMoments, setIsAtTop };
}
