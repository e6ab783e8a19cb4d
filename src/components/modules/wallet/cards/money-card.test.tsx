import { act, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildSplitBill, buildTransaction } from '@test/builders/wallet';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createChatScenario } from '@test/messaging/chat-screens';

async function receiveCard(type: 'payment' | 'split') {
  const scenario = await createChatScenario();
  const { app, chats, bruno, chatId } = scenario;
  const id = type === 'payment' ? 'transaction-1' : 'split-1';
  app.api.on('GET', '/wallet/transactions/{transactionId}', () =>
    buildTransaction({ direction: 'incoming', note: 'Tickets' }),
  );
  app.api.on('GET', '/split-bills/{splitBillId}', () => buildSplitBill());
  chats.backend.appendEntry(chats.backend.conversations.get(chatId), {
    kind: type,
    senderId: bruno.user.id,
    reference: { type, id },
  });
  return scenario;
}

it.each([
  ['payment', 'Sent you R$40.00'],
  ['split', 'Split · Lunch · R$100.00'],
] as const)('previews a %s card in the Chats list', async (type, text) => {
  const { app } = await receiveCard(type);

  await app.render('chats');

  expect(await screen.findByText(text)).toBeVisible();
});

it('opens the receipt from a payment card', async () => {
  const { renderChat } = await receiveCard('payment');
  await renderChat();

  await pressButton('Tickets · Completed');

  expect(await screen.findByText('Transfer received')).toBeVisible();
});

it('ends on the receipt when the split event precedes the response', async () => {
  const { app, renderChat } = await receiveCard('split');
  let sendResponse;
  app.api.on(
    'POST',
    '/split-bills/{splitBillId}/pay',
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  await renderChat();
  await pressButton('Pay');
  await pressButton('Pay R$50.00');
  app.api.on('GET', '/split-bills/{splitBillId}', () =>
    buildSplitBill({}, 'paid'),
  );
  act(() => app.socket.receive('split:changed', { splitBillId: 'split-1' }));
  await screen.findByText(/Settled/, { includeHiddenElements: true });

  sendResponse(buildTransaction({ type: 'split_payment' }));

  expect(await screen.findByText('Receipt')).toBeVisible();
});

it('offers to add money when the balance does not cover the share', async () => {
  const { app, renderChat } = await receiveCard('split');
  app.api.on('POST', '/split-bills/{splitBillId}/pay', () =>
    errorResponse(409, 'insufficient_funds', { availableCents: 2000 }),
  );
  await renderChat();
  await pressButton('Pay');
  await pressButton('Pay R$50.00');

  await pressButton('Add money');

  expect(await screen.findByDisplayValue('30.00')).toBeVisible();
});

it('declines a share after a confirmation', async () => {
  const { app, renderChat } = await receiveCard('split');
  await renderChat();
  await pressButton('Decline');
  const declinedBill = buildSplitBill({}, 'declined');
  app.api.on('POST', '/split-bills/{splitBillId}/decline', () => declinedBill);
  app.api.on('GET', '/split-bills/{splitBillId}', () => declinedBill);

  await pressButton('Decline');

  expect(await screen.findByText(/You declined R\$50.00/)).toBeVisible();
});

it('offers no payment on a cancelled split', async () => {
  const { app, renderChat } = await receiveCard('split');
  app.api.on('GET', '/split-bills/{splitBillId}', () =>
    buildSplitBill({ state: 'cancelled' }),
  );

  await renderChat();

  await screen.findByText(/Cancelled/);
  expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
});

it("opens a transfer to the chat's peer from the composer", async () => {
  const { app, renderChat } = await createChatScenario();
  app.api.on('GET', '/wallet/recipients/{username}', ({ params }) =>
    buildUserSummary({ username: params.username }),
  );
  await renderChat();

  await pressButton('Send money');

  expect(await screen.findByText('@bruno')).toBeVisible();
});
