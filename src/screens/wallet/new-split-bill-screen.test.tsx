import { fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { buildSplitBill } from '@test/builders/wallet';
import { fillField, pressButton } from '@test/interactions';
import { selectOption } from '@test/messaging/chat-screens';
import { createWalletApp, openPath } from '@test/wallet-app';

const carla = buildUserSummary({ id: 'user-carla', displayName: 'Carla Dias' });

async function renderSplit(total = '100') {
  const app = createWalletApp();
  app.api.on('GET', '/friends', () =>
    buildPage(
      [buildUserSummary(), carla].map((user) => ({ user, isClose: false })),
    ),
  );
  app.api.on('POST', '/split-bills', () => buildSplitBill());
  app.api.on('GET', '/split-bills/{splitBillId}', () => buildSplitBill());
  await openPath(app, 'wallet/split');
  await fillField('Total', total);
  await pressButton('Add people');
  await selectOption('checkbox', /Bruno Lima/);
  await selectOption('checkbox', /Carla Dias/);
  await pressButton('Done');
  return app;
}

async function changeShare(name: string, amount: string) {
  fireEvent.press(screen.getByRole('tab', { name: 'Custom' }));
  await fillField(`Share of ${name}`, amount);
}

it('shows the remainder in the share of the creator', async () => {
  await renderSplit();

  expect(screen.getByText('R$33.34')).toBeVisible();
  expect(screen.getAllByText('R$33.33')).toHaveLength(2);
});

it.each([
  ['30', 'R$3.33 left to assign'],
  ['40', 'R$6.67 over the total'],
])('shows the difference for a custom share of %s', async (amount, text) => {
  await renderSplit();

  await changeShare('Bruno Lima', amount);

  expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Request/ })).toBeDisabled();
});

it('names the cause for a custom share with three decimals', async () => {
  await renderSplit();

  await changeShare('Bruno Lima', '33.333');

  expect(screen.getByText(/at most two decimal places/)).toBeVisible();
});

it('sends custom shares in which the creator pays nothing', async () => {
  const app = await renderSplit();
  await changeShare('Ana Souza', '');
  await changeShare('Bruno Lima', '66,67');
  await pressButton('Request R$100.00');

  await pressButton('Send request');

  await screen.findByText('1 of 2 paid');
  expect(
    app.api.getRequests('POST', '/split-bills')[0].body.customShares,
  ).toEqual([
    { userId: 'user-ana', amountCents: 0 },
    { userId: 'user-bruno', amountCents: 6667 },
    { userId: 'user-carla', amountCents: 3333 },
  ]);
});

it('refuses a total that leaves a participant with no share', async () => {
  await renderSplit('0.02');

  await pressButton(/^Request/);

  expect(await screen.findAllByText('Enter at least R$0.01.')).toHaveLength(2);
});
