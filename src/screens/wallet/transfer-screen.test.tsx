import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { buildTransaction, buildWallet } from '@test/builders/wallet';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createWalletApp, openPath } from '@test/wallet-app';

async function renderTransfer(app = createWalletApp()) {
  await openPath(app, 'pay/bruno');
  await screen.findByText(/available$/);
  return app;
}

async function reviewAmount(amount: string) {
  await fillField('Amount', amount);
  await pressButton('Continue');
}

async function sendForty() {
  await reviewAmount('40');
  await pressButton('Send R$40.00');
}

function listTransfers(app) {
  return app.api
    .getRequests('POST', '/wallet/transfers')
    .map(({ body }) => body);
}

it('sends a pasted amount with its note, and ends on the receipt', async () => {
  const app = await renderTransfer();
  await fillField('Add a note', ' Tickets ');
  await reviewAmount('R$ 19,99');

  await pressButton('Send R$19.99');

  expect(await screen.findByText('Transfer sent')).toBeVisible();
  expect(listTransfers(app)).toMatchObject([
    { recipientId: 'user-bruno', amountCents: 1999, note: 'Tickets' },
  ]);
});

it("confirms with the recipient's name and badge", async () => {
  await renderTransfer();

  await reviewAmount('40');

  const sheet = within(await screen.findByLabelText('Send this transfer?'));
  expect(sheet.getByText('Bruno Lima')).toBeVisible();
  expect(sheet.getByLabelText('Verified')).toBeVisible();
});

it.each([
  ['', 'Enter an amount.'],
  ['0', 'Enter at least R$0.01.'],
  ['1.234', 'Use at most two decimal places, like 25.50.'],
  ['ten', 'Enter the amount in numbers, like 25.50.'],
])('names the cause for the amount "%s"', async (amount, expectedMessage) => {
  await renderTransfer();

  await reviewAmount(amount);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('offers to add the missing amount when the balance is too low', async () => {
  await renderTransfer();
  await fillField('Amount', '60');

  await pressButton('Add money');

  expect(await screen.findByDisplayValue('10.00')).toBeVisible();
});

it('offers a higher limit when the amount is over the daily limit', async () => {
  const app = createWalletApp();
  app.api.on('GET', '/wallet', () =>
    buildWallet({ dailyRemainingCents: 1000 }),
  );
  await renderTransfer(app);

  await fillField('Amount', '20');

  expect(screen.getByText(/You can send R\$10.00 more today/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Raise limit' })).toBeVisible();
});

it.each([
  ['insufficient_funds', /Insufficient funds. Your balance is R\$5.00/],
  ['daily_limit_exceeded', /You can send R\$5.00 more today/],
  ['recipient_limit_exceeded', /can't receive that amount right now/],
  ['user_blocked', /You blocked this person/],
  ['user_unavailable', /This person isn't available/],
  ['idempotency_conflict', /already received your earlier attempt/],
] as const)("explains the server's %s", async (code, expectedMessage) => {
  const app = await renderTransfer();
  app.api.on('POST', '/wallet/transfers', () =>
    errorResponse(409, code, { availableCents: 500 }),
  );

  await sendForty();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it.each([
  ['not_found', 'No one has that username'],
  ['self_transfer', "That's you"],
  ['user_blocked', 'You blocked this person'],
  ['user_unavailable', "This person isn't available"],
] as const)('explains a recipient with %s', async (code, expectedTitle) => {
  const app = createWalletApp();
  app.api.on('GET', '/wallet/recipients/{username}', () =>
    errorResponse(409, code),
  );

  await openPath(app, 'pay/bruno');

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it('repeats an unconfirmed transfer with the same key', async () => {
  const app = await renderTransfer();
  app.api.on('POST', '/wallet/transfers', () =>
    errorResponse(500, 'internal_error'),
  );
  await sendForty();
  await screen.findByText(/We couldn't confirm this/);
  app.api.on('POST', '/wallet/transfers', () =>
    buildTransaction({ createdAt: new Date().toISOString() }),
  );

  await pressButton('Try again');

  expect(await screen.findByText(/The money moved only once/)).toBeVisible();
  const [first, second] = listTransfers(app);
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

it('warns that a retry of an earlier day moved no money now', async () => {
  const app = await renderTransfer();
  app.api.on('POST', '/wallet/transfers', () =>
    errorResponse(500, 'internal_error'),
  );
  await sendForty();
  await screen.findByText(/We couldn't confirm this/);
  app.api.on('POST', '/wallet/transfers', () =>
    buildTransaction({ createdAt: '2020-03-03T12:00:00Z' }),
  );

  await pressButton('Try again');

  expect(
    await screen.findByText(/Nothing was paid just now.*Mar 3, 2020/),
  ).toBeVisible();
});

it('offers no second confirmation after an idempotency conflict', async () => {
  const app = await renderTransfer();
  app.api.on('POST', '/wallet/transfers', () =>
    errorResponse(409, 'idempotency_conflict'),
  );

  await sendForty();

  await screen.findByText('View activity');
  expect(screen.queryByText('Send R$40.00')).toBeNull();
});

it('keeps the sheet open while the transfer is pending', async () => {
  const app = await renderTransfer();
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  app.api.on('POST', '/wallet/transfers', () => response);
  await sendForty();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled(),
  );

  fireEvent(
    screen.getByLabelText('Send this transfer?'),
    'accessibilityEscape',
  );

  expect(screen.getByText('Send this transfer?')).toBeVisible();
  resolveResponse(buildTransaction());
  await screen.findByText('Transfer sent');
});

it('does not send a transfer later that was confirmed offline', async () => {
  const app = await renderTransfer();
  await reviewAmount('40');
  await screen.findByText('Send this transfer?');
  await act(async () => app.platform.network.setOnline(false));

  await pressButton('Send R$40.00');
  await act(async () => app.platform.network.setOnline(true));

  expect(listTransfers(app)).toEqual([]);
});

describe('scanning', () => {
  async function scanCode(text: string) {
    const app = createWalletApp();
    app.platform.permissions.setStatus('camera', 'granted');
    await openPath(app, 'wallet/transfer');
    await pressButton('Scan a QR code');
    await screen.findByText('Point at the code on their Receive screen');
    await act(async () => app.platform.qrCamera.scan(text));
  }

  it('opens the transfer for a payment code', async () => {
    await scanCode('ciranda://pay/bruno');

    expect(await screen.findByText('@bruno')).toBeVisible();
  });

  it.each([
    'https://example.com/pay/bruno',
    'ciranda://pay/',
    'ciranda://pay/a/b',
  ])('refuses the code %s', async (text) => {
    await scanCode(text);

    expect(
      await screen.findByText("That isn't a Ciranda payment code"),
    ).toBeVisible();
  });
});
