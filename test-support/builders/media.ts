import type { MediaItem, RemoteMediaSource } from '@/services/media/types';

export function buildRemoteSource(
  overrides: Partial<RemoteMediaSource> = {},
): RemoteMediaSource {
  return {
    kind: 'remote',
    url: '/media/beach',
    cacheGroup: 'moment-1',
    mimeType: 'image/jpeg',
    ...overrides,
  };
}

export function buildMediaItem(overrides: Partial<MediaItem> = {}): MediaItem {
  return {
    type: 'photo',
    width: 1200,
    height: 900,
    durationMs: null,
    placeholder: null,
    source: buildRemoteSource(),
    thumbnailSource: buildRemoteSource({ url: '/media/beach/thumbnail' }),
    ...overrides,
  };
}
