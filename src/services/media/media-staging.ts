import type { Bytes } from '@/crypto/encoding';
import type { FileStore } from '@/platform/media';
import type { JsonStore } from '@/services/storage/json-store';

import { getFileExtension } from './file-extension';
import { MediaError } from './media-error';
import type { StagedFile } from './types';

/** One account's files between selection and upload. Whoever stages a file deletes it. */
export interface MediaStaging {
  copyFile(sourceUri: string, mimeType: string): Promise<StagedFile>;
  writeBytes(bytes: Bytes, mimeType: string): Promise<StagedFile>;
  readBytes(file: StagedFile): Promise<Bytes>;
  getUri(file: StagedFile): Promise<string>;
  deleteFiles(files: StagedFile[]): Promise<void>;
  /** Deletes the files that no value in `storage` names. Call it before anything is staged. */
  deleteOrphanedFiles(storage: JsonStore): Promise<void>;
}

function throwFileMissing(file: StagedFile): never {
  throw new MediaError(
    'staged_file_missing',
    `Staged file ${file.name} does not exist`,
  );
}

export function createMediaStaging(
  store: FileStore,
  userId: string,
): MediaStaging {
  // The store also holds the drafts of accounts that are signed out.
  const namePrefix = `${userId}_`;

  function createFileName(mimeType: string): string {
    return `${namePrefix}${crypto.randomUUID()}.${getFileExtension(mimeType)}`;
  }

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

    async deleteOrphanedFiles(storage) {
      const names = (await store.listFiles())
        .map((file) => file.name)
        .filter((name) => name.startsWith(namePrefix));
      if (names.length === 0) {
        return;
      }

      const keys = await storage.listKeys('');
      const values = await Promise.all(keys.map((key) => storage.get(key)));
      const storedJson = JSON.stringify(values);
      await store.deleteFiles(
        names.filter((name) => !storedJson.includes(name)),
      );
    },
  };
}
