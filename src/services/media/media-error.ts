export type MediaErrorCode =
  | 'photo_conversion_failed'
  | 'video_conversion_failed'
  | 'video_too_long'
  | 'media_too_large'
  | 'gif_too_large'
  | 'pdf_too_large'
  | 'staged_file_missing';

/** A failure on the device that a retry with the same file does not fix. */
export class MediaError extends Error {
  readonly code: MediaErrorCode;

  constructor(code: MediaErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'MediaError';
    this.code = code;
  }
}
