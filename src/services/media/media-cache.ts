import type { Bytes } from '@/crypto/encoding';
import type { FileStore } from '@/platform/media';
import { getFileExtension } from './file-extension';
import type { MediaStaging } from './media-staging';
import type { RemoteMediaSource, StagedFile } from './types';

const GROUP_SEPARATOR = '~';

/** Downloaded media. Past its size limit, the least recently used files are deleted. */
export interface MediaCache {
  /** Returns a local URI, and downloads the file if it is not cached. */
  getUri(source: RemoteMediaSource): Promise<string>;
  /** Downloads the file if it is not cached, and returns its size in bytes. */
  prefetchFile(source: RemoteMediaSource): Promise<number>;
  /** Caches the plaintext `file` as `source`, so that a sender does not download its own upload. */
  addStagedFile(source: RemoteMediaSource, file: StagedFile): Promise<void>;
  listGroups(): Promise<string[]>;
  /** Deletes the groups' files and aborts their downloads. */
  deleteGroups(cacheGroups: string[]): Promise<void>;
  clear(): Promise<void>;
}

interface MediaCacheOptions {
  store: FileStore;
  staging: MediaStaging;
  maxSizeBytes: number;
  downloadFile(url: string, signal: AbortSignal): Promise<Bytes>;
}

interface PendingWrite {
  controller: AbortController;
  completion: Promise<void>;
}

/** File sizes in bytes by name, least recently used first. */
type CacheIndex = Map<string, number>;

function getFileName({ cacheGroup, url, mimeType }: RemoteMediaSource): string {
  const baseName = url.replace(/\W+/g, '_');

  return `${cacheGroup}${GROUP_SEPARATOR}${baseName}.${getFileExtension(mimeType)}`;
}

function getCacheGroup(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf(GROUP_SEPARATOR));
}

async function readIndex(store: FileStore): Promise<CacheIndex> {
  const files = await store.listFiles();
  files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);

  return new Map(files.map((file) => [file.name, file.sizeBytes]));
}

/** Selects the oldest files to delete. The newest one stays even if it exceeds the limit. */
function selectEvictedNames(index: CacheIndex, maxSizeBytes: number): string[] {
  let totalSizeBytes = [...index.values()].reduce((sum, size) => sum + size, 0);
  const evictedNames: string[] = [];

  for (const [name, sizeBytes] of [...index].slice(0, -1)) {
    if (totalSizeBytes <= maxSizeBytes) {
      break;
    }
    evictedNames.push(name);
    totalSizeBytes -= sizeBytes;
  }

  return evictedNames;
}

export function createMediaCache({
  store,
  staging,
  maxSizeBytes,
  downloadFile,
}: MediaCacheOptions): MediaCache {
  const pendingWrites = new Map<string, PendingWrite>();
  let loadedIndex: Promise<CacheIndex> | undefined;

  function getIndex(): Promise<CacheIndex> {
    loadedIndex ??= readIndex(store);

    return loadedIndex;
  }

  async function markUsed(name: string): Promise<void> {
    const index = await getIndex();
    const sizeBytes = index.get(name);
    if (sizeBytes !== undefined) {
      index.delete(name);
      index.set(name, sizeBytes);
    }
  }

  async function deleteFiles(names: string[]): Promise<void> {
    const index = await getIndex();
    names.forEach((name) => index.delete(name));
    await store.deleteFiles(names);
  }

  async function addToIndex(name: string, sizeBytes: number): Promise<void> {
    const index = await getIndex();
    index.delete(name);
    index.set(name, sizeBytes);
    await deleteFiles(selectEvictedNames(index, maxSizeBytes));
  }

  /** Runs `writeFile`, or joins the write of `name` that is in progress. */
  function writeOnce(
    name: string,
    writeFile: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const pendingWrite = pendingWrites.get(name);
    if (pendingWrite) {
      return pendingWrite.completion;
    }

    const controller = new AbortController();
    const completion = writeFile(controller.signal).finally(() =>
      pendingWrites.delete(name),
    );
    pendingWrites.set(name, { controller, completion });

    return completion;
  }

  async function deleteMatchingFiles(
    isMatch: (name: string) => boolean,
  ): Promise<void> {
    // A write that is past its download cannot be aborted, so wait for its file.
    const writes = [...pendingWrites].filter(([name]) => isMatch(name));
    writes.forEach(([, write]) => write.controller.abort());
    await Promise.allSettled(writes.map(([, write]) => write.completion));

    const index = await getIndex();
    await deleteFiles([...index.keys()].filter(isMatch));
  }

  function downloadIfMissing(source: RemoteMediaSource): Promise<void> {
    const name = getFileName(source);

    // The lookup is part of the write, so that a concurrent deletion aborts the download.
    return writeOnce(name, async (signal) => {
      if ((await store.getUri(name)) !== null) {
        return markUsed(name);
      }

      const body = await downloadFile(source.url, signal);
      const bytes = source.decrypt ? await source.decrypt(body) : body;
      await store.writeBytes(name, bytes, source.mimeType);
      await addToIndex(name, bytes.length);
    });
  }

  return {
    async getUri(source) {
      const name = getFileName(source);
      await downloadIfMissing(source);

      const uri = await store.getUri(name);
      if (uri === null) {
        throw new Error(`Cached file ${name} was deleted during its download`);
      }

      return uri;
    },

    async prefetchFile(source) {
      const name = getFileName(source);
      const index = await getIndex();
      if (!index.has(name)) {
        await downloadIfMissing(source);
      }

      return index.get(name) ?? 0;
    },

    addStagedFile(source, file) {
      const name = getFileName(source);

      return writeOnce(name, async () => {
        const sizeBytes = await store.copyFile(
          name,
          await staging.getUri(file),
        );
        await addToIndex(name, sizeBytes);
      });
    },

    async listGroups() {
      const index = await getIndex();

      return [...new Set([...index.keys()].map(getCacheGroup))];
    },

    deleteGroups(cacheGroups) {
      const groups = new Set(cacheGroups);

      return deleteMatchingFiles((name) => groups.has(getCacheGroup(name)));
    },

    clear() {
      return deleteMatchingFiles(() => true);
    },
  };
}
