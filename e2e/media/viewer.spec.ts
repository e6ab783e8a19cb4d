import type { Page } from '@playwright/test';

import { pressButton } from '../support/auth';
import { expect, test as base } from '../support/fixtures';
import { sendAlbum } from '../support/viewer';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 20;

const test = base.extend<{ viewer: Page }>({
  viewer: async ({ createUser, openPhone }, use) => {
    const ana = await createUser('ana');
    const bruno = await createUser('bruno');
    const path = await sendAlbum(bruno.account, ana.account);
    const { page } = await openPhone(ana, { path });
    await pressButton(page, 'Photo 1 of 3');
    await page.getByRole('button', { name: 'Next' }).click({ trial: true });

    await use(page);
  },
});

async function dragMouse(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

test('a swipe shows the next item, and a video starts playing', async ({
  viewer,
}) => {
  await dragMouse(viewer, { x: 360, y: 420 }, { x: 30, y: 420 });

  await expect(viewer.locator('video')).toHaveJSProperty('paused', false);
});

test('the sound button mutes a video', async ({ viewer }) => {
  await pressButton(viewer, 'Next');

  await pressButton(viewer, 'Turn sound off');

  await expect(viewer.locator('video')).toHaveJSProperty('muted', true);
});

test('a pinch enlarges a photo', async ({ viewer }) => {
  const photo = viewer.getByRole('img', { name: 'Photo 1 of 3' });
  const session = await viewer.context().newCDPSession(viewer);

  for (let distance = 20; distance <= 120; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 195 - distance, y: 420 },
        { id: 1, x: 195 + distance, y: 420 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(600);
});

test('a drag down closes the viewer', async ({ viewer }) => {
  await dragMouse(viewer, { x: 200, y: 350 }, { x: 200, y: 560 });

  await expect(viewer.getByRole('button', { name: 'Next' })).toBeHidden();
});
