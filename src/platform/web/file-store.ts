import { createStore, delMany, get, set, values } from 'idb-keyval';

import type { FileStore } from '../media';
import { readBlob } from './read-blob';

/** Keeps files in IndexedDB, where the browser stores their contents on disk. */
export function createWebFileStore(databaseName: string): FileStore {
  const store = createStore(databaseName, 'files');
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(name: string): void {
    const objectUrl = objectUrls.get(name);
    if (objectUrl !== undefined) {
      URL.revokeObjectURL(objectUrl);
      objectUrls.delete(name);
    }
  }

  return {
    async copyFile(name, sourceUri) {
      const blob = await readBlob(sourceUri);
      await set(name, new File([blob], name, { type: blob.type }), store);

      return blob.size;
    },

    writeBytes(name, bytes, mimeType) {
      return set(name, new File([bytes], name, { type: mimeType }), store);
    },

    async readBytes(name) {
      const file = await get<File>(name, store);

      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },

    async getUri(name) {
      const file = await get<File>(name, store);
      if (!file) {
        return null;
      }

      const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(file);
      objectUrls.set(name, objectUrl);

      return objectUrl;
    },

    async listFiles() {
      const files = await values<File>(store);

      return files.map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        modifiedAtMs: file.lastModified,
      }));
    },

    async deleteFiles(names) {
      await delMany(names, store);
      names.forEach(revokeObjectUrl);
    },
  };
}
