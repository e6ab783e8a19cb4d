import { rgbaToThumbHash } from 'thumbhash';

import { JPEG_QUALITY, MIME_TYPES } from '@/config/media';
import { encodeBase64 } from '@/crypto/encoding';
import type { EncodedImage } from '../media';
import { readBlob } from './read-blob';
import { fitImageSize, type ImageSizeLimit } from '@/utils/image-size';

const THUMBHASH_INPUT_LIMIT: ImageSizeLimit = {
  maxEdgePx: 100,
  maxPixelCount: 100 * 100,
};

/** Decoding applies the EXIF orientation, and a canvas holds pixels only. */
async function drawImage(
  uri: string,
  limit: ImageSizeLimit,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const { width, height } = fitImageSize(bitmap, limit);

  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for a ${width}x${height} canvas`);
  }

  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  return context;
}

export async function encodeJpeg(
  uri: string,
  limit: ImageSizeLimit,
): Promise<EncodedImage> {
  const { canvas } = await drawImage(uri, limit);
  const blob = await canvas.convertToBlob({
    type: MIME_TYPES.photo,
    quality: JPEG_QUALITY,
  });

  return {
    uri: URL.createObjectURL(blob),
    width: canvas.width,
    height: canvas.height,
  };
}

export async function createPlaceholder(uri: string): Promise<string> {
  const context = await drawImage(uri, THUMBHASH_INPUT_LIMIT);
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);

  return encodeBase64(new Uint8Array(rgbaToThumbHash(width, height, data)));
}
