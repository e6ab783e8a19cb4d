import { createMemoryPlatform } from '../../../dev/stand-ins/memory-platform';
import {
  MAX_CACHE_BYTES,
  openAccountStores,
  prepareAccountStores,
} from './account-stores';

const MEGABYTE = 1024 * 1024;

let platform;
let stores;
let warnSpy;

async function beginSession(userId) {
  await prepareAccountStores(platform, userId);
  return openAccountStores(platform, userId);
}

function getStoredText() {
  return [...platform.keyValueStore.values.values()].join('');
}

/** Returns text that takes about `storedBytes` once encrypted and in base64. */
function buildText(storedBytes) {
  return 'x'.repeat(storedBytes * 0.75);
}

beforeEach(async () => {
  platform = createMemoryPlatform();
  stores = await beginSession('ana');
  warnSpy = jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => warnSpy.mockRestore());

describe.each(['cache', 'storage'])('%s', (name) => {
  it('keeps a value across a restart', async () => {
    await stores[name].set('draft/1', { text: 'Olá 👋' });

    const reopened = await openAccountStores(platform, 'ana');

    expect(await reopened[name].get('draft/1')).toEqual({ text: 'Olá 👋' });
  });

  it('writes no plaintext to the device', async () => {
    await stores[name].set('draft/1', 'meet at noon');

    expect(getStoredText()).not.toContain('meet at noon');
  });

  it('applies operations in call order', async () => {
    void stores[name].set('key', buildText(MEGABYTE));
    void stores[name].remove('key');
    void stores[name].set('key', 'last');

    expect(await stores[name].get('key')).toBe('last');
  });

  it('splits a value above the 2 MB limit of one entry', async () => {
    const text = buildText(3 * MEGABYTE);

    await stores[name].set('key', text);

    expect((await stores[name].get('key')).length).toBe(text.length);
  });

  it('frees the chunks of a value that shrinks', async () => {
    await stores[name].set('key', buildText(2 * MEGABYTE));

    await stores[name].set('key', 'short');

    expect(getStoredText().length).toBeLessThan(200);
  });

  it('lists keys by prefix', async () => {
    await stores[name].set('draft/1', 1);
    await stores[name].set('queue/1', 2);

    expect(await stores[name].listKeys('draft/')).toEqual(['draft/1']);
  });

  it('treats a damaged value as missing', async () => {
    await stores[name].set('key', 'value');
    const { values } = platform.keyValueStore;
    const chunkKey = [...values.keys()].find((key) => key.includes('/chunk/'));
    values.set(chunkKey, 'AAAA');

    expect(await stores[name].get('key')).toBeNull();
  });

  it('hides its values from another account', async () => {
    await stores[name].set('key', 'value');

    const otherStores = await beginSession('bruno');

    expect(await otherStores[name].listKeys('')).toEqual([]);
  });
});

describe('a full cache', () => {
  it('evicts the least recently used value', async () => {
    await stores.cache.set('first', buildText(1.5 * MEGABYTE));
    await stores.cache.set('second', buildText(1.5 * MEGABYTE));
    await stores.cache.get('first');

    await stores.cache.set('third', buildText(1.5 * MEGABYTE));

    expect(await stores.cache.listKeys('')).toEqual(['first', 'third']);
  });

  it('survives a restart after 10,000 messages, with the send queue intact', async () => {
    await stores.storage.set('send-queue', ['unsent']);
    const page = Array.from({ length: 100 }, () => ({ text: buildText(800) }));
    for (let pageIndex = 0; pageIndex < 100; pageIndex += 1) {
      await stores.cache.set(`page/${pageIndex}`, page);
    }

    const reopened = await openAccountStores(platform, 'ana');

    expect(await reopened.cache.get('page/99')).toEqual(page);
    expect(await reopened.cache.get('page/0')).toBeNull();
    expect(await reopened.storage.get('send-queue')).toEqual(['unsent']);
    expect(getStoredText().length).toBeLessThan(MAX_CACHE_BYTES);
  });

  it('drops the outdated value when its replacement is too large', async () => {
    await stores.cache.set('key', 'outdated');

    await stores.cache.set('key', buildText(5 * MEGABYTE));

    expect(await stores.cache.get('key')).toBeNull();
  });

  it('gives up its space to durable data', async () => {
    await stores.cache.set('page', buildText(3.5 * MEGABYTE));

    await stores.storage.set('send-queue', buildText(3 * MEGABYTE));

    expect(await stores.storage.listKeys('')).toEqual(['send-queue']);
    expect(await stores.cache.listKeys('')).toEqual([]);
  });
});

it('rejects a durable write that does not fit, and keeps the old value', async () => {
  await stores.storage.set('key', 'old');

  await expect(
    stores.storage.set('key', buildText(7 * MEGABYTE)),
  ).rejects.toThrow('exceed');

  expect(await stores.storage.get('key')).toBe('old');
});

it('writes nothing after it is closed', async () => {
  await stores.close();

  await stores.cache.set('key', 'late');
  await expect(stores.storage.set('key', 'late')).rejects.toThrow('closed');

  expect(getStoredText()).toBe('');
});

it('discards durable data whose key is lost', async () => {
  await stores.storage.set('key', 'value');
  platform.secureStore.corruptValues();

  await beginSession('ana');

  expect(getStoredText()).toBe('');
});
