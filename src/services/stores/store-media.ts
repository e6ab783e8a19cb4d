import { MIME_TYPES } from '@/config/media';
import type { MediaItem, RemoteMediaSource } from '@/services/media/types';
import type { ImageSize } from '@/utils/image-size';

import type { ProductPhoto } from './types';

export function toStoreImageSource(url: string): RemoteMediaSource {
  return {
    kind: 'remote',
    url,
    cacheGroup: 'stores',
    mimeType: MIME_TYPES.photo,
  };
}

export function toProductMediaItem(
  photo: ProductPhoto,
  size: ImageSize,
): MediaItem {
  return {
    type: 'photo',
    width: size.width,
    height: size.height,
    durationMs: null,
    placeholder: null,
    source: toStoreImageSource(photo.url),
    thumbnailSource: toStoreImageSource(photo.thumbnailUrl),
  };
}
