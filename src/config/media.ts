import type { ImageSizeLimit } from '@/utils/image-size';

export const MIME_TYPES = {
  photo: 'image/jpeg',
  video: 'video/mp4',
  gif: 'image/gif',
} as const;

export const PDF_MIME_TYPE = 'application/pdf';
export const THUMBNAIL_MIME_TYPE = MIME_TYPES.photo;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_GIF_SIZE_BYTES = 15 * BYTES_PER_MEGABYTE;
export const MAX_VIDEO_SIZE_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_VIDEO_DURATION_SECONDS = 60;
export const MAX_VIDEO_EDGE_PX = 1280;

// Limiting the area, not only the long edge, keeps a tall screenshot legible.
export const PHOTO_SIZE_LIMIT: ImageSizeLimit = {
  maxEdgePx: 8192,
  maxPixelCount: 2048 * 1536,
};

export const THUMBNAIL_SIZE_LIMIT: ImageSizeLimit = {
  maxEdgePx: 1280,
  maxPixelCount: 960 * 720,
};

export const JPEG_QUALITY = 0.8;

export const MAX_MEDIA_CACHE_SIZE_BYTES = 300 * BYTES_PER_MEGABYTE;
