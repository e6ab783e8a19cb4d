import type { Bytes } from '@/crypto/encoding';
import type { ImageSize } from '@/utils/image-size';

export type MediaType = 'photo' | 'video' | 'gif';

/** A file that waits for upload. It outlives a restart and a sign-out if `account.storage` holds it. */
export interface StagedFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
}

interface MediaProperties extends ImageSize {
  type: MediaType;
  durationMs: number | null;
}

/** An item that is ready for upload. It is plain JSON, so a draft can persist it. */
export interface PreparedMedia extends MediaProperties {
  id: string;
  /** A ThumbHash in base64. */
  placeholder: string;
  file: StagedFile;
  thumbnail: StagedFile;
}

export interface RemoteMediaSource {
  kind: 'remote';
  /** The path that the server returned, relative to the API's address. */
  url: string;
  /** Identifies the file's owner, such as one Moment. A group is deleted as a whole. */
  cacheGroup: string;
  /** The type of the plaintext. */
  mimeType: string;
  decrypt?: (ciphertext: Bytes) => Promise<Bytes>;
}

export type MediaSource =
  RemoteMediaSource | { kind: 'staged'; file: StagedFile };

/** What the grid and the viewer show. */
export interface MediaItem extends MediaProperties {
  placeholder: string | null;
  source: MediaSource;
  thumbnailSource: MediaSource;
}
