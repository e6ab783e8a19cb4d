import { THUMBNAIL_MIME_TYPE } from '@/config/media';
import type { Schemas } from '@/services/api/types';
import type { MediaItem, RemoteMediaSource } from '@/services/media/types';

import type { Moment } from './types';

const CACHE_GROUP_PREFIX = 'moment-';

interface RemoteMediaItem extends MediaItem {
  source: RemoteMediaSource;
  thumbnailSource: RemoteMediaSource;
}

export function getCacheGroup(momentId: string): string {
  return CACHE_GROUP_PREFIX + momentId;
}

/** Returns the ids of the Moments that own some of `cacheGroups`. */
export function parseMomentIds(cacheGroups: string[]): string[] {
  return cacheGroups
    .filter((group) => group.startsWith(CACHE_GROUP_PREFIX))
    .map((group) => group.slice(CACHE_GROUP_PREFIX.length));
}

export function toMediaItem(
  momentId: string,
  media: Schemas['MomentMedia'],
): RemoteMediaItem {
  const { type, width, height, durationMs, placeholder } = media;
  const cacheGroup = getCacheGroup(momentId);

  return {
    type,
    width,
    height,
    durationMs,
    placeholder,
    source: {
      kind: 'remote',
      cacheGroup,
      url: media.url,
      mimeType: media.contentType,
    },
    thumbnailSource: {
      kind: 'remote',
      cacheGroup,
      url: media.thumbnailUrl,
      mimeType: THUMBNAIL_MIME_TYPE,
    },
  };
}

export function listMediaItems(moment: Moment): RemoteMediaItem[] {
  return moment.media.map((media) => toMediaItem(moment.id, media));
}
