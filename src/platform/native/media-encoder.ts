import { File, FileMode } from 'expo-file-system';
import { Image as ExpoImage, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';
import {
  createVideoThumbnail,
  getVideoMetaData,
  Video,
} from 'react-native-compressor';

import { JPEG_QUALITY, MAX_VIDEO_EDGE_PX } from '@/config/media';
import type { EncodedImage, MediaEncoder } from '../media';
import { fitImageSize } from '@/utils/image-size';

/** The manipulator applies the EXIF orientation and writes pixels only. */
async function saveJpeg(source: string | ImageRef): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync();

  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });

    return { uri, width, height };
  } finally {
    image.release();
    context.release();
  }
}

export const nativeMediaEncoder: MediaEncoder = {
  async encodeJpeg(uri, limit) {
    const { width, height } = fitImageSize(await Image.getSize(uri), limit);
    const maxEdgePx = Math.max(width, height);

    // expo-image scales while it decodes. The manipulator would first allocate
    // the full bitmap, which is 432 MB for a 108-megapixel photo.
    const scaledImage = await ExpoImage.loadAsync(uri, {
      maxWidth: maxEdgePx,
      maxHeight: maxEdgePx,
    });

    try {
      return await saveJpeg(scaledImage);
    } finally {
      scaledImage.release();
      // loadAsync keeps a copy in expo-image's disk cache, which the app uses for nothing else.
      await ExpoImage.clearDiskCache();
    }
  },

  async encodeVideo(uri) {
    const outputUri = await Video.compress(uri, {
      compressionMethod: 'auto',
      maxSize: MAX_VIDEO_EDGE_PX,
      minimumFileSizeForCompress: 0,
    });

    // When an export fails on iOS, the compressor resolves to its input, location data included.
    if (new File(outputUri).name === new File(uri).name) {
      throw new Error(`Video.compress returned its input ${uri}`);
    }

    return outputUri;
  },

  async extractVideoFrame(uri) {
    const { path } = await createVideoThumbnail(uri);

    // iOS returns a path and Android a URI.
    return path.startsWith('file://') ? path : `file://${path}`;
  },

  async extractGifFrame(uri) {
    const frame = await saveJpeg(uri);

    return frame.uri;
  },

  createPlaceholder(uri) {
    return ExpoImage.generateThumbhashAsync(uri);
  },

  async readVideoMetadata(uri) {
    const { width, height, duration } = await getVideoMetaData(uri);

    return { width, height, durationMs: Math.round(duration * 1000) };
  },

  async readBytes(uri, maxByteCount) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);

    try {
      return handle.readBytes(Math.min(file.size, maxByteCount));
    } finally {
      handle.close();
    }
  },

  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
};
