import { screen, waitFor } from '@testing-library/react-native';

import { buildPaymentMethod } from '@test/builders/wallet';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createWalletApp, openPath } from '@test/wallet-app';

const visa = buildPaymentMethod();
const elo = buildPaymentMethod({
  id: 'method-elo',
  label: 'Elo',
  isDefault: false,
});

async function renderMethods() {
  const app = createWalletApp();
  app.api.on('GET', '/wallet/payment-methods', () => [visa, elo]);
  app.api.on('POST', '/wallet/payment-methods', () => elo);
  app.api.on('GET', '/wallet/banks', () => [{ code: '341', name: 'Itaú' }]);
  await openPath(app, 'wallet/methods');
  return app;
}

async function submitCard(overrides = {}) {
  const fields = {
    'Card number': '4011-7800-0000-0006',
    'Name on card': ' Ana Souza ',
    Expiry: '3/2099',
    CVV: '123',
    ...overrides,
  };
  await pressButton('Add card');
  for (const [label, text] of Object.entries(fields)) {
    await fillField(label, text);
  }
  await pressButton('Save card');
}

function getSavedMethod(app) {
  return app.api.getRequests('POST', '/wallet/payment-methods')[0].body;
}

it('saves a card as people type it', async () => {
  const app = await renderMethods();

  await submitCard();

  await screen.findByText('Card added');
  expect(getSavedMethod(app)).toEqual({
    type: 'card',
    number: '4011780000000006',
    holderName: 'Ana Souza',
    expiryMonth: 3,
    expiryYear: 2099,
    securityCode: '123',
  });
});

it.each([
  [{ 'Card number': '4242424242424241' }, /card number isn't right/],
  [{ Expiry: '01/20' }, 'This card has expired.'],
  [{ 'Card number': '378282246310005' }, 'Enter the 4 digits.'],
])('names the cause for %j', async (overrides, expectedMessage) => {
  await renderMethods();

  await submitCard(overrides);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('keeps the form when the bank declines the card', async () => {
  const app = await renderMethods();
  app.api.on('POST', '/wallet/payment-methods', () =>
    errorResponse(422, 'payment_method_declined'),
  );

  await submitCard();

  expect(await screen.findByText(/The bank declined/)).toBeVisible();
  expect(screen.getByDisplayValue('4011 7800 0000 0006')).toBeVisible();
});

it('keeps the leading zeros and the X of a bank account', async () => {
  const app = await renderMethods();
  await pressButton('Add bank account');
  await pressButton('Bank, Choose a bank');
  await pressButton(/Itaú/);
  await fillField('Branch', '0042');
  await fillField('Account with check digit', '00.123-x');
  await fillField('Account holder', 'Ana Souza');

  await pressButton('Save account');

  await screen.findByText('Bank account added');
  expect(getSavedMethod(app)).toMatchObject({
    bankCode: '341',
    branch: '0042',
    accountNumber: '00123',
    accountCheckDigit: 'X',
  });
});

it('accepts the code of a bank that is not listed', async () => {
  await renderMethods();
  await pressButton('Add bank account');
  await pressButton('Bank, Choose a bank');
  await fillField('Search', '999');

  await pressButton(/Bank 999/);

  expect(screen.getByLabelText('Bank, Bank 999')).toBeVisible();
});

it('changes the default method', async () => {
  const app = await renderMethods();
  app.api.on('PUT', '/wallet/payment-methods/{paymentMethodId}/default', () => [
    { ...elo, isDefault: true },
    { ...visa, isDefault: false },
  ]);
  await pressButton(/Elo ending/);

  await pressButton('Make default');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Elo/ })).toHaveTextContent(
      /Default/,
    ),
  );
});

it('removes a method after a confirmation', async () => {
  const app = await renderMethods();
  app.api.on('DELETE', '/wallet/payment-methods/{paymentMethodId}', () => []);
  await pressButton(/Visa ending/);
  await pressButton('Remove');
  await screen.findByText('Remove Visa ending 4242?');

  await pressButton('Remove');

  expect(await screen.findByText('No cards or accounts yet')).toBeVisible();
});
