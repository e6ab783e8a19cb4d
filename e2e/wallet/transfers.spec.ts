import { openDirectChat } from '../../dev/messaging/messaging-client';
import { fundWallet } from '../../dev/wallet/wallet-client';
import { fillField, pressButton } from '../support/auth';
import { getMessage, openChat } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { readQrCode, scanQrCode } from '../support/qr-code';
import {
  confirmPayment,
  countTransactions,
  dropNextResponse,
  enterAmount,
  expectText,
} from '../support/wallet';

test('acceptance 5: blocks a transfer of R$60 from R$50 and creates no transaction', async ({
  server,
  createUser,
  openPhone,
  t,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  await fundWallet(ana.account, 5000);
  const { page } = await openPhone(ana, { path: 'wallet' });

  await pressButton(page, 'Transfer');
  await page
    .getByPlaceholder(t('chats.people.searchPlaceholder'))
    .fill(bruno.login.username);
  await page.getByRole('button', { name: /Bruno Lima/ }).click();
  await fillField(page, 'Amount', '60');

  await expectText(page, 'Insufficient funds. Your balance is R$50.00.');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(await countTransactions(server, 'transfer')).toBe(0);
});

test("shows the server's refusal when the balance drops after the review", async ({
  server,
  createUser,
  openPhone,
  t,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  await fundWallet(ana.account, 5000);
  const { page } = await openPhone(ana, {
    path: `pay/${bruno.login.username}`,
  });
  await enterAmount(page, t, '40');

  await ana.account.api.POST('/wallet/transfers', {
    body: {
      idempotencyKey: crypto.randomUUID(),
      recipientId: bruno.account.userId,
      amountCents: 3000,
    },
  });
  await confirmPayment(page);

  await expectText(page, 'Insufficient funds. Your balance is R$20.00.');
  expect(await countTransactions(server, 'transfer')).toBe(1);
});

test('sends money from the composer, and both people see the card', async ({
  createUser,
  openPhone,
  t,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  await fundWallet(ana.account, 5000);
  const chatId = await openDirectChat(ana.account, bruno.account);
  const { page } = await openPhone(ana, { path: `chats/${chatId}` });
  const { page: brunoPage } = await openPhone(bruno, { path: 'chats' });

  await pressButton(page, 'Send money');
  await fillField(page, 'Add a note', 'For the tickets');
  await enterAmount(page, t, '48');
  await confirmPayment(page);
  await pressButton(page, 'Done');

  await expect(getMessage(page, 'You sent')).toContainText('R$48.00');
  await expectText(brunoPage, 'Sent you R$48.00');
  await openChat(brunoPage, 'Ana Souza');
  await expect(getMessage(brunoPage, 'Ana sent you')).toContainText(
    'For the tickets · Completed',
  );
});

test("pays a scanned QR code, and the recipient's wallet updates live", async ({
  createUser,
  openPhone,
  t,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  await fundWallet(ana.account, 5000);
  const { page: brunoPage } = await openPhone(bruno, { path: 'wallet' });
  await pressButton(brunoPage, 'Receive');
  const code = await readQrCode(
    brunoPage.getByRole('img', { name: /QR code/ }),
  );
  await pressButton(brunoPage, 'Back');
  const { page } = await openPhone(ana, { path: 'wallet' });

  await pressButton(page, 'Transfer');
  await pressButton(page, 'Scan a QR code');
  await scanQrCode(page, code);
  await enterAmount(page, t, '19,99');
  await confirmPayment(page);
  await pressButton(page, 'Done');

  await expectText(page, 'R$30.01');
  await expectText(brunoPage, '+R$19.99');
});

test('transfers once after a lost response, a restart and a second attempt', async ({
  server,
  createUser,
  openPhone,
  t,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  await fundWallet(ana.account, 10_000);
  const phone = await openPhone(ana, { path: `pay/${bruno.login.username}` });
  const { page } = phone;
  await dropNextResponse(page, `${server.apiUrl}/wallet/transfers`);
  await enterAmount(page, t, '40');
  await confirmPayment(page);
  await expectText(page, t('wallet.refusal.unconfirmed'));

  await phone.restart();
  await enterAmount(page, t, '40');
  await confirmPayment(page);

  await expectText(page, t('wallet.receipt.retried'));
  expect(await countTransactions(server, 'transfer')).toBe(1);
});

test('shows the saved wallet with disabled actions after an offline restart', async ({
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  await fundWallet(ana.account, 5000);
  const phone = await openPhone(ana, { path: 'wallet' });
  const { page } = phone;
  await expectText(page, 'Visa ending 4242');

  await phone.goOffline();
  await expectText(page, t('wallet.offline'));
  await phone.restart();

  await expectText(page, '+R$50.00');
  await expect(page.getByRole('button', { name: 'Transfer' })).toBeDisabled();
});

test('transfers from the desktop', async ({ createUser, openDesktop, t }) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  await fundWallet(ana.account, 5000);
  const { page } = await openDesktop(ana, { path: 'wallet' });

  await pressButton(page, 'Transfer');
  await page
    .getByPlaceholder(t('chats.people.searchPlaceholder'))
    .fill(bruno.login.username);
  await page.getByRole('button', { name: /Bruno Lima/ }).click();
  await enterAmount(page, t, '12.50');
  await confirmPayment(page);
  await pressButton(page, 'Done');

  await expectText(page, 'R$37.50');
  await expectText(page, t('wallet.detailTitle'));
});
