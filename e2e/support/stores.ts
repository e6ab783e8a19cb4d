import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Product } from '@/services/stores/types';

import { signInTestReviewer } from '../../dev/seed/reviewer';
import type { TestUser } from '../../dev/seed/test-user';
import {
  SAMPLE_PRODUCTS,
  SAMPLE_STORES,
  type SampleProduct,
} from '../../dev/stores/sample-stores';
import {
  createProduct,
  getStorePhotoPath,
  openStore,
  SAMPLE_ADDRESS,
} from '../../dev/stores/store-client';
import { fillField, pressButton } from './auth';
import type { TestServer } from './test-server';

const ADDRESS_FIELDS = [
  'postalCode',
  'street',
  'number',
  'district',
  'city',
  'state',
] as const;

/** Opens a store with a discount of 10%. Returns its one product, by default at R$45.55. */
export async function openCafe(
  { account }: TestUser,
  overrides: Partial<SampleProduct> = {},
): Promise<Product> {
  await openStore(
    account,
    await signInTestReviewer(account.apiUrl),
    SAMPLE_STORES.cafe,
  );

  return createProduct(account, { ...SAMPLE_PRODUCTS.coffee, ...overrides });
}

export async function pressMatchingButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name }).click();
}

export async function fillAddress(page: Page, t: TFunction): Promise<void> {
  for (const name of ADDRESS_FIELDS) {
    await fillField(
      page,
      t(`checkout.address.fields.${name}`),
      SAMPLE_ADDRESS[name],
    );
  }
}

/** Starts on a product's page, and ends on the checkout with an address. */
export async function checkOutProduct(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('stores.product.addToCart'));
  await pressButton(page, t('checkout.cart.view', { unitCount: 1 }));
  await pressButton(page, t('checkout.cart.checkOut'));
  await pressButton(page, t('checkout.address.add'));
  await fillAddress(page, t);
  await pressButton(page, t('checkout.address.save'));
}

/** Starts on the checkout, and ends with its confirmation sheet open. */
export async function pressPay(page: Page): Promise<void> {
  await pressMatchingButton(page, /^(Pay|Pagar) R\$/);
  await expect(page.getByRole('dialog')).toBeVisible();
}

export async function pickPhotos(
  page: Page,
  t: TFunction,
  buttonName: string,
  photoNames: string[],
): Promise<void> {
  await pressButton(page, buttonName);
  const fileChooser = page.waitForEvent('filechooser');
  await pressMatchingButton(page, t('media.picker.library'));
  await (await fileChooser).setFiles(photoNames.map(getStorePhotoPath));
}

export function listOrders(server: TestServer): Promise<unknown[]> {
  return server.queryDatabase(
    'SELECT status::text, total_cents::int FROM orders ORDER BY number',
  );
}
