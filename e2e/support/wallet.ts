import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { fillField, pressButton } from './auth';
import type { TestServer } from './test-server';

/** Skips the screens that the stack keeps mounted under the current one. */
export async function expectText(page: Page, text: string): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

/** Starts on a payment form, and ends with its confirmation sheet open. */
export async function enterAmount(
  page: Page,
  t: TFunction,
  amount: string,
): Promise<void> {
  await fillField(page, t('amount.label'), amount);
  await pressButton(page, t('common.continue'));
  await expect(page.getByRole('dialog')).toBeVisible();
}

/** Presses the primary action of an open payment sheet, which names the amount. */
export async function confirmPayment(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: /R\$/ }).click();
}

/** Lets the server apply the next POST to `url`, and drops its response. */
export async function dropNextResponse(page: Page, url: string): Promise<void> {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

export async function countTransactions(
  server: TestServer,
  type: string,
): Promise<number> {
  const rows = await server.queryDatabase(
    'SELECT id FROM transactions WHERE type::text = $1',
    [type],
  );

  return rows.length;
}
