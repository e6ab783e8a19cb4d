import type { Page } from '@playwright/test';

import { signInTestReviewer } from '../../dev/seed/reviewer';
import { SAMPLE_PRODUCTS, SAMPLE_STORES } from '../../dev/stores/sample-stores';
import {
  decideStore,
  registerStore,
  updateProduct,
} from '../../dev/stores/store-client';
import { fundWallet } from '../../dev/wallet/wallet-client';
import { pressButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { openSection, test } from '../support/console';
import {
  checkOutProduct,
  fillAddress,
  openCafe,
  pressMatchingButton,
  pressPay,
} from '../support/stores';
import { confirmPayment, expectText } from '../support/wallet';

async function capture(page: Page, name: string, text: string): Promise<void> {
  await expectText(page, text);
  await captureScreen(page, `stores/${name}`);
}

test('buying', async ({ seededUsers, openPhone, t }) => {
  const { page, goOffline, goOnline } = await openPhone(seededUsers.ana, {
    path: 'stores',
  });
  await capture(page, 'directory', 'Verde Vivo');
  await pressMatchingButton(page, /Café da Serra/);
  await capture(page, 'store', SAMPLE_PRODUCTS.mokaPot.title);
  await pressMatchingButton(page, SAMPLE_PRODUCTS.coffee.title);
  await capture(page, 'product', t('stores.product.addToCart'));
  await pressButton(page, t('stores.product.addToCart'));
  await pressButton(page, t('checkout.cart.view', { unitCount: 1 }));
  await capture(page, 'cart', t('checkout.subtotal'));
  await pressButton(page, t('checkout.cart.checkOut'));
  await pressButton(page, t('checkout.address.add'));
  await fillAddress(page, t);
  await capture(page, 'address', t('checkout.address.title'));
  await pressButton(page, t('checkout.address.save'));
  await capture(page, 'checkout', t('checkout.payWith'));
  await goOffline();
  await capture(page, 'checkout-offline', t('checkout.payWith'));
  await goOnline();
  await pressPay(page);
  await capture(page, 'checkout-confirm', t('checkout.confirmDescription'));
  await confirmPayment(page);
  await capture(page, 'order-paid', t('orders.headline.buyer.paid'));
});

test('orders', async ({ seededUsers, openPhone, t }) => {
  const { page, openPath } = await openPhone(seededUsers.ana, {
    path: 'orders',
  });
  await capture(page, 'orders', 'Verde Vivo');
  await pressMatchingButton(page, /Café da Serra/);
  await capture(page, 'order-shipped', t('orders.headline.buyer.shipped'));
  await pressButton(page, t('orders.actions.request_refund.label'));
  await capture(
    page,
    'refund-request',
    t('orders.actions.request_refund.reason'),
  );
  await openPath('orders');
  await pressMatchingButton(page, /Ateliê Maré/);
  await capture(page, 'order-cancelled', t('orders.cancellation.self'));
});

test('selling', async ({ seededUsers, openPhone, t }) => {
  const { page } = await openPhone(seededUsers.bruno, { path: 'my-store' });
  await capture(page, 'my-store', 'Joana Prado');
  await pressMatchingButton(page, /Joana Prado/);
  await capture(page, 'owner-order', t('orders.headline.owner.paid'));
  await pressButton(page, t('common.back'));
  await pressMatchingButton(page, /Marina Costa/);
  await capture(page, 'owner-dispute', t('orders.refundRequest.in_review'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('myStore.settings.title'));
  await capture(page, 'settings', t('myStore.settings.discount'));
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('myStore.products.title') }).click();
  await capture(page, 'my-products', SAMPLE_PRODUCTS.coffee.title);
  await pressMatchingButton(page, SAMPLE_PRODUCTS.coffee.title);
  await capture(page, 'product-editor', t('myStore.product.cover'));
});

test('registration', async ({ createUser, openPhone, server, t }) => {
  const lucia = await createUser('lucia');
  const reviewerApi = await signInTestReviewer(server.apiUrl);
  const { page } = await openPhone(lucia, { path: 'my-store' });
  await capture(page, 'register-intro', t('myStore.registration.none.title'));
  await pressButton(page, t('myStore.registration.none.action'));
  await pressButton(page, t('myStore.register.submit'));
  await capture(page, 'register-errors', t('stores.validation.logo'));
  await pressButton(page, t('common.back'));

  const storeId = await registerStore(lucia.account, SAMPLE_STORES.soap);
  await page.reload();
  await capture(page, 'pending', t('myStore.registration.pending.title'));
  await decideStore(
    reviewerApi,
    storeId,
    'reject',
    'O nome não confere com o documento.',
  );
  await capture(page, 'rejected', t('myStore.registration.rejected.title'));
  await registerStore(lucia.account, SAMPLE_STORES.soap);
  await decideStore(reviewerApi, storeId, 'approve');
  await capture(page, 'my-store-empty', t('myStore.orders.emptyTitle'));
  await decideStore(reviewerApi, storeId, 'suspend', 'Pedidos em atraso.');
  await capture(page, 'suspended', t('myStore.status.suspended'));
});

test('changes before payment', async ({ createUser, openPhone, t }) => {
  const [ana, bruno] = [await createUser('ana'), await createUser('bruno')];
  const product = await openCafe(bruno);
  await fundWallet(ana.account, 10_000);
  const { page } = await openPhone(ana, { path: `products/${product.id}` });
  await checkOutProduct(page, t);
  await pressPay(page);

  await updateProduct(bruno.account, product, { priceCents: 5000 });
  await confirmPayment(page);
  await capture(page, 'total-changed', t('errors.total_changed'));
  await updateProduct(bruno.account, product, { priceCents: 5000, stock: 0 });
  await confirmPayment(page);
  await capture(page, 'out-of-stock', t('checkout.stockChanged'));
  await pressButton(page, t('checkout.reviewCart'));
  await capture(page, 'cart-changed', t('checkout.cart.stockChanged'));
});

test('empty, loading and failed', async ({
  createUser,
  openPhone,
  server,
  t,
}) => {
  const { page, openPath, goOffline } = await openPhone(
    await createUser('ana'),
    { path: 'carts' },
  );
  const directoryUrl = `${server.apiUrl}/stores?*`;
  await capture(page, 'cart-empty', t('stores.unavailable.cart.title'));
  await openPath('orders');
  await capture(page, 'orders-empty', t('stores.unavailable.orders.title'));
  await openPath(`products/${crypto.randomUUID()}`);
  await capture(
    page,
    'product-unavailable',
    t('stores.unavailable.product.title'),
  );

  await page.route(directoryUrl, () => undefined);
  await openPath('stores');
  await capture(page, 'directory-loading', t('stores.all'));
  await page.route(directoryUrl, (route) => route.abort());
  await page.reload();
  await capture(page, 'directory-error', t('common.retry'));
  await page.unroute(directoryUrl);
  await pressButton(page, t('common.retry'));
  await capture(page, 'directory-empty', t('stores.empty.title'));
  await goOffline();
  await capture(page, 'directory-offline', t('common.offline'));
});

test('console', async ({ seededUsers, openConsole, t }) => {
  const page = await openConsole();
  await openSection(page, t('review.sections.stores'));
  await capture(page, 'console-stores', seededUsers.lucia.login.username);
  await openSection(page, t('review.sections.refunds'));
  await capture(page, 'console-refunds', t('orders.refundRequest.reason'));
});
