import { MAX_MEDIA_CACHE_SIZE_BYTES } from '@/config/media';
import { MAX_OFFLINE_MOMENT_COUNT } from '@/config/moments';
import type { AccountContext } from '@/services/account/account-context';
import { hasErrorCode, isTransientError } from '@/services/api/api-error';
import type { MediaService } from '@/services/media/media-service';
import { logError } from '@/utils/log-error';

import type { MomentCache } from './moment-cache';
import { listMediaItems } from './moment-media';
import { listFeedMoments, type MomentState } from './moment-state';
import { observeStore } from './store-observer';

/** Leaves most of the media cache to the files that the user opened. */
const MAX_PREFETCHED_SIZE_BYTES = MAX_MEDIA_CACHE_SIZE_BYTES / 3;

/** Downloads the offline feed's thumbnails, newest first and one at a time. */
export function startThumbnailPrefetch(
  { onStop }: AccountContext,
  { store }: MomentCache,
  media: MediaService,
): void {
  let isStopped = false;

  async function prefetchThumbnails(state: MomentState): Promise<void> {
    const items = listFeedMoments(state)
      .slice(0, MAX_OFFLINE_MOMENT_COUNT)
      .flatMap(listMediaItems);
    let sizeBytes = 0;

    for (const { thumbnailSource } of items) {
      // A newer state starts its own pass, without the Moments that were lost.
      const isOutdated = isStopped || store.getState() !== state;
      if (isOutdated || sizeBytes >= MAX_PREFETCHED_SIZE_BYTES) {
        return;
      }

      sizeBytes += await media.cache.prefetchFile(thumbnailSource);
    }
  }

  const stopObserving = observeStore(store, (state) =>
    prefetchThumbnails(state).catch((error: unknown) => {
      // A reconnection or a loss of access changes the state, which starts the next pass.
      const isExpected =
        store.getState() !== state ||
        isTransientError(error) ||
        hasErrorCode(error, 'not_found');
      if (!isStopped && !isExpected) {
        logError('Could not prefetch a Moment thumbnail', error);
      }
    }),
  );

  onStop(() => {
    isStopped = true;
    // Not awaited: a download in progress must not delay the sign-out.
    void stopObserving();
  });
}
