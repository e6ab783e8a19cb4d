import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { buildSplitBill } from '@test/builders/wallet';
import { pressButton } from '@test/interactions';
import { createWalletApp, openPath } from '@test/wallet-app';

async function renderAsCreator(splitBill) {
  const app = createWalletApp({ user: buildCurrentUser({ id: 'user-bruno' }) });
  app.api.on('GET', '/split-bills/{splitBillId}', () => splitBill);
  await openPath(app, 'split-bills/split-1');
  await screen.findByText('Lunch');
  return app;
}

it('lets the creator request a declined share again', async () => {
  const app = await renderAsCreator(buildSplitBill({}, 'declined'));
  const path = '/split-bills/{splitBillId}/shares/{userId}/request';
  app.api.on('POST', path, () => buildSplitBill());
  app.api.on('GET', '/split-bills/{splitBillId}', () => buildSplitBill());

  await pressButton('Request again');

  await screen.findByText('Waiting');
  expect(app.api.getRequests('POST', path)).toMatchObject([
    { params: { splitBillId: 'split-1', userId: 'user-ana' } },
  ]);
});

it('lets the creator cancel after a confirmation', async () => {
  const app = await renderAsCreator(buildSplitBill());
  const cancelledBill = buildSplitBill({ state: 'cancelled' });
  app.api.on('POST', '/split-bills/{splitBillId}/cancel', () => cancelledBill);
  app.api.on('GET', '/split-bills/{splitBillId}', () => cancelledBill);
  await pressButton('Cancel split');

  await pressButton('Cancel split');

  expect(
    await screen.findByText('R$50.00 is no longer requested.'),
  ).toBeVisible();
});

it('offers no cancellation of a settled split', async () => {
  await renderAsCreator(buildSplitBill({}, 'paid'));

  expect(screen.queryByText('Cancel split')).toBeNull();
});

it('marks a split with a due share in the list', async () => {
  const app = createWalletApp();
  app.api.on('GET', '/split-bills', () => buildPage([buildSplitBill()]));

  await openPath(app, 'split-bills');

  expect(await screen.findByText('To pay')).toBeVisible();
});
