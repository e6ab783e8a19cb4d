import { sendOrderAction } from '@/services/stores/order-actions';

import { buyProduct } from '../../dev/stores/store-client';
import { addCard, fundWallet } from '../../dev/wallet/wallet-client';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import { openSection, test } from '../support/console';
import { expect } from '../support/fixtures';
import { openCafe, pressMatchingButton } from '../support/stores';
import { countTransactions, expectText } from '../support/wallet';

test('an order reaches the owner live, and the buyer follows it to delivery', async ({
  createUser,
  openPhone,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  const product = await openCafe(bruno);
  await fundWallet(ana.account, 10_000);
  const { page: ownerPage } = await openPhone(bruno, { path: 'my-store' });
  await expectText(ownerPage, 'No orders yet');

  const order = await buyProduct(ana.account, product);
  const { page: buyerPage } = await openPhone(ana, {
    path: `orders/${order.id}`,
  });
  await pressMatchingButton(ownerPage, /Ana Souza/);
  await pressButton(ownerPage, 'Mark as shipped');
  await pressSheetButton(ownerPage, 'Mark as shipped');
  await expectText(buyerPage, 'On its way');
  await pressButton(buyerPage, 'I received it');
  await pressSheetButton(buyerPage, 'I received it');

  await expectText(ownerPage, 'To your wallet on');
});

test('buyer and owner cancel at once after the card was removed: one refund to that card', async ({
  createUser,
  openPhone,
  server,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  const paymentMethodId = await addCard(ana.account);
  const order = await buyProduct(ana.account, await openCafe(bruno), {
    paymentMethodId,
  });
  await ana.account.api.DELETE('/wallet/payment-methods/{paymentMethodId}', {
    params: { path: { paymentMethodId } },
  });
  await bruno.account.api.PATCH('/me/store', { body: { discountPercent: 50 } });
  const { page } = await openPhone(ana, { path: `orders/${order.id}` });
  await pressButton(page, 'Cancel order');

  await Promise.allSettled([
    pressSheetButton(page, 'Cancel order'),
    sendOrderAction(bruno.account.api, order.id, 'cancel'),
  ]);

  await expectText(page, 'R$41.00 went back to Visa ending 4242');
  expect(await countTransactions(server, 'refund')).toBe(1);
  expect(await server.queryDatabase('SELECT stock FROM products')).toEqual([
    { stock: 9 },
  ]);
});

test('a reviewer decides a disputed refund request', async ({
  createUser,
  openConsole,
  openPhone,
}) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  await fundWallet(ana.account, 10_000);
  const order = await buyProduct(ana.account, await openCafe(bruno));
  await sendOrderAction(bruno.account.api, order.id, 'ship');
  const { page } = await openPhone(ana, { path: `orders/${order.id}` });
  await pressButton(page, 'Request a refund');
  await fillField(page, 'What went wrong?', 'The bag was torn.');
  await pressSheetButton(page, 'Request a refund');
  await expectText(page, 'The store has 3 days to answer');
  await sendOrderAction(
    bruno.account.api,
    order.id,
    'reject_refund',
    'It left intact.',
  );

  const consolePage = await openConsole();
  await openSection(consolePage, 'Refunds');
  await expectText(consolePage, 'The bag was torn.');
  await pressButton(consolePage, 'Refund…');
  await consolePage
    .getByRole('dialog')
    .getByRole('textbox')
    .fill('Damaged in transit.');
  await pressSheetButton(consolePage, 'Refund R$41.00');

  await expectText(page, 'R$41.00 went back to Wallet balance');
});
