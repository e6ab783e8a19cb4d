import { act, screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders/friends';
import { buildTransaction, buildWallet } from '@test/builders/wallet';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createWalletApp, openPath } from '@test/wallet-app';

async function renderWallet(transactions = [], wallet = buildWallet()) {
  const app = createWalletApp();
  app.api.on('GET', '/wallet', () => wallet);
  app.api.on('GET', '/wallet/transactions', () => buildPage(transactions));
  await openPath(app, 'wallet');
  await screen.findByText('R$50.00');
  return app;
}

it("shows what is left of today's limit", async () => {
  await renderWallet();

  expect(screen.getByText('R$760.00 left to send today')).toBeVisible();
});

it('offers no higher limit to a verified user', async () => {
  await renderWallet([], buildWallet({ isVerified: true }));

  expect(screen.queryByText('Raise limit')).toBeNull();
});

it('opens verification from Raise limit', async () => {
  await renderWallet();

  await pressButton('Raise limit');

  expect(
    await screen.findByRole('heading', { name: 'Verify identity' }),
  ).toBeVisible();
});

it('shows one heading for the transactions of one day', async () => {
  const createdAt = new Date().toISOString();
  await renderWallet([
    buildTransaction({ id: 'first', createdAt }),
    buildTransaction({ id: 'second', createdAt }),
    buildTransaction({ id: 'third', createdAt: '2020-03-03T12:00:00Z' }),
  ]);

  expect(await screen.findAllByText('Today')).toHaveLength(1);
  expect(screen.getByText('Mar 3, 2020')).toBeVisible();
});

it.each([
  ['incoming', 'completed', '+R$40.00'],
  ['outgoing', 'completed', '−R$40.00'],
  ['incoming', 'pending', 'R$40.00'],
  ['outgoing', 'failed', 'R$40.00'],
] as const)('shows an %s %s amount as %s', async (direction, status, text) => {
  await renderWallet([buildTransaction({ direction, status })]);

  expect(await screen.findByText(text)).toBeVisible();
});

it('keeps every amount hidden after a restart', async () => {
  const { platform, services } = await renderWallet([buildTransaction()]);
  await pressButton('Hide balance');
  screen.unmount();
  await services.session.stop();

  await createWalletApp({ platform }).render('wallet');

  expect(await screen.findByLabelText('Show balance')).toBeVisible();
  expect(screen.queryByText(/R\$\d/)).toBeNull();
});

it('hides the discount of a purchase with the balance', async () => {
  const order = { number: 1001, storeName: 'Café', discountCents: 455 };
  await renderWallet([
    buildTransaction({ type: 'purchase', counterparty: null, order }),
  ]);
  await screen.findByText('Saved R$4.55');

  await pressButton('Hide balance');

  expect(screen.getByText('Purchase · #1001')).toBeVisible();
});

it('updates the balance on a wallet event', async () => {
  const app = await renderWallet();
  app.api.on('GET', '/wallet', () => buildWallet({ balanceCents: 9800 }));

  act(() => app.socket.receive('wallet:changed', {}));

  expect(await screen.findByText('R$98.00')).toBeVisible();
});

it.each([
  'Add money',
  'Transfer',
  'Split bill',
  'Receive',
  'Withdraw',
  'Payment methods',
])('disables %s offline', async (name) => {
  const app = await renderWallet();

  await act(async () => app.platform.network.setOnline(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('opens the receipt of a listed transaction offline', async () => {
  const app = await renderWallet([buildTransaction({ note: 'Tickets' })]);
  await screen.findByText('Tickets');
  await act(async () => app.platform.network.setOnline(false));

  await pressButton(/Tickets/);

  expect(await screen.findByText('transaction-1')).toBeVisible();
});

it('loads the wallet again on Retry', async () => {
  const app = createWalletApp();
  app.api.on('GET', '/wallet', () => errorResponse(404, 'not_found'));
  await openPath(app, 'wallet');
  await screen.findByText('Retry');
  app.api.on('GET', '/wallet', () => buildWallet());

  await pressButton('Retry');

  expect(await screen.findByText('R$50.00')).toBeVisible();
});

it('prompts for verification after a refused incoming payment', async () => {
  await renderWallet([], buildWallet({ hasRefusedIncomingPayment: true }));

  expect(screen.getByRole('button', { name: 'Verify' })).toBeVisible();
});

it.each([
  [{ type: 'transaction', transactionId: 'transaction-1' }, 'Receipt'],
  [{ type: 'split_bill', splitBillId: 'split-1' }, 'Split bill'],
  [{ type: 'receiving_limit' }, 'Your limits'],
])('opens %j from a notification', async (data, name) => {
  const app = await renderWallet();

  await act(async () => app.platform.notifications.simulateTap(data));

  expect(await screen.findByRole('heading', { name })).toBeVisible();
});

it('copies the username on Receive', async () => {
  const app = await renderWallet();
  await pressButton('Receive');

  await pressButton('Copy username');

  expect(app.platform.clipboard.text).toBe('@ana');
});
