import { test as base, type BrowserContext, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '@/i18n/en';
import { ptBR } from '@/i18n/pt-BR';

import { seedAll, type SeededUsers } from '../../dev/seed/seed-all';
import { createTestUser, type TestUser } from '../../dev/seed/test-user';
import type { TestLoginId } from '../../dev/test-logins/test-logins';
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

  server: async ({}, use, testInfo) => {
    const server = await startTestServer(testInfo.outputDir);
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

  openPhone: async ({ browser, server, webUrl }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (user, options = {}) => {
      await user?.disconnect();

      const localStorage = createPhonePresets(server.apiUrl, user, options);
      const context = await browser.newContext({
        // A page that was served while offline has no loopback address of its own.
        permissions: ['local-network-access'],
        storageState: {
          cookies: [],
          origins: [{ origin: webUrl, localStorage }],
        },
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));

      const phone = await createPhone(context, webUrl);
      await phone.openPath(options.path ?? '');

      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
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
