import type { Product } from '@/services/stores/types';

import type { TestUser } from '../../dev/seed/test-user';
import { updateProduct } from '../../dev/stores/store-client';
import {
  addCard,
  ELO_NUMBER,
  fundWallet,
} from '../../dev/wallet/wallet-client';
import { pressButton, pressSheetButton } from '../support/auth';
import { expect, test as base } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  checkOutProduct,
  listOrders,
  openCafe,
  pressMatchingButton,
  pressPay,
} from '../support/stores';
import {
  confirmPayment,
  countTransactions,
  dropNextResponse,
  expectText,
} from '../support/wallet';

interface Fixtures {
  owner: TestUser;
  product: Product;
  /** Opens a buyer with R$100.00 and a Visa card on the checkout of `product`. */
  openCheckout: (loginId: 'ana' | 'carla') => Promise<Phone & TestUser>;
}

const test = base.extend<Fixtures>({
  owner: async ({ createUser }, use) => use(await createUser('bruno')),
  product: async ({ owner }, use) => use(await openCafe(owner)),
  openCheckout: async ({ createUser, openPhone, product, t }, use) => {
    await use(async (loginId) => {
      const buyer = await createUser(loginId);
      await fundWallet(buyer.account, 10_000);
      const phone = await openPhone(buyer, { path: `products/${product.id}` });
      await checkOutProduct(phone.page, t);

      return { ...phone, ...buyer };
    });
  },
});

test('the directory finds a store without its accent, and leads to its product', async ({
  createUser,
  openPhone,
  product,
}) => {
  const { page } = await openPhone(await createUser('ana'), { path: 'stores' });
  const searchField = page.getByPlaceholder('Search stores');
  await searchField.fill('padaria');
  await expectText(page, 'No stores found');

  await searchField.fill('CAFE');
  await pressMatchingButton(page, /Café da Serra/);
  await pressMatchingButton(page, product.title);

  await expectText(page, product.description);
});

test('check 8: a removed card no longer appears at checkout', async ({
  openCheckout,
  product,
}) => {
  const { account, openPath, page } = await openCheckout('ana');
  await addCard(account, ELO_NUMBER);
  await expect(page.getByRole('radio', { name: /Visa/ })).toBeVisible();

  await openPath('wallet');
  await pressButton(page, 'Payment methods');
  await pressMatchingButton(page, /Visa ending 4242/);
  await pressSheetButton(page, 'Remove');
  await page
    .getByRole('dialog', { name: 'Remove Visa ending 4242?' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(page.getByRole('button', { name: /Visa/ })).toHaveCount(0);
  await openPath(`checkout/${product.storeId}`);

  await expect(page.getByRole('radio', { name: /Elo/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Visa/ })).toHaveCount(0);
});

test('check 9: 10% off R$45.55 is R$4.55, and R$41.00 is charged', async ({
  openCheckout,
  server,
}) => {
  const { page } = await openCheckout('ana');

  for (const name of [
    'Subtotal: R$45.55',
    'App discount (10%): −R$4.55',
    'Total: R$41.00',
  ]) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
  await pressPay(page);
  await confirmPayment(page);

  await expectText(page, 'Being prepared');
  expect(await listOrders(server)).toEqual([
    { status: 'paid', total_cents: 4100 },
  ]);
});

test('check 12: of two buyers of the last unit, one pays and the other sees "Out of stock"', async ({
  openCheckout,
  owner,
  product,
  server,
}) => {
  await updateProduct(owner.account, product, { stock: 1 });
  const phones = await Promise.all([
    openCheckout('ana'),
    openCheckout('carla'),
  ]);
  const pages = phones.map(({ page }) => page);
  await Promise.all(pages.map(pressPay));

  await Promise.all(pages.map(confirmPayment));

  const outcomes = await Promise.all(
    pages.map((page) =>
      page
        .getByText(/^(Being prepared|Out of stock)$/)
        .filter({ visible: true })
        .innerText(),
    ),
  );
  expect(outcomes.sort()).toEqual(['Being prepared', 'Out of stock']);
  expect(await listOrders(server)).toEqual([
    { status: 'paid', total_cents: 4100 },
  ]);
  expect(await countTransactions(server, 'purchase')).toBe(1);
});

test('a price change is charged only after the buyer confirms the new total', async ({
  openCheckout,
  owner,
  product,
  server,
}) => {
  const { page } = await openCheckout('ana');
  await pressPay(page);
  await updateProduct(owner.account, product, { priceCents: 5000 });

  await confirmPayment(page);
  await expectText(page, 'The total changed');
  expect(await listOrders(server)).toEqual([]);

  await pressSheetButton(page, 'Pay R$45.00');
  await expectText(page, 'Being prepared');
  expect(await listOrders(server)).toEqual([
    { status: 'paid', total_cents: 4500 },
  ]);
});

test('a lost response, a restart and a second tap with another payment method give one order', async ({
  openCheckout,
  server,
}) => {
  const { page, restart } = await openCheckout('ana');
  await page.getByRole('radio', { name: /Visa/ }).click();
  await dropNextResponse(page, `${server.apiUrl}/orders`);
  await pressPay(page);
  await confirmPayment(page);
  await expectText(page, 'Try again');

  await restart();
  await pressPay(page);
  await confirmPayment(page);

  await expectText(page, 'Being prepared');
  expect(await countTransactions(server, 'purchase')).toBe(1);
  expect(await server.queryDatabase('SELECT stock FROM products')).toEqual([
    { stock: 8 },
  ]);
});

test('after a declined card, the wallet balance pays for the same cart', async ({
  openCheckout,
  owner,
  product,
  server,
}) => {
  // The total is R$46.51, which the dev gateway declines.
  await updateProduct(owner.account, product, { priceCents: 5167 });
  const { page } = await openCheckout('ana');
  await page.getByRole('radio', { name: /Visa/ }).click();
  await page.getByRole('button', { name: 'Pay R$46.51' }).click();
  await confirmPayment(page);
  await expectText(page, 'The card was declined');

  await pressSheetButton(page, 'Back');
  await page.getByRole('radio', { name: /Wallet balance/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressPay(page);
  await confirmPayment(page);

  await expectText(page, 'Being prepared');
  expect(await listOrders(server)).toMatchObject([
    { status: 'cancelled' },
    { status: 'paid' },
  ]);
});
