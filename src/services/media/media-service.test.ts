import { buildRemoteSource } from '@test/builders/media';
import { errorResponse } from '@test/fake-api';
import { createTestServices } from '@test/test-services';
import { waitUntil } from '@test/wait-until';

const UPLOADED_MEDIA = { ref: 'beach', url: '/media/beach' };

async function startTestMedia() {
  const app = createTestServices();
  app.api.on('POST', '/media', () => UPLOADED_MEDIA);
  app.api.on('GET', '/media/{ref}', () => new Response(new Uint8Array([1])));
  const { media } = await app.signIn();
  const prepareFile = (file) =>
    media.prepareMedia(app.platform.media.createPickedMedia(file));
  return { ...app, media, prepareFile };
}

afterEach(() => jest.useRealTimers());

describe('preparation', () => {
  it('refuses a GIF above 15 MB instead of flattening it', async () => {
    const { prepareFile } = await startTestMedia();
    const bytes = new Uint8Array(15 * 1024 * 1024 + 1);
    bytes.set(new TextEncoder().encode('GIF89a'));

    await expect(prepareFile({ bytes })).rejects.toMatchObject({
      code: 'gif_too_large',
    });
  });

  it('refuses a truncated GIF', async () => {
    const { prepareFile } = await startTestMedia();
    const bytes = new TextEncoder().encode('GIF89a');

    await expect(prepareFile({ bytes })).rejects.toMatchObject({
      code: 'photo_conversion_failed',
    });
  });

  it('accepts a recording that overruns 60 seconds by a few frames', async () => {
    const { prepareFile } = await startTestMedia();

    await expect(
      prepareFile({ type: 'video', durationMs: 60_100 }),
    ).resolves.toMatchObject({ type: 'video' });
  });

  it('prepares the other items when one cannot be converted', async () => {
    const { prepareFile } = await startTestMedia();

    const results = await Promise.allSettled([
      prepareFile({ type: 'video', isConvertible: false }),
      prepareFile({}),
    ]);

    expect(results).toMatchObject([
      { reason: { code: 'video_conversion_failed' } },
      { value: { type: 'photo' } },
    ]);
  });

  it('deletes the picked file and every temporary file', async () => {
    const { prepareFile, platform } = await startTestMedia();

    await prepareFile({ type: 'video' });

    expect(platform.media.getTemporaryFileCount()).toBe(0);
  });
});

describe('upload', () => {
  it('sends the file, the thumbnail and the placeholder with the token', async () => {
    const { media, prepareFile, api } = await startTestMedia();

    const result = await media.uploadMedia({
      purpose: 'moment',
      ...(await prepareFile({})),
    });

    const [request] = api.getRequests('POST', '/media');
    expect(result).toEqual(UPLOADED_MEDIA);
    expect(request).toMatchObject({
      token: 'token-1',
      query: { purpose: 'moment' },
    });
    expect([...request.body.keys()]).toEqual([
      'placeholder',
      'file',
      'thumbnail',
    ]);
  });

  it("rejects with the server's error code", async () => {
    const { media, prepareFile, api } = await startTestMedia();
    api.on('POST', '/media', () => errorResponse(413, 'media_too_large'));

    const upload = media.uploadMedia({
      purpose: 'moment',
      ...(await prepareFile({})),
    });

    await expect(upload).rejects.toMatchObject({
      code: 'media_too_large',
      isTransient: false,
    });
  });

  it('times out after a minute without progress', async () => {
    const { media, prepareFile, api } = await startTestMedia();
    api.on('POST', '/media', () => new Promise(() => undefined));
    const photo = await prepareFile({});
    jest.useFakeTimers();

    const failure = media
      .uploadMedia({ purpose: 'moment', ...photo })
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  it('stops when the caller aborts it', async () => {
    const { media, prepareFile, api } = await startTestMedia();
    api.on('POST', '/media', () => new Promise(() => undefined));
    const controller = new AbortController();
    const upload = media.uploadMedia(
      { purpose: 'moment', ...(await prepareFile({})) },
      { signal: controller.signal },
    );
    await waitUntil(() => api.getRequests('POST', '/media').length > 0);

    controller.abort();

    await expect(upload).rejects.toThrow('Aborted');
  });
});

describe('download', () => {
  it('does not send the token to a URL outside /media/', async () => {
    const { media, api } = await startTestMedia();

    const download = media.getUri(
      buildRemoteSource({ url: '.other.test/media/beach' }),
    );

    await expect(download).rejects.toThrow('does not start with /media/');
    expect(api.getRequests('GET', '/media/{ref}')).toEqual([]);
  });

  it("does not cache a captive portal's page", async () => {
    const { media, api } = await startTestMedia();
    api.on(
      'GET',
      '/media/{ref}',
      () =>
        new Response('<html>', { headers: { 'Content-Type': 'text/html' } }),
    );

    await expect(media.getUri(buildRemoteSource())).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });
});

describe('sign-out', () => {
  it('clears the cache', async () => {
    const { media, services, platform } = await startTestMedia();
    await media.getUri(buildRemoteSource());

    await services.session.signOut();

    expect(await platform.media.cacheStore.listFiles()).toEqual([]);
  });

  it("keeps a phone's staged files for its send queue", async () => {
    const { prepareFile, services, platform } = await startTestMedia();
    await prepareFile({});

    await services.session.signOut();

    expect(await platform.media.stagingStore.listFiles()).toHaveLength(2);
  });
});
