import { MIME_TYPES } from '@/config/media';

import type {
  MediaItem,
  MediaSource,
  PreparedMedia,
  RemoteMediaSource,
} from './types';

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
