import { MIME_TYPES, THUMBNAIL_MIME_TYPE } from '@/config/media';
import type { MediaItem } from '@/services/media/types';

import { toAttachmentSource } from '../attachment-source';
import type { StoredMessage } from '../history/stored-message';
import type { Attachment } from '../message-content';
import type { MessageBody } from '../view-models';

// A media item holds a function, which never compares equal to a rebuilt one.
const mediaItems = new WeakMap<Attachment, MediaItem>();

function getMediaItem(messageId: string, attachment: Attachment): MediaItem {
  const { type, width, height, durationMs, placeholder } = attachment;
  const item = mediaItems.get(attachment) ?? {
    type,
    width,
    height,
    durationMs,
    placeholder,
    source: toAttachmentSource(messageId, attachment.file, MIME_TYPES[type]),
    thumbnailSource: toAttachmentSource(
      messageId,
      attachment.thumbnail,
      THUMBNAIL_MIME_TYPE,
    ),
  };

  mediaItems.set(attachment, item);
  return item;
}

/** Returns null for a message that was not encrypted for this device. */
export function toMessageBody(message: StoredMessage): MessageBody | null {
  const { id, content, edit } = message;

  switch (content.type) {
    case 'missing-key':
      return null;
    case 'text':
      return { type: 'text', text: edit?.text ?? content.text };
    case 'media':
      return {
        type: 'media',
        caption: edit?.text ?? content.text,
        attachments: content.attachments.map((attachment) =>
          getMediaItem(id, attachment),
        ),
      };
    default:
      return content;
  }
}
