import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

// Loads `.env`, which may set CHROMIUM_PATH.
import './scripts/support/environment';

const CHROMIUM_PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

// The first five preload a hidden toolbar page per browser context, which costs over a
// second of CPU each time. The flag replaces Playwright's own, so the rest repeat its entries.
const DISABLED_CHROMIUM_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

// A synthetic camera and microphone, and calls between pages over loopback.
const FAKE_MEDIA_ARGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAMS.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );

  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH in .env.');
  }

  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism() - 1),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        ...FAKE_MEDIA_ARGS,
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'bench/**'] },
    { name: 'bench', testDir: 'e2e/bench', workers: 1, timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: 2,
        locale: 'pt-BR',
        viewport: { width: 320, height: 568 },
      },
    },
  ],
});
