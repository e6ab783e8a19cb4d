import { buildPage } from './builders/friends';
import {
  ADDRESS,
  buildOrder,
  buildProduct,
  buildQuote,
  buildStore,
} from './builders/stores';
import { createTestApp, type TestApp } from './test-app';
import type { TestOptions } from './test-services';

/** Ana has R$50.00. One store sells one product for R$45.55 less 10%, and an order succeeds. */
export function createStoresApp(options?: TestOptions): TestApp {
  const app = createTestApp(options);
  const { api } = app;

  api.on('GET', '/stores', () => buildPage([buildStore()]));
  api.on('GET', '/stores/{storeId}', () => buildStore());
  api.on('GET', '/stores/{storeId}/products', () =>
    buildPage([buildProduct()]),
  );
  api.on('GET', '/products/{productId}', () => ({
    product: buildProduct(),
    store: buildStore(),
  }));
  api.on('POST', '/checkout/quote', () => buildQuote());
  api.on('POST', '/orders', () => buildOrder());
  api.on('GET', '/orders', () => buildPage([buildOrder()]));
  api.on('GET', '/orders/{orderId}', () => buildOrder());

  return app;
}

/** Opens `path` with the product in the cart. */
export async function openWithCart(
  app: TestApp,
  path: string,
  { quantity = 1, hasAddress = true } = {},
): Promise<void> {
  const { stores } = await app.signIn();

  stores.carts.addProduct(
    { product: buildProduct(), store: buildStore() },
    quantity,
  );
  stores.shoppingStore.setState({
    deliveryAddress: hasAddress ? ADDRESS : null,
  });
  await app.render(path);
}
