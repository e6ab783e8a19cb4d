import type { KeyValueStore } from '@/platform/key-value-store';

/** Android cannot read back an AsyncStorage value above about 2 MB. */
const CHUNK_LENGTH = 512 * 1024;

interface Header {
  length: number;
  writtenAtMs: number;
}

/**
 * Stores ASCII text of any length under `namespace`, as a header and numbered chunks.
 * The caller must not run operations concurrently.
 */
export interface ChunkedStore {
  /** The length of each value, least recently used first. */
  readonly lengthsByKey: ReadonlyMap<string, number>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export async function clearNamespace(
  keyValueStore: KeyValueStore,
  namespace: string,
): Promise<void> {
  const keys = await keyValueStore.listKeys();
  await keyValueStore.removeMany(
    keys.filter((key) => key.startsWith(`${namespace}/`)),
  );
}

async function loadLengths(
  keyValueStore: KeyValueStore,
  headerPrefix: string,
): Promise<Map<string, number>> {
  const allKeys = await keyValueStore.listKeys();
  const headerKeys = allKeys.filter((key) => key.startsWith(headerPrefix));
  const values = await keyValueStore.getMany(headerKeys);

  const entries = headerKeys.flatMap((headerKey, index) => {
    const header: Header | null = JSON.parse(values[index] ?? 'null');
    const key = headerKey.slice(headerPrefix.length);
    return header ? [{ key, ...header }] : [];
  });
  entries.sort((first, second) => first.writtenAtMs - second.writtenAtMs);
  return new Map(entries.map(({ key, length }) => [key, length]));
}

export async function openChunkedStore(
  keyValueStore: KeyValueStore,
  namespace: string,
): Promise<ChunkedStore> {
  const headerPrefix = `${namespace}/header/`;
  const lengthsByKey = await loadLengths(keyValueStore, headerPrefix);

  function listChunkKeys(key: string, length: number): string[] {
    return Array.from(
      { length: Math.ceil(length / CHUNK_LENGTH) },
      (_, index) => `${namespace}/chunk/${index}/${key}`,
    );
  }

  function markAsRecentlyUsed(key: string, length: number): void {
    // A Map iterates in insertion order.
    lengthsByKey.delete(key);
    lengthsByKey.set(key, length);
  }

  return {
    lengthsByKey,
    async read(key) {
      const length = lengthsByKey.get(key);
      if (length === undefined) {
        return null;
      }
      markAsRecentlyUsed(key, length);
      const chunks = await keyValueStore.getMany(listChunkKeys(key, length));
      return chunks.join('');
    },
    async write(key, text) {
      const oldChunkKeys = listChunkKeys(key, lengthsByKey.get(key) ?? 0);
      const chunks = listChunkKeys(key, text.length).map(
        (chunkKey, index): [string, string] => [
          chunkKey,
          text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
        ],
      );
      const header: Header = { length: text.length, writtenAtMs: Date.now() };

      await keyValueStore.setMany([
        ...chunks,
        [headerPrefix + key, JSON.stringify(header)],
      ]);
      markAsRecentlyUsed(key, text.length);
      await keyValueStore.removeMany(oldChunkKeys.slice(chunks.length));
    },
    async remove(key) {
      const chunkKeys = listChunkKeys(key, lengthsByKey.get(key) ?? 0);
      await keyValueStore.removeMany([headerPrefix + key, ...chunkKeys]);
      lengthsByKey.delete(key);
    },
  };
}
