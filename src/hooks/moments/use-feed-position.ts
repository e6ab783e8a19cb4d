import { partition } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Moment } from '@/services/moments/types';

/** FlashList updates the row that it keeps in position 100 ms after the last scroll event. */
const RELEASE_DELAY_MS = 200;

interface FeedPosition {
  shownMoments: Moment[];
  /** The Moments that were created after the reader left the top. */
  deferredMoments: Moment[];
  setIsAtTop(isAtTop: boolean): void;
}

export function useFeedPosition(moments: Moment[]): FeedPosition {
  const [isAtTop, setIsAtTop] = useState(true);
  const [newestShownMs, setNewestShownMs] = useState<number | null>(null);
  const [newest] = moments;

  if (!isAtTop && newest && newestShownMs === null) {
    setNewestShownMs(Date.parse(newest.createdAt));
  }

  useEffect(() => {
    if (!isAtTop) {
      return undefined;
    }

    const timer = setTimeout(() => setNewestShownMs(null), RELEASE_DELAY_MS);

    return () => clearTimeout(timer);
  }, [isAtTop]);

  const [shownMoments, deferredMoments] = partition(
    moments,
    ({ createdAt }) =>
      newestShownMs === null || Date.parse(createdAt) <= newestShownMs,
  );

  return { shownMoments, deferredMoments, setIsAtTop };
}
