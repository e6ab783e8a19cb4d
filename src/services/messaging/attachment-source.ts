import { decryptFile } from '@/crypto/file-encryption';
import type { RemoteMediaSource } from '@/services/media/types';

import type { EncryptedFileReference } from './message-content';

/** Names the cached files of a message, so that deletion can erase them. */
export function getMediaCacheGroup(messageId: string): string {
  return `message-${messageId}`;
}

export function toAttachmentSource(
  messageId: string,
  file: EncryptedFileReference,
  mimeType: string,
): RemoteMediaSource {
  return {
    kind: 'remote',
    url: `/media/${file.ref}`,
    cacheGroup: getMediaCacheGroup(messageId),
    mimeType,
    decrypt: (ciphertext) => decryptFile(ciphertext, file),
  };
}
