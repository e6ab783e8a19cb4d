import { screen } from '@testing-library/react-native';

import { buildProduct, buildQuote } from '@test/builders/stores';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createStoresApp, openWithCart } from '@test/stores-app';

async function openCart(getQuote) {
  const app = createStoresApp();
  app.api.on('POST', '/checkout/quote', getQuote);
  await openWithCart(app, 'carts/store-1', { quantity: 3 });
}

it('points out a changed price', async () => {
  await openCart(() => buildQuote({}, buildProduct({ priceCents: 5000 })));

  expect(await screen.findByText('Price changed from R$45.55')).toBeVisible();
});

it('blocks checkout while a quantity exceeds the stock', async () => {
  await openCart(() => buildQuote({}, buildProduct({ stock: 2 })));

  await screen.findByText('Only 2 available');

  expect(screen.getByRole('button', { name: 'Go to checkout' })).toBeDisabled();
});

it('lowers the quantity to the stock on request', async () => {
  await openCart(() => buildQuote({}, buildProduct({ stock: 2 })));

  await pressButton('Update cart');

  expect(await screen.findByLabelText('Quantity: 2')).toBeVisible();
});

it('drops a product that is no longer sold on request', async () => {
  await openCart(() =>
    buildQuote({ lines: [], missingProductIds: ['product-1'] }),
  );

  await pressButton('Update cart');

  expect(await screen.findByText('Your cart is empty')).toBeVisible();
});

it('says when the store takes no orders', async () => {
  await openCart(() => errorResponse(404, 'not_found'));

  expect(
    await screen.findByText("This store isn't taking orders."),
  ).toBeVisible();
});
