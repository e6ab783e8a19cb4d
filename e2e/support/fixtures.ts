import path from 'node:path';

import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '@/i18n/en';
import { ptBR } from '@/i18n/pt-BR';

import { API_URL_KEY } from '../../dev/presets';
import { seedAll, type SeededUsers } from '../../dev/seed/seed-all';
import { createTestUser, type TestUser } from '../../dev/seed/test-user';
import type { TestLoginId } from '../../dev/test-logins/test-logins';
import { ROOT_DIRECTORY } from '../../scripts/support/environment';
import {
  createDesktop,
  type Desktop,
  type DesktopOptions,
  linkDesktop,
} from './desktop';
import { createPhone, createPhonePresets } from './phone';
import type { Phone, PhoneOptions } from './phone';
import { startTestServer, type TestServer } from './test-server';
import { startWebServer } from './web-server';

interface TestFixtures {
  server: TestServer;
  createUser: (loginId: TestLoginId) => Promise<TestUser>;
  seededUsers: SeededUsers;
  /** Opens the phone app as the user's device, or as a fresh install for `null`. */
  openPhone: (user: TestUser | null, options?: PhoneOptions) => Promise<Phone>;
  /** `production` has the server serve the output of `npm run build:web`. */
  desktopBuild: 'dev' | 'production';
  /** Opens a new desktop linked to the user's account, or the link screen for `null`. */
  openDesktop: (
    user: TestUser | null,
    options?: DesktopOptions,
  ) => Promise<Desktop>;
  /** Creates browser contexts, and fails the test if a page of one throws. */
  createContext: (options: BrowserContextOptions) => Promise<BrowserContext>;
  /** The app's text in the project's language. */
  t: TFunction;
}

export const test = base.extend<TestFixtures, { webUrl: string }>({
  webUrl: [
    async ({}, use) => {
      const webServer = await startWebServer();
      await use(webServer.url);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  desktopBuild: ['dev', { option: true }],

  server: async ({ desktopBuild }, use, testInfo) => {
    const server = await startTestServer(
      testInfo.outputDir,
      desktopBuild === 'production'
        ? { WEB_DIRECTORY: path.join(ROOT_DIRECTORY, 'dist/web') }
        : {},
    );
    await use(server);
    await server.stop();
  },

  createUser: async ({ server }, use) => {
    const users: TestUser[] = [];

    await use(async (loginId) => {
      const user = await createTestUser(server.apiUrl, loginId);
      users.push(user);

      return user;
    });

    await Promise.all(users.map((user) => user.disconnect()));
  },

  seededUsers: async ({ server }, use) => {
    await use(await seedAll(server.apiUrl));
  },

  // Depends on `server` so that the pages close before it stops.
  createContext: async ({ browser, server: _server }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));

      return context;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  openPhone: async ({ createContext, server, webUrl }, use) => {
    await use(async (user, options = {}) => {
      await user?.disconnect();

      const localStorage = createPhonePresets(server.apiUrl, user, options);
      const context = await createContext({
        // A page that was served while offline has no loopback address of its own.
        permissions: ['local-network-access'],
        storageState: {
          cookies: [],
          origins: [{ origin: webUrl, localStorage }],
        },
      });

      const phone = await createPhone(context, webUrl);
      await phone.openPath(options.path ?? '');

      return phone;
    });
  },

  openDesktop: async ({ createContext, desktopBuild, server, webUrl }, use) => {
    await use(async (user, options = {}) => {
      const { width = 1280, permissions } = options;
      const localStorage = [{ name: API_URL_KEY, value: server.apiUrl }];
      const context = await createContext({
        hasTouch: false,
        viewport: { width, height: Math.max(600, Math.round(width * 0.6)) },
        permissions,
        storageState: {
          cookies: [],
          origins: [{ origin: webUrl, localStorage }],
        },
      });

      const origin = desktopBuild === 'production' ? server.apiUrl : webUrl;
      const desktop = await createDesktop(context, origin);
      await (user
        ? linkDesktop(desktop, user, options)
        : desktop.page.goto(origin));

      return desktop;
    });
  },

  t: async ({ locale }, use) => {
    const translation = locale === 'pt-BR' ? ptBR : en;

    await use(
      await createInstance().init({
        lng: locale,
        resources: { [locale ?? 'en']: { translation } },
        interpolation: { escapeValue: false },
      }),
    );
  },
});

export { expect };
