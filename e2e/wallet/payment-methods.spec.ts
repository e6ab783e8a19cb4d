import {
  addBankAccount,
  addCard,
  fundWallet,
} from '../../dev/wallet/wallet-client';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { confirmPayment, enterAmount, expectText } from '../support/wallet';

const RECONCILIATION_TIMEOUT_MS = 40_000;

test('adds an Elo card on the way to a top-up', async ({
  createUser,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(await createUser('ana'), { path: 'wallet' });

  await pressButton(page, 'Add money');
  await pressButton(page, 'Add card');
  await fillField(page, 'Card number', '4011780000000006');
  await fillField(page, 'Name on card', 'Ana Souza');
  await fillField(page, 'Expiry', '1239');
  await fillField(page, 'CVV', '123');
  await pressButton(page, 'Save card');
  await enterAmount(page, t, 'R$ 1.234,56');
  await confirmPayment(page);
  await pressButton(page, 'Done');

  await expect(
    page.getByRole('button', { name: /Elo ending 0006/ }),
  ).toContainText('+R$1,234.56');
});

test('withdraws to a new bank account whose check digit is X', async ({
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  await fundWallet(ana.account, 5000);
  const { page } = await openPhone(ana, { path: 'wallet' });

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Add bank account');
  await pressButton(page, 'Bank, Choose a bank');
  await page.getByRole('button', { name: /Banco do Brasil/ }).click();
  await fillField(page, 'Branch', '0042-x');
  await fillField(page, 'Account with check digit', '00.123-x');
  await fillField(page, 'Account holder', 'Ana Souza');
  await pressButton(page, 'Save account');
  await enterAmount(page, t, '20');
  await confirmPayment(page);
  await pressButton(page, 'Done');

  await expectText(page, 'R$30.00');
});

test('restores the balance after a declined withdrawal', async ({
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  await fundWallet(ana.account, 5000);
  await addBankAccount(ana.account);
  const { page } = await openPhone(ana, { path: 'wallet/withdraw' });

  await enterAmount(page, t, '16.51');
  await confirmPayment(page);
  await expectText(page, t('wallet.receipt.failed.withdrawal'));
  await pressButton(page, 'Try again');

  await expectText(page, 'R$50.00 available');
});

test('completes a pending receipt when a timed-out charge is reconciled', async ({
  createUser,
  openPhone,
  t,
}) => {
  test.slow();
  const ana = await createUser('ana');
  await addCard(ana.account);
  const { page } = await openPhone(ana, { path: 'wallet/add-money' });

  await enterAmount(page, t, '16.52');
  await confirmPayment(page);

  await expectText(page, 'Pending');
  await expect(page.getByText('Completed')).toBeVisible({
    timeout: RECONCILIATION_TIMEOUT_MS,
  });
});

test('removes a card', async ({ createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  await addCard(ana.account);
  const { page } = await openPhone(ana, { path: 'wallet/methods' });

  await page.getByRole('button', { name: /Visa ending 4242/ }).click();
  await pressSheetButton(page, 'Remove');
  await page
    .getByRole('dialog', { name: 'Remove Visa ending 4242?' })
    .getByRole('button', { name: 'Remove' })
    .click();

  await expectText(page, t('paymentMethods.emptyTitle'));
});
