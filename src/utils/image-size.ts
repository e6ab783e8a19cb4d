export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageSizeLimit {
  maxEdgePx: number;
  maxPixelCount: number;
}

/** Scales `size` down to `limit`, keeping its aspect ratio. It never scales up. */
export function fitImageSize(
  { width, height }: ImageSize,
  limit: ImageSizeLimit,
): ImageSize {
  const scale = Math.min(
    1,
    limit.maxEdgePx / Math.max(width, height),
    Math.sqrt(limit.maxPixelCount / (width * height)),
  );

  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
