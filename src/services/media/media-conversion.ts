import {
  MAX_GIF_SIZE_BYTES,
  MAX_VIDEO_DURATION_SECONDS,
  MAX_VIDEO_SIZE_BYTES,
  MIME_TYPES,
  PHOTO_SIZE_LIMIT,
  THUMBNAIL_MIME_TYPE,
  THUMBNAIL_SIZE_LIMIT,
} from '@/config/media';
import type { MediaEncoder, PickedMedia } from '@/platform/media';
import {
  GIF_SIGNATURE_LENGTH,
  hasGifSignature,
  readGifSize,
  stripGifMetadata,
} from './gif';
import { MediaError } from './media-error';
import type { MediaStaging } from './media-staging';
import type { PreparedMedia } from './types';
import type { ImageSize, ImageSizeLimit } from '@/utils/image-size';

export interface ConversionContext {
  encoder: MediaEncoder;
  staging: MediaStaging;
  /** Collects every temporary file, for the caller to delete. */
  temporaryUris: string[];
}

export type ConvertedMedia = Omit<PreparedMedia, 'id'>;

interface Preview extends Pick<PreparedMedia, 'thumbnail' | 'placeholder'> {
  size: ImageSize;
}

async function createPreview(
  { encoder, staging, temporaryUris }: ConversionContext,
  imageUri: string,
): Promise<Preview> {
  const { uri, ...size } = await encoder.encodeJpeg(
    imageUri,
    THUMBNAIL_SIZE_LIMIT,
  );
  temporaryUris.push(uri);

  return {
    size,
    placeholder: await encoder.createPlaceholder(uri),
    thumbnail: await staging.copyFile(uri, THUMBNAIL_MIME_TYPE),
  };
}

export async function convertPhoto(
  context: ConversionContext,
  sourceUri: string,
  limit: ImageSizeLimit,
): Promise<ConvertedMedia> {
  const { uri, ...size } = await context.encoder.encodeJpeg(sourceUri, limit);
  context.temporaryUris.push(uri);

  const { thumbnail, placeholder } = await createPreview(context, uri);
  const file = await context.staging.copyFile(uri, MIME_TYPES.photo);

  return {
    type: 'photo',
    ...size,
    durationMs: null,
    file,
    thumbnail,
    placeholder,
  };
}

async function convertGif(
  context: ConversionContext,
  sourceUri: string,
): Promise<ConvertedMedia> {
  const { encoder, staging, temporaryUris } = context;
  const source = await encoder.readBytes(sourceUri, MAX_GIF_SIZE_BYTES + 1);
  if (source.length > MAX_GIF_SIZE_BYTES) {
    throw new MediaError(
      'gif_too_large',
      `GIF exceeds ${MAX_GIF_SIZE_BYTES} bytes`,
    );
  }

  const gif = stripGifMetadata(source);
  const frameUri = await encoder.extractGifFrame(sourceUri);
  temporaryUris.push(frameUri);

  const { thumbnail, placeholder } = await createPreview(context, frameUri);
  const file = await staging.writeBytes(gif, MIME_TYPES.gif);

  return {
    type: 'gif',
    ...readGifSize(gif),
    durationMs: null,
    file,
    thumbnail,
    placeholder,
  };
}

/** Phones report a video's size before its rotation, while a decoded frame is upright. */
function orientLikeFrame(video: ImageSize, frame: ImageSize): ImageSize {
  const longEdge = Math.max(video.width, video.height);
  const shortEdge = Math.min(video.width, video.height);

  return frame.width >= frame.height
    ? { width: longEdge, height: shortEdge }
    : { width: shortEdge, height: longEdge };
}

async function convertVideo(
  context: ConversionContext,
  sourceUri: string,
): Promise<ConvertedMedia> {
  const { encoder, staging, temporaryUris } = context;
  const { durationMs } = await encoder.readVideoMetadata(sourceUri);

  // A recording that the camera stops at the limit is a few frames longer.
  if (Math.round(durationMs / 1000) > MAX_VIDEO_DURATION_SECONDS) {
    throw new MediaError(
      'video_too_long',
      `Duration ${durationMs} ms exceeds ${MAX_VIDEO_DURATION_SECONDS} s`,
    );
  }

  const uri = await encoder.encodeVideo(sourceUri);
  temporaryUris.push(uri);
  const video = await encoder.readVideoMetadata(uri);
  const frameUri = await encoder.extractVideoFrame(uri);
  temporaryUris.push(frameUri);

  const { size, ...preview } = await createPreview(context, frameUri);
  const file = await staging.copyFile(uri, MIME_TYPES.video);
  if (file.sizeBytes > MAX_VIDEO_SIZE_BYTES) {
    await staging.deleteFiles([file, preview.thumbnail]);
    throw new MediaError(
      'media_too_large',
      `Size ${file.sizeBytes} exceeds ${MAX_VIDEO_SIZE_BYTES} bytes`,
    );
  }

  return {
    type: 'video',
    ...orientLikeFrame(video, size),
    durationMs,
    file,
    ...preview,
  };
}

export async function convertMedia(
  context: ConversionContext,
  { uri, type }: PickedMedia,
): Promise<ConvertedMedia> {
  if (type === 'video') {
    return convertVideo(context, uri);
  }

  // The content decides, since a file name or a picker's MIME type can be wrong.
  const header = await context.encoder.readBytes(uri, GIF_SIGNATURE_LENGTH);

  return hasGifSignature(header)
    ? convertGif(context, uri)
    : convertPhoto(context, uri, PHOTO_SIZE_LIMIT);
}
