import { THUMBNAIL_SIZE_LIMIT } from '@/config/media';
import type { MediaEncoder } from '../media';
import { createPlaceholder, encodeJpeg } from './image-encoder';
import { readBlob } from './read-blob';
import {
  encodeVideo,
  extractVideoFrame,
  readVideoMetadata,
} from './video-encoder';

/** Temporary files are object URLs. */
export const webMediaEncoder: MediaEncoder = {
  encodeJpeg,
  createPlaceholder,
  encodeVideo,
  extractVideoFrame,
  readVideoMetadata,

  async extractGifFrame(uri) {
    const frame = await encodeJpeg(uri, THUMBNAIL_SIZE_LIMIT);

    return frame.uri;
  },

  async readBytes(uri, maxByteCount) {
    const blob = await readBlob(uri);

    return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
  },

  deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },
};
