import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL_KEY } from '../../dev/presets';
import { signInTestReviewer } from '../../dev/seed/reviewer';
import { TEST_REVIEWER } from '../../dev/test-logins/test-logins';
import { fillField, pressButton } from './auth';
import { expect, test as base } from './fixtures';

interface ConsoleFixtures {
  /** Opens `/review`, signed in as the test reviewer unless `isSignedIn` is false. */
  openConsole: (options?: { isSignedIn?: boolean }) => Promise<Page>;
}

export async function submitConsoleSignIn(
  page: Page,
  t: TFunction,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillField(page, t('auth.fields.identifier'), email);
  await fillField(page, t('auth.fields.password'), password);
  await pressButton(page, t('auth.signIn.submit'));
}

export async function openSection(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: label }).click();
}

export const test = base.extend<ConsoleFixtures>({
  openConsole: async (
    { createContext, desktopBuild, server, t, webUrl },
    use,
  ) => {
    await use(async ({ isSignedIn = true } = {}) => {
      const localStorage = [{ name: API_URL_KEY, value: server.apiUrl }];
      const context = await createContext({
        hasTouch: false,
        viewport: { width: 1280, height: 800 },
        storageState: {
          cookies: [],
          origins: [{ origin: webUrl, localStorage }],
        },
      });
      const page = await context.newPage();
      const origin = desktopBuild === 'production' ? server.apiUrl : webUrl;
      await page.goto(`${origin}/review`);

      if (isSignedIn) {
        await signInTestReviewer(server.apiUrl);
        await submitConsoleSignIn(page, t, TEST_REVIEWER);
        await expect(page.getByRole('tablist')).toBeVisible();
      }

      return page;
    });
  },
});
