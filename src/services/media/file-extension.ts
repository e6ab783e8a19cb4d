import { MIME_TYPES } from '@/config/media';

const FILE_EXTENSIONS: Record<string, string> = {
  [MIME_TYPES.photo]: 'jpg',
  [MIME_TYPES.video]: 'mp4',
  [MIME_TYPES.gif]: 'gif',
};

/** The iOS video player selects its decoder by a local file's extension. */
export function getFileExtension(mimeType: string): string {
  return FILE_EXTENSIONS[mimeType] ?? 'bin';
}
