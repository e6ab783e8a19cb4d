import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '@test/builders/friends';
import { buildProduct, buildStore } from '@test/builders/stores';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createStoresApp } from '@test/stores-app';
import { openPath } from '@test/wallet-app';

describe('directory', () => {
  it('sends the search text and the category', async () => {
    const app = createStoresApp();
    await openPath(app, 'stores');

    await fillField('Search stores', ' cafe ');
    await act(async () =>
      fireEvent.press(screen.getByRole('radio', { name: 'Food' })),
    );

    await waitFor(() =>
      expect(app.api.getRequests('GET', '/stores').at(-1).query).toEqual({
        query: 'cafe',
        category: 'food',
      }),
    );
  });

  it('clears the filters from the empty state', async () => {
    const app = createStoresApp();
    app.api.on('GET', '/stores', ({ query }) =>
      buildPage(query.query ? [] : [buildStore()]),
    );
    await openPath(app, 'stores');
    await fillField('Search stores', 'bicycle');

    await pressButton('Show all stores');

    expect(await screen.findByText('Café da Serra')).toBeVisible();
  });

  it('opens a store with its tax ID', async () => {
    await openPath(createStoresApp(), 'stores');

    await pressButton(/Café da Serra/);

    expect(await screen.findByText('CNPJ 11.222.333/0001-81')).toBeVisible();
  });
});

describe('product', () => {
  async function openProduct(getResponse) {
    const app = createStoresApp();
    app.api.on('GET', '/products/{productId}', () => getResponse(app));
    await openPath(app, 'products/product-1');
  }

  function openWithStock(stock) {
    return openProduct(() => ({
      product: buildProduct({ stock }),
      store: buildStore(),
    }));
  }

  it('adds the chosen quantity to the cart', async () => {
    await openWithStock(3);
    await pressButton('One more Coffee beans');

    await pressButton('Add to cart');

    expect(
      await screen.findByRole('button', { name: 'View cart (2)' }),
    ).toBeVisible();
  });

  it('limits the quantity to the stock', async () => {
    await openWithStock(1);

    expect(
      await screen.findByRole('button', { name: 'One more Coffee beans' }),
    ).toBeDisabled();
  });

  it('cannot be added without stock', async () => {
    await openWithStock(0);

    expect(
      await screen.findByRole('button', { name: 'Out of stock' }),
    ).toBeDisabled();
  });

  it('offers its owner the editor', async () => {
    await openProduct(({ user }) => ({
      product: buildProduct(),
      store: buildStore({ owner: user }),
    }));

    expect(
      await screen.findByRole('button', { name: 'Edit product' }),
    ).toBeVisible();
  });

  it('says when it is no longer sold', async () => {
    await openProduct(() => errorResponse(404, 'not_found'));

    expect(
      await screen.findByText("This product isn't available"),
    ).toBeVisible();
  });
});
