import { buildPage } from '@test/builders/friends';
import { buildOrder, buildProduct, buildStore } from '@test/builders/stores';
import { errorResponse } from '@test/fake-api';
import { createTestServices } from '@test/test-services';

import { placeOrder } from './place-order';

const detail = { product: buildProduct(), store: buildStore() };

async function startAccount(options) {
  const app = createTestServices(options);
  app.api.on('POST', '/orders', () => buildOrder());

  return { ...app, account: await app.signIn() };
}

async function restartAccount({ services, platform }) {
  await services.session.stop();

  return startAccount({ platform });
}

function getCarts({ account }) {
  return account.stores.shoppingStore.getState().carts;
}

function orderFirstCart(app) {
  return placeOrder(app.account, {
    cart: getCarts(app)[0],
    expectedTotalCents: 4100,
  });
}

describe('carts', () => {
  it('keeps one cart per store, the newest first', async () => {
    const app = await startAccount();

    app.account.stores.carts.addProduct(detail, 1);
    app.account.stores.carts.addProduct(
      {
        product: buildProduct({ id: 'cactus' }),
        store: buildStore({ id: 'store-2' }),
      },
      1,
    );

    expect(getCarts(app).map((cart) => cart.store.id)).toEqual([
      'store-2',
      'store-1',
    ]);
  });

  it('removes a cart with its last item', async () => {
    const app = await startAccount();
    app.account.stores.carts.addProduct(detail, 2);

    app.account.stores.carts.setQuantity('store-1', 'product-1', 0);

    expect(getCarts(app)).toEqual([]);
  });

  it('refuses a 51st product', async () => {
    const { account } = await startAccount();

    const results = Array.from({ length: 51 }, (_, index) =>
      account.stores.carts.addProduct(
        { ...detail, product: buildProduct({ id: `product-${index}` }) },
        1,
      ),
    );

    expect(results.slice(49)).toEqual([true, false]);
  });

  it('survives a restart', async () => {
    const app = await startAccount();
    app.account.stores.carts.addProduct(detail, 2);

    const restartedApp = await restartAccount(app);

    expect(getCarts(restartedApp)).toMatchObject([
      { items: [{ productId: 'product-1', quantity: 2 }] },
    ]);
  });
});

describe('placeOrder', () => {
  async function startWithCart() {
    const app = await startAccount();
    app.account.stores.carts.addProduct(detail, 1);

    return app;
  }

  it('empties the cart', async () => {
    const app = await startWithCart();

    await orderFirstCart(app);

    expect(getCarts(app)).toEqual([]);
  });

  it('reuses the idempotency key after a lost response and a restart', async () => {
    const app = await startWithCart();
    app.api.on('POST', '/orders', () => errorResponse(500, 'internal_error'));
    await expect(orderFirstCart(app)).rejects.toThrow();
    const restartedApp = await restartAccount(app);

    await orderFirstCart(restartedApp);

    const [firstRequest] = app.api.getRequests('POST', '/orders');
    const [secondRequest] = restartedApp.api.getRequests('POST', '/orders');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('reuses the idempotency key when the quantity changes after a lost response', async () => {
    const app = await startWithCart();
    app.api.on('POST', '/orders', () => errorResponse(500, 'internal_error'));
    await expect(orderFirstCart(app)).rejects.toThrow();
    app.account.stores.carts.setQuantity('store-1', 'product-1', 2);

    await expect(orderFirstCart(app)).rejects.toThrow();

    const [first, second] = app.api.getRequests('POST', '/orders');
    expect(second.body.idempotencyKey).toBe(first.body.idempotencyKey);
  });

  it('returns the earlier order when a retry differs from it', async () => {
    const app = await startWithCart();
    app.api.on('POST', '/orders', () =>
      errorResponse(409, 'idempotency_conflict'),
    );
    app.api.on('GET', '/orders', () =>
      buildPage([buildOrder({ id: 'earlier-order' })]),
    );

    const { result: order } = await orderFirstCart(app);

    expect(order.id).toBe('earlier-order');
  });

  it('keeps the cart when the card is declined', async () => {
    const app = await startWithCart();
    app.api.on('POST', '/orders', () =>
      buildOrder({
        status: 'cancelled',
        cancellationReason: 'payment_declined',
      }),
    );

    await expect(orderFirstCart(app)).rejects.toMatchObject({
      code: 'payment_declined',
    });

    expect(getCarts(app)).toHaveLength(1);
  });
});
