import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';
import { buildSync } from 'esbuild';

import type { PreparedMedia } from '@/services/media/types';

// The page is fulfilled by a route, so no request leaves the browser. WebCodecs needs HTTPS.
const PAGE_URL = 'https://pipeline.test/';
const LATITUDE = '-23.5505';

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'pipeline-page.ts')],
  bundle: true,
  write: false,
});

test.beforeEach(async ({ page }) => {
  await page.addInitScript(outputFiles[0].text);
  await page.route(PAGE_URL, (route) => route.fulfill({ body: '' }));
  await page.route(`${PAGE_URL}files/*`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(__dirname, pathname) });
  });
  await page.goto(PAGE_URL);
});

function prepareFile(page: Page, fileName: string): Promise<PreparedMedia> {
  return page.evaluate((name) => window.pipeline.prepareFile(name), fileName);
}

function getErrorCode(page: Page, fileName: string): Promise<unknown> {
  return page.evaluate(
    (name) => window.pipeline.prepareFile(name).catch((error) => error.code),
    fileName,
  );
}

function inspectImage(page: Page, media: PreparedMedia) {
  return page.evaluate((item) => window.pipeline.inspectImage(item), media);
}

function readAsLatin1(page: Page, media: PreparedMedia): Promise<string> {
  return page.evaluate((item) => window.pipeline.readAsLatin1(item), media);
}

test('removes the EXIF segment, which holds the location, from a photo', async ({
  page,
}) => {
  const photo = await prepareFile(page, 'rotated-with-gps.jpg');

  expect(await readAsLatin1(page, photo)).not.toContain('Exif');
});

test('turns a JPEG with EXIF orientation 6 upright', async ({ page }) => {
  // The file is stored as 400x200, red on the left and blue on the right.
  const photo = await prepareFile(page, 'rotated-with-gps.jpg');

  expect(photo).toMatchObject({ width: 200, height: 400 });
  expect(await inspectImage(page, photo)).toMatchObject({
    width: 200,
    height: 400,
    topRightColor: 'red',
  });
});

for (const { fileName, expectedSize } of [
  { fileName: '9000x12000.png', expectedSize: { width: 1536, height: 2048 } },
  { fileName: '1080x15000.png', expectedSize: { width: 476, height: 6610 } },
]) {
  test(`scales ${fileName} down with its aspect ratio`, async ({ page }) => {
    const photo = await prepareFile(page, fileName);

    expect(photo).toMatchObject(expectedSize);
    expect(await inspectImage(page, photo)).toMatchObject(expectedSize);
  });
}

test('keeps every frame of a GIF', async ({ page }) => {
  const gif = await prepareFile(page, 'animated-with-gps.gif');

  expect(gif).toMatchObject({ type: 'gif', width: 60, height: 40 });
  expect(await inspectImage(page, gif)).toMatchObject({ frameCount: 3 });
});

for (const fileName of ['animated-with-gps.gif', 'rotated-with-gps.mov']) {
  test(`removes the location from ${fileName}`, async ({ page }) => {
    const media = await prepareFile(page, fileName);

    expect(await readAsLatin1(page, media)).not.toContain(LATITUDE);
  });
}

test('converts a rotated QuickTime video to an upright H.264 MP4 with sound', async ({
  page,
}) => {
  const video = await prepareFile(page, 'rotated-with-gps.mov');
  const content = await readAsLatin1(page, video);

  expect(video).toMatchObject({
    width: 180,
    height: 320,
    file: { mimeType: 'video/mp4' },
  });
  expect(content).toContain('avc1');
  expect(content).toContain('mp4a');
});

for (const { fileName, expectedCode } of [
  { fileName: 'photo.heic', expectedCode: 'photo_conversion_failed' },
  { fileName: '61-seconds.mp4', expectedCode: 'video_too_long' },
]) {
  test(`refuses ${fileName} with ${expectedCode}`, async ({ page }) => {
    expect(await getErrorCode(page, fileName)).toBe(expectedCode);
  });
}

test('refuses HEVC where the browser cannot decode it', async ({ page }) => {
  const { supported } = await page.evaluate(() =>
    VideoDecoder.isConfigSupported({ codec: 'hvc1.1.6.L93.B0' }),
  );
  test.skip(supported === true, 'This browser converts HEVC');

  expect(await getErrorCode(page, 'hevc.mp4')).toBe('video_conversion_failed');
});

test('keeps staged files across a reload', async ({ page }) => {
  const photo = await prepareFile(page, 'rotated-with-gps.jpg');

  await page.reload();

  expect(await inspectImage(page, photo)).toMatchObject({ width: 200 });
});
