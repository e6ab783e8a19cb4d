import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createAppServices } from '@/services/app-services';

import { createMemoryPlatform } from '../../dev/stand-ins/memory-platform';
import type { TestLogin } from '../../dev/test-logins/test-logins';
import type { TestServer } from './test-server';

const RESET_LINK_PATTERN = /https?:\/\/\S+\/reset-password\?token=[\w%=-]+/;

// The role locators skip the screens that the stack keeps mounted under the current one.
export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressSheetButton(
  page: Page,
  name: string,
): Promise<void> {
  const sheet = page.getByRole('dialog');

  await sheet.getByRole('button', { name, exact: true }).click();
}

/** Starts on the sign-up details step. */
export async function submitSignUp(
  page: Page,
  t: TFunction,
  login: TestLogin,
): Promise<void> {
  await fillField(
    page,
    t('auth.fields.optionalDisplayName'),
    login.displayName,
  );
  await fillField(page, t('auth.fields.username'), login.username);
  await fillField(page, t('auth.fields.phone'), login.phone);
  await fillField(page, t('auth.fields.email'), login.email);
  await fillField(page, t('auth.fields.password'), login.password);
  await pressButton(page, t('common.continue'));
}

/** Starts on the sign-in screen. */
export async function submitSignIn(
  page: Page,
  t: TFunction,
  identifier: string,
  password: string,
): Promise<void> {
  await fillField(page, t('auth.fields.identifier'), identifier);
  await fillField(page, t('auth.fields.password'), password);
  await pressButton(page, t('auth.signIn.submit'));
}

/** Enters codes other than `validCode`, and waits for the refusal of each. */
export async function submitWrongCodes(
  page: Page,
  t: TFunction,
  validCode: string,
  attemptCount: number,
): Promise<void> {
  for (let attempt = 1; attempt <= attemptCount; attempt += 1) {
    const wrongCode = String((Number(validCode) + attempt) % 1_000_000);

    await fillField(page, t('auth.fields.code'), wrongCode.padStart(6, '0'));
    await expect(page.getByRole('alert')).toBeVisible();
  }
}

/** Signs `login` in on one new phone per name. */
export async function addDevices(
  server: TestServer,
  login: TestLogin,
  deviceNames: string[],
): Promise<void> {
  for (const name of deviceNames) {
    const { session } = createAppServices({
      apiUrl: server.apiUrl,
      platform: {
        ...createMemoryPlatform(),
        device: { type: 'android', name },
      },
    });

    await session.signIn({ identifier: login.email, password: login.password });
    await session.stop();
  }
}

export async function waitForResetLink(server: TestServer): Promise<URL> {
  async function findLink(): Promise<string | undefined> {
    const { emails } = await server.readInbox();

    return emails.flatMap(
      ({ text }) => text.match(RESET_LINK_PATTERN) ?? [],
    )[0];
  }

  await expect.poll(findLink).toBeDefined();

  return new URL(String(await findLink()));
}
