import type { ChunkedStore } from './chunked-store';

/** An estimate of the keys, header and index rows that each value adds. */
const ENTRY_OVERHEAD_BYTES = 512;

/** Removes the least recently used values until `store` holds at most `maxBytes`. */
export async function evictDownTo(
  store: ChunkedStore,
  maxBytes: number,
): Promise<void> {
  const entries = [...store.lengthsByKey];
  let totalBytes = entries.reduce(
    (sum, [, length]) => sum + length + ENTRY_OVERHEAD_BYTES,
    0,
  );

  for (const [key, length] of entries) {
    if (totalBytes <= maxBytes) {
      return;
    }
    await store.remove(key);
    totalBytes -= length + ENTRY_OVERHEAD_BYTES;
  }
}

/** Writes `text`, evicting other values so that `store` stays within `maxBytes`. */
export async function writeWithinLimit(
  store: ChunkedStore,
  key: string,
  text: string,
  maxBytes: number,
): Promise<void> {
  // Removed first, so that a failed write cannot leave an outdated value behind.
  await store.remove(key);

  const entryBytes = text.length + ENTRY_OVERHEAD_BYTES;
  if (entryBytes > maxBytes) {
    throw new Error(`${entryBytes} bytes exceed the limit of ${maxBytes}`);
  }
  await evictDownTo(store, maxBytes - entryBytes);
  await store.write(key, text);
}
