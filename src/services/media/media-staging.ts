import type { Bytes } from '@/crypto/encoding';
import type { FileStore } from '@/platform/media';
import { getFileExtension } from './file-extension';
import { MediaError } from './media-error';
import type { StagedFile } from './types';

/** Files between selection and upload. Whoever stages a file deletes it. */
export interface MediaStaging {
  copyFile(sourceUri: string, mimeType: string): Promise<StagedFile>;
  writeBytes(bytes: Bytes, mimeType: string): Promise<StagedFile>;
  readBytes(file: StagedFile): Promise<Bytes>;
  getUri(file: StagedFile): Promise<string>;
  deleteFiles(files: StagedFile[]): Promise<void>;
}

function createFileName(mimeType: string): string {
  return `${crypto.randomUUID()}.${getFileExtension(mimeType)}`;
}

function throwFileMissing(file: StagedFile): never {
  throw new MediaError(
    'staged_file_missing',
    `Staged file ${file.name} does not exist`,
  );
}

export function createMediaStaging(store: FileStore): MediaStaging {
  return {
    async copyFile(sourceUri, mimeType) {
      const name = createFileName(mimeType);
      const sizeBytes = await store.copyFile(name, sourceUri);

      return { name, mimeType, sizeBytes };
    },

    async writeBytes(bytes, mimeType) {
      const name = createFileName(mimeType);
      await store.writeBytes(name, bytes, mimeType);

      return { name, mimeType, sizeBytes: bytes.length };
    },

    async readBytes(file) {
      return (await store.readBytes(file.name)) ?? throwFileMissing(file);
    },

    async getUri(file) {
      return (await store.getUri(file.name)) ?? throwFileMissing(file);
    },

    deleteFiles(files) {
      return store.deleteFiles(files.map((file) => file.name));
    },
  };
}
