import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPaymentMethod, buildTransaction } from '@test/builders/wallet';
import { fillField, pressButton } from '@test/interactions';
import { createWalletApp, openPath } from '@test/wallet-app';

const bankAccount = buildPaymentMethod({
  id: 'method-bank',
  type: 'bank_account',
  label: 'Itaú',
  last4: '7890',
  isDefault: false,
});

async function renderForm(path: string, status = 'completed') {
  const app = createWalletApp();
  const topup = buildTransaction({
    type: 'topup',
    direction: 'incoming',
    counterparty: null,
    status,
  });
  app.api.on('GET', '/wallet/payment-methods', () => [
    buildPaymentMethod(),
    bankAccount,
  ]);
  app.api.on('POST', '/wallet/topups', () => topup);
  app.api.on('GET', '/wallet/transactions/{transactionId}', () => topup);
  await openPath(app, path);
  await screen.findByText('Itaú ending 7890');
  return app;
}

async function addForty() {
  await fillField('Amount', '40');
  await pressButton('Continue');
  await pressButton('Add R$40.00');
}

it('charges the chosen payment method', async () => {
  const app = await renderForm('wallet/add-money');
  fireEvent.press(screen.getByRole('radio', { name: /Itaú/ }));

  await addForty();

  await screen.findByText('Completed');
  expect(app.api.getRequests('POST', '/wallet/topups')).toMatchObject([
    { body: { paymentMethodId: 'method-bank', amountCents: 4000 } },
  ]);
});

it('refuses a top-up above R$20,000', async () => {
  await renderForm('wallet/add-money');
  await fillField('Amount', '20000.01');

  await pressButton('Continue');

  expect(await screen.findByText('Enter at most R$20,000.00.')).toBeVisible();
});

it('uses a new key to try a declined top-up again', async () => {
  const app = await renderForm('wallet/add-money', 'failed');
  await addForty();
  await pressButton('Try again');

  await addForty();

  await screen.findByText('Failed');
  const [first, second] = app.api.getRequests('POST', '/wallet/topups');
  expect(second.body.idempotencyKey).not.toBe(first.body.idempotencyKey);
});

it('completes a pending receipt on a wallet event', async () => {
  const app = await renderForm('wallet/add-money', 'pending');
  await addForty();
  await screen.findByText('Pending');
  app.api.on('GET', '/wallet/transactions/{transactionId}', () =>
    buildTransaction({ type: 'topup' }),
  );

  act(() => app.socket.receive('wallet:changed', {}));

  expect(await screen.findByText('Completed')).toBeVisible();
});

it('offers no card for a withdrawal', async () => {
  await renderForm('wallet/withdraw');

  expect(screen.queryByText('Visa ending 4242')).toBeNull();
});

it('blocks a withdrawal above the balance', async () => {
  await renderForm('wallet/withdraw');

  await fillField('Amount', '50.01');

  expect(await screen.findByText(/^Insufficient funds/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
