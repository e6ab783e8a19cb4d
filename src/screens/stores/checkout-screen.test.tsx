import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  ADDRESS,
  buildOrder,
  buildProduct,
  buildQuote,
} from '@test/builders/stores';
import { buildPaymentMethod, buildWallet } from '@test/builders/wallet';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createStoresApp, openWithCart } from '@test/stores-app';

const PATH = 'checkout/store-1';

let app;

beforeEach(() => {
  app = createStoresApp();
  app.api.on('GET', '/wallet/payment-methods', () => [buildPaymentMethod()]);
});

async function payOrder() {
  await pressButton('Pay R$41.00');
  await pressButton('Pay R$41.00');
}

function getOrderBodies() {
  return app.api.getRequests('POST', '/orders').map(({ body }) => body);
}

it('shows the discount and the total of the quote', async () => {
  await openWithCart(app, PATH);

  expect(
    await screen.findByLabelText('App discount (10%): −R$4.55'),
  ).toBeVisible();
  expect(screen.getByLabelText('Total: R$41.00')).toBeVisible();
});

it('pays with the wallet balance and opens the order', async () => {
  await openWithCart(app, PATH);

  await payOrder();

  await screen.findByText('Order 1042');
  expect(getOrderBodies()).toEqual([
    {
      idempotencyKey: expect.any(String),
      storeId: 'store-1',
      items: [{ productId: 'product-1', quantity: 1 }],
      expectedTotalCents: 4100,
      deliveryAddress: ADDRESS,
    },
  ]);
});

it('pays with a card when the balance is too low', async () => {
  app.api.on('GET', '/wallet', () => buildWallet({ balanceCents: 100 }));
  await openWithCart(app, PATH);
  await screen.findByRole('button', { name: 'Add money' });
  fireEvent.press(await screen.findByRole('radio', { name: /Visa/ }));

  await payOrder();

  await screen.findByText('Order 1042');
  expect(getOrderBodies()).toMatchObject([{ paymentMethodId: 'method-visa' }]);
});

it('sends no address for a service', async () => {
  app.api.on('POST', '/checkout/quote', () =>
    buildQuote({ requiresAddress: false }),
  );
  await openWithCart(app, PATH);

  await payOrder();

  await screen.findByText('Order 1042');
  expect(getOrderBodies()[0]).not.toHaveProperty('deliveryAddress');
});

it('asks for an address and normalizes it', async () => {
  await openWithCart(app, PATH, { hasAddress: false });
  await pressButton('Add delivery address');
  await fillField('CEP', '01.310-100');
  await fillField('Street', 'Rua das Flores ');
  await fillField('Number', '120');
  await fillField('Neighborhood', 'Bela Vista');
  await fillField('City', 'São Paulo');
  await fillField('State', 'sp');
  await pressButton('Use this address');

  await payOrder();

  await screen.findByText('Order 1042');
  expect(getOrderBodies()[0].deliveryAddress).toEqual(ADDRESS);
});

it('sends a changed total only after the buyer confirms it', async () => {
  app.api.on('POST', '/orders', () =>
    errorResponse(409, 'total_changed', { totalCents: 4500 }),
  );
  await openWithCart(app, PATH);
  await payOrder();
  await screen.findByText(/The total changed/);
  app.api.on('POST', '/orders', () => buildOrder());

  await pressButton('Pay R$45.00');

  await screen.findByText('Order 1042');
  expect(getOrderBodies()).toMatchObject([
    { expectedTotalCents: 4100 },
    { expectedTotalCents: 4500 },
  ]);
});

it('keeps the confirmed total when the quote is refreshed under the sheet', async () => {
  await openWithCart(app, PATH);
  await pressButton('Pay R$41.00');
  app.api.on('POST', '/checkout/quote', () => buildQuote({ totalCents: 4500 }));
  await act(async () => app.socket.receive('store:changed', {}));
  await screen.findByLabelText('Total: R$45.00', {
    includeHiddenElements: true,
  });

  await pressButton('Pay R$41.00');

  await screen.findByText('Order 1042');
  expect(getOrderBodies()).toMatchObject([{ expectedTotalCents: 4100 }]);
});

it('shows "Out of stock" when another buyer was first', async () => {
  await openWithCart(app, PATH);
  await pressButton('Pay R$41.00');
  app.api.on('POST', '/orders', () => errorResponse(409, 'out_of_stock'));
  app.api.on('POST', '/checkout/quote', () =>
    buildQuote({}, buildProduct({ stock: 0 })),
  );

  await pressButton('Pay R$41.00');

  expect(await screen.findByText('Out of stock')).toBeVisible();
});

it('explains a declined card', async () => {
  app.api.on('POST', '/orders', () =>
    buildOrder({ status: 'cancelled', cancellationReason: 'payment_declined' }),
  );
  await openWithCart(app, PATH);

  await payOrder();

  expect(await screen.findByText(/The card was declined/)).toBeVisible();
});

it('is disabled offline, with a banner', async () => {
  await openWithCart(app, PATH);
  await screen.findByLabelText('Total: R$41.00');

  await act(async () => app.platform.network.setOnline(false));

  expect(screen.getByText(/Checkout is paused/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay R$41.00' })).toBeDisabled();
});
