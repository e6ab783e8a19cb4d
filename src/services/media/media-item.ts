import type { MediaItem, PreparedMedia } from './types';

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
