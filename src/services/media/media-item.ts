import { MIME_TYPES } from '@/config/media';

import type {
  MediaItem,
  MediaSource,
  PreparedMedia,
  RemoteMediaSource,
} from './types';

/** The first element of the key of a media URI query; the second is the source's key. */
export const MEDIA_URI_QUERY_KEY = 'media-uri';

export function toStagedMediaItem(media: PreparedMedia): MediaItem {
  return {
    type: media.type,
    width: media.width,
    height: media.height,
    durationMs: media.durationMs,
    placeholder: media.placeholder,
    source: { kind: 'staged', file: media.file },
    thumbnailSource: { kind: 'staged', file: media.thumbnail },
  };
}

export function getMediaSourceKey(source: MediaSource): string {
  return source.kind === 'staged'
    ? source.file.name
    : `${source.cacheGroup}${source.url}`;
}

export function toAvatarSource(url: string): RemoteMediaSource {
  return {
    kind: 'remote',
    url,
    cacheGroup: 'avatars',
    mimeType: MIME_TYPES.photo,
  };
}
