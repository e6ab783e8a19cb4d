import type { MediaItem, MediaSource } from '@/services/media/types';

import { useMediaUri } from './use-media-uri';

/** Returns the item's thumbnail, or a GIF's own file once that is available. */
export function usePreviewSource(item: MediaItem): MediaSource {
  const { data: gifUri } = useMediaUri(
    item.type === 'gif' ? item.source : null,
  );

  return gifUri === undefined ? item.thumbnailSource : item.source;
}
