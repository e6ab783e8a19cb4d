import type { Page } from '@playwright/test';

import { shareMoment } from '../../dev/seed/share-moment';
import { TEST_PASSWORD } from '../../dev/test-logins/test-logins';
import { fundWallet } from '../../dev/wallet/wallet-client';
import { fillField, pressButton, submitSignIn } from '../support/auth';
import { expect } from '../support/fixtures';
import { getCard, test } from '../support/moments';

async function confirmDeletion(page: Page): Promise<void> {
  await pressButton(page, 'Delete my account');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Delete forever');
}

test("a deleted account's Moments leave an open feed", async ({
  ana,
  bruno,
  openPhone,
}) => {
  await shareMoment(ana.account, { caption: 'Pôr do sol' });
  const { page: feed } = await openPhone(bruno, { path: 'moments' });
  await expect(getCard(feed, 'Pôr do sol')).toBeVisible();
  const { page } = await openPhone(ana, { path: 'me/account/delete' });

  await confirmDeletion(page);

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(getCard(feed, 'Pôr do sol')).toBeHidden();
});

test('a balance refuses the deletion and leads to the withdrawal', async ({
  ana,
  openPhone,
}) => {
  await fundWallet(ana.account, 5000);
  const { page } = await openPhone(ana, { path: 'me/account/delete' });

  await confirmDeletion(page);
  await expect(page.getByText('You still have R$50.00.')).toBeVisible();
  await pressButton(page, 'Withdraw');

  await expect(page).toHaveURL(/withdraw/);
});

test('a changed password signs in on another phone', async ({
  ana,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(ana, { path: 'me/account' });
  await page.getByRole('button', { name: 'Change password' }).click();
  await fillField(page, 'Current password', TEST_PASSWORD);
  await fillField(page, 'New password', 'maracatu9');
  await pressButton(page, 'Save password');
  await expect(page.getByText('Password changed.')).toBeVisible();

  const { page: otherPage } = await openPhone(null);
  await pressButton(otherPage, 'Sign in');
  await submitSignIn(otherPage, t, ana.login.email, 'maracatu9');

  await expect(otherPage.getByText('Start a conversation')).toBeVisible();
});
