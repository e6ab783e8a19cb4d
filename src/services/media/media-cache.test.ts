import { buildRemoteSource } from '@test/builders/media';
import { waitUntil } from '@test/wait-until';

import { createMemoryMedia } from '../../../dev/stand-ins/memory-media';
import { createMediaCache } from './media-cache';
import { createMediaStaging } from './media-staging';

const FILE_BYTES = new Uint8Array([1, 2, 3, 4]);
const source = buildRemoteSource();

function createTestCache(media = createMemoryMedia()) {
  const downloadFile = jest.fn(async (_url, _signal) => FILE_BYTES);
  const staging = createMediaStaging(media.stagingStore, 'user-ana');
  const cache = createMediaCache({
    store: media.cacheStore,
    staging,
    downloadFile,
    maxSizeBytes: 2 * FILE_BYTES.length,
  });
  return { cache, downloadFile, staging, media };
}

function buildGroupSource(cacheGroup) {
  return buildRemoteSource({ cacheGroup, url: `/media/${cacheGroup}` });
}

it('downloads a file once for concurrent requests', async () => {
  const { cache, downloadFile } = createTestCache();

  await Promise.all([cache.getUri(source), cache.getUri(source)]);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('serves a cached file after a restart without a download', async () => {
  const { cache, media } = createTestCache();
  const expectedUri = await cache.getUri(source);
  const restarted = createTestCache(media);

  expect(await restarted.cache.getUri(source)).toBe(expectedUri);
  expect(restarted.downloadFile).not.toHaveBeenCalled();
});

it('stores the decrypted bytes', async () => {
  const { cache } = createTestCache();
  const decrypt = async (bytes) => bytes.map((byte) => byte + 64);

  const uri = await cache.getUri({ ...source, decrypt });

  expect(uri).toBe(`data:;base64,${btoa('ABCD')}`);
});

it('stores nothing when decryption fails', async () => {
  const { cache } = createTestCache();
  const decrypt = () => Promise.reject(new Error('Digest mismatch'));

  await expect(cache.getUri({ ...source, decrypt })).rejects.toThrow(
    'Digest mismatch',
  );
  expect(await cache.listGroups()).toEqual([]);
});

it('evicts the least recently used file past the size limit', async () => {
  const { cache } = createTestCache();

  for (const cacheGroup of ['first', 'second', 'first', 'third']) {
    await cache.getUri(buildGroupSource(cacheGroup));
  }

  expect(await cache.listGroups()).toEqual(['first', 'third']);
});

it('deletes one group, also of an earlier run, and keeps the others', async () => {
  const { cache, media } = createTestCache();
  await cache.getUri(buildGroupSource('moment-1'));
  await cache.getUri(buildGroupSource('moment-10'));

  await createTestCache(media).cache.deleteGroups(['moment-1']);

  expect(await createTestCache(media).cache.listGroups()).toEqual([
    'moment-10',
  ]);
});

it('leaves no file when a download completes after its group was deleted', async () => {
  const { cache, downloadFile, media } = createTestCache();
  downloadFile.mockImplementation(
    (_url, signal) =>
      new Promise((resolve) =>
        signal.addEventListener('abort', () => resolve(FILE_BYTES)),
      ),
  );
  const download = cache.getUri(source);
  await waitUntil(() => downloadFile.mock.calls.length > 0);

  await Promise.allSettled([download, cache.deleteGroups([source.cacheGroup])]);

  expect(await media.cacheStore.listFiles()).toEqual([]);
});

it("does not download the sender's own upload", async () => {
  const { cache, downloadFile, staging } = createTestCache();
  await cache.addStagedFile(
    source,
    await staging.writeBytes(FILE_BYTES, 'image/jpeg'),
  );

  await cache.getUri(source);

  expect(downloadFile).not.toHaveBeenCalled();
});
