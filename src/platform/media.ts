import type { Bytes } from '@/crypto/encoding';
import type { ImageSize, ImageSizeLimit } from '@/utils/image-size';

/** A temporary file from the library or the camera. A GIF has the type `photo`. */
export interface PickedMedia {
  uri: string;
  type: 'photo' | 'video';
}

/** A temporary copy of a file from the system's file picker. */
export interface PickedPdf {
  uri: string;
  name: string;
}

export interface LibraryOptions {
  allowsVideo: boolean;
  maxItemCount: number;
}

export interface CameraOptions {
  type: PickedMedia['type'];
  facing: 'front' | 'back';
}

/** Each method resolves to an empty array or `undefined` when the user cancels. */
export interface MediaPicker {
  pickFromLibrary(options: LibraryOptions): Promise<PickedMedia[]>;
  /** The caller obtains the camera permission first. */
  captureWithCamera(options: CameraOptions): Promise<PickedMedia[]>;
  pickPdf(): Promise<PickedPdf | undefined>;
}

export interface EncodedImage extends ImageSize {
  uri: string;
}

/** Reads and converts temporary files. Every output is a new temporary file. */
export interface MediaEncoder {
  /** Writes an upright JPEG that has no metadata. */
  encodeJpeg(uri: string, limit: ImageSizeLimit): Promise<EncodedImage>;
  /** Writes an H.264 MP4 that has no metadata. */
  encodeVideo(uri: string): Promise<string>;
  extractVideoFrame(uri: string): Promise<string>;
  extractGifFrame(uri: string): Promise<string>;
  /** Returns the image's ThumbHash in base64. */
  createPlaceholder(uri: string): Promise<string>;
  readVideoMetadata(uri: string): Promise<ImageSize & { durationMs: number }>;
  readBytes(uri: string, maxByteCount: number): Promise<Bytes>;
  deleteTemporaryFile(uri: string): void;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** A flat directory that only this app can read. */
export interface FileStore {
  /** Copies a local file into the store and returns its size in bytes. */
  copyFile(name: string, sourceUri: string): Promise<number>;
  writeBytes(name: string, bytes: Bytes, mimeType: string): Promise<void>;
  readBytes(name: string): Promise<Bytes | null>;
  /** Returns a URI for images, video players and uploads, or null if the file does not exist. */
  getUri(name: string): Promise<string | null>;
  listFiles(): Promise<StoredFile[]>;
  deleteFiles(names: string[]): Promise<void>;
}

export interface FormFile {
  fieldName: string;
  uri: string;
  mimeType: string;
}

export interface FormUpload {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  files: FormFile[];
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Posts a multipart form. Like `fetch`, it rejects only if no response arrives. */
export type UploadForm = (upload: FormUpload) => Promise<Response>;

export interface MediaPlatform {
  picker: MediaPicker;
  encoder: MediaEncoder;
  /** Files that wait for upload. The system never removes them. */
  stagingStore: FileStore;
  /** Downloaded files. The system may remove them when storage is low. */
  cacheStore: FileStore;
  uploadForm: UploadForm;
}
