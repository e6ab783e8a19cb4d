import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/support/environment';

const MAX_SETTLE_ATTEMPTS = 10;

/** Returns once two consecutive frames are equal, so that no transition is half done. */
async function waitForStableFrame(page: Page): Promise<void> {
  let previousFrame = await page.screenshot({ scale: 'css' });

  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const frame = await page.screenshot({ scale: 'css' });
    if (frame.equals(previousFrame)) {
      return;
    }

    previousFrame = frame;
  }
}

/** Writes `screenshots/<name>-<light|dark>[-small].png`. `name` is `<area>/<state>`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const suffix = test.info().project.name.replace('screenshots', '');

  // A pointer that rests on the last control would show its hover state.
  await page.mouse.move(-1, -1);

  for (const colorScheme of ['light', 'dark'] as const) {
    const fileName = `${name}-${colorScheme}${suffix}.png`;

    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await waitForStableFrame(page);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', fileName),
    });
  }

  await page.emulateMedia({ colorScheme: 'light' });
}
