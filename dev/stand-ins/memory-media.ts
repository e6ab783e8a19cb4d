import { type Bytes, decodeBase64, encodeBase64 } from '@/crypto/encoding';
import type {
  CameraOptions,
  FileStore,
  FormUpload,
  MediaEncoder,
  MediaPicker,
  MediaPlatform,
  PickedMedia,
} from '@/platform/media';
import { createFormData } from '@/platform/send-form-data';
import type { Fetch } from '@/services/api/send-request';
import { fitImageSize } from '@/utils/image-size';

const PLACEHOLDER = '1QcSHQRnh493V4dIh4eXh1h4kJUI';

/** A file in the stand-in library. The stand-in encoder passes its bytes through. */
export interface MemoryMediaFile {
  type: PickedMedia['type'];
  bytes: Bytes;
  width: number;
  height: number;
  durationMs: number;
  isConvertible: boolean;
}

export interface MemoryMedia extends MediaPlatform {
  picker: MediaPicker & {
    /** Sets what the user selects or captures next. */
    setSelection(files: Partial<MemoryMediaFile>[]): void;
    captures: CameraOptions[];
  };
  /** Registers a file as if the user had picked it. */
  createPickedMedia(file?: Partial<MemoryMediaFile>): PickedMedia;
  getTemporaryFileCount(): number;
  /** Sends uploads through `fetch` instead of the network. */
  setFetch(fetch: Fetch): void;
}

const DEFAULT_FILE: MemoryMediaFile = {
  type: 'photo',
  bytes: new Uint8Array([0xff, 0xd8, 0xff, 0xd9]),
  width: 1200,
  height: 900,
  durationMs: 5000,
  isConvertible: true,
};

function toDataUri(bytes: Bytes): string {
  return `data:;base64,${encodeBase64(bytes)}`;
}

function createMemoryFileStore(readUri: (uri: string) => Bytes): FileStore {
  const files = new Map<string, Bytes>();

  return {
    async copyFile(name, sourceUri) {
      const bytes = readUri(sourceUri);
      files.set(name, bytes);

      return bytes.length;
    },
    async writeBytes(name, bytes) {
      files.set(name, bytes);
    },
    readBytes: async (name) => files.get(name) ?? null,
    async getUri(name) {
      const bytes = files.get(name);

      return bytes ? toDataUri(bytes) : null;
    },
    listFiles: async () =>
      [...files].map(([name, bytes], index) => ({
        name,
        sizeBytes: bytes.length,
        modifiedAtMs: index,
      })),
    async deleteFiles(names) {
      names.forEach((name) => files.delete(name));
    },
  };
}

export function createMemoryMedia(): MemoryMedia {
  let sendRequest: Fetch = fetch;
  const temporaryFiles = new Map<string, MemoryMediaFile>();
  const captures: CameraOptions[] = [];
  let selection: Partial<MemoryMediaFile>[] = [];

  function createPickedMedia(
    overrides?: Partial<MemoryMediaFile>,
  ): PickedMedia {
    const file = { ...DEFAULT_FILE, ...overrides };
    const uri = `memory:${crypto.randomUUID()}`;
    temporaryFiles.set(uri, file);

    return { uri, type: file.type };
  }

  function getFile(uri: string): MemoryMediaFile {
    const file = temporaryFiles.get(uri);
    if (!file?.isConvertible) {
      throw new Error(`Cannot decode ${uri}`);
    }

    return file;
  }

  function readUri(uri: string): Bytes {
    return uri.startsWith('data:')
      ? decodeBase64(uri.slice(uri.indexOf(',') + 1))
      : getFile(uri).bytes;
  }

  async function copyTemporaryFile(uri: string): Promise<string> {
    return createPickedMedia(getFile(uri)).uri;
  }

  const encoder: MediaEncoder = {
    async encodeJpeg(uri, limit) {
      const size = fitImageSize(getFile(uri), limit);

      return {
        uri: createPickedMedia({ ...getFile(uri), ...size }).uri,
        ...size,
      };
    },
    encodeVideo: copyTemporaryFile,
    extractVideoFrame: copyTemporaryFile,
    extractGifFrame: copyTemporaryFile,
    createPlaceholder: async () => PLACEHOLDER,
    readVideoMetadata: async (uri) => getFile(uri),
    readBytes: async (uri, maxByteCount) => readUri(uri).slice(0, maxByteCount),
    deleteTemporaryFile: (uri) => temporaryFiles.delete(uri),
  };

  async function uploadForm(upload: FormUpload): Promise<Response> {
    const { url, headers, signal } = upload;
    const body = createFormData(upload.fields);
    for (const { fieldName, uri } of upload.files) {
      body.append(fieldName, new Blob([readUri(uri)]), fieldName);
    }

    const response = await sendRequest(
      new Request(url, {
        method: 'POST',
        headers,
        body,
      }),
      { signal },
    );
    upload.onProgress?.(1);

    return response;
  }

  return {
    picker: {
      captures,
      setSelection(files) {
        selection = files;
      },
      pickFromLibrary: async () => selection.map(createPickedMedia),
      async pickPdf() {
        const [file] = selection;

        return file && { uri: createPickedMedia(file).uri, name: 'bill.pdf' };
      },
      async captureWithCamera(options) {
        captures.push(options);

        return selection.map(createPickedMedia);
      },
    },
    encoder,
    stagingStore: createMemoryFileStore(readUri),
    cacheStore: createMemoryFileStore(readUri),
    uploadForm,
    createPickedMedia,
    getTemporaryFileCount: () => temporaryFiles.size,
    setFetch(fetch) {
      sendRequest = fetch;
    },
  };
}
