import type { Page } from '@playwright/test';

import { createGroupChat } from '../../dev/messaging/messaging-client';
import { fundWallet, splitEqually } from '../../dev/wallet/wallet-client';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import { getMessage } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { expectText } from '../support/wallet';

async function payShare(page: Page, amount: string): Promise<void> {
  await pressButton(page, 'Pay');
  await pressSheetButton(page, `Pay ${amount}`);
  await pressButton(page, 'Done');
}

test('acceptance 6: splits R$100.00 among three and settles when all have paid', async ({
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  const [bruno, carla] = [await createUser('bruno'), await createUser('carla')];
  await fundWallet(bruno.account, 5000);
  await fundWallet(carla.account, 5000);
  const chatId = await createGroupChat(ana.account, 'Praia', [
    bruno.account,
    carla.account,
  ]);
  const path = `chats/${chatId}`;
  const { page } = await openPhone(ana, { path });

  await pressButton(page, 'Send money');
  await pressSheetButton(page, 'Split a bill with the group');
  await fillField(page, 'Total', '100.00');
  await expect(page.getByText(/^R\$33\.\d\d$/)).toHaveText([
    'R$33.34',
    'R$33.33',
    'R$33.33',
  ]);
  await expectText(page, 'Includes the extra R$0.01');
  await pressButton(page, 'Request R$66.66');
  await pressSheetButton(page, 'Send request');
  await expectText(page, '1 of 3 paid');

  await payShare((await openPhone(bruno, { path })).page, 'R$33.33');
  await expectText(page, '2 of 3 paid');
  const { page: carlaPage } = await openPhone(carla, { path });
  await payShare(carlaPage, 'R$33.33');

  await expectText(page, 'Everyone has paid their share.');
  await expect(getMessage(carlaPage, 'R$100.00')).toContainText('Settled');
  const { data: wallet } = await ana.account.api.GET('/wallet');
  expect(wallet?.balanceCents).toBe(6666);
});

test('requests a declined share again, and then cancels the split', async ({
  createUser,
  openPhone,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  const id = await splitEqually(ana.account, [bruno.account], 8000, 'Taxi');
  const path = `split-bills/${id}`;
  const { page } = await openPhone(ana, { path });
  const { page: brunoPage } = await openPhone(bruno, { path });
  const payButton = brunoPage.getByRole('button', { name: 'Pay' });

  await pressButton(brunoPage, 'Decline');
  await pressSheetButton(brunoPage, 'Decline');
  await expect(payButton).toBeHidden();
  await pressButton(page, 'Request again');
  await expect(payButton).toBeVisible();
  await pressButton(page, 'Cancel split');
  await pressSheetButton(page, 'Cancel split');

  await expectText(brunoPage, 'Cancelled');
  await expect(payButton).toBeHidden();
});
