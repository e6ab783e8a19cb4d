import { SAMPLE_STORES } from '../../dev/stores/sample-stores';
import { registerStore } from '../../dev/stores/store-client';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import { openSection, test } from '../support/console';
import { expect } from '../support/fixtures';
import { openCafe, pickPhotos, pressMatchingButton } from '../support/stores';
import { expectText } from '../support/wallet';

test('an owner registers a store, is approved, and lists a product at a discount', async ({
  createUser,
  openConsole,
  openPhone,
  t,
}) => {
  const { page, openPath } = await openPhone(await createUser('ana'), {
    path: 'me',
  });
  await pressMatchingButton(page, /My store/);
  await pressButton(page, 'Register your store');
  await pickPhotos(page, t, 'Add logo', ['soap']);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await fillField(page, 'Business name', 'Espuma');
  await fillField(page, 'CNPJ or CPF', '12abc34501de35');
  await page.getByRole('radio', { name: 'Beauty' }).click();
  await pressButton(page, 'Send for review');
  await expectText(page, "We're reviewing your store");

  const consolePage = await openConsole();
  await openSection(consolePage, 'Stores');
  await expectText(consolePage, '12.ABC.345/01DE-35');
  await pressButton(consolePage, 'Approve');
  await pressSheetButton(consolePage, 'Approve store');

  await pressButton(page, 'Store settings');
  await fillField(page, 'Discount in the app', '20');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add product');
  await pickPhotos(page, t, 'Add photos', ['soap', 'flowers']);
  await expect(
    page.getByRole('button', { name: 'Photo 2 of 2' }),
  ).toBeVisible();
  await fillField(page, 'Name', 'Lavender soap');
  await fillField(page, 'Price', '12,50');
  await fillField(page, 'Stock', '30');
  await pressButton(page, 'Save');
  await expectText(page, '30 in stock');

  await openPath('stores');
  await pressMatchingButton(page, /Espuma/);
  await expectText(page, 'R$10.00');
});

test('a rejected owner sees the reason and resubmits', async ({
  createUser,
  openConsole,
  openPhone,
}) => {
  const lucia = await createUser('lucia');
  await registerStore(lucia.account, SAMPLE_STORES.soap);
  const { page } = await openPhone(lucia, { path: 'my-store' });
  const consolePage = await openConsole();
  await openSection(consolePage, 'Stores');
  await pressButton(consolePage, 'Reject…');
  await consolePage
    .getByRole('dialog')
    .getByRole('textbox')
    .fill('Use the registered name.');
  await pressSheetButton(consolePage, 'Reject store');
  await expectText(page, 'Use the registered name.');

  await pressButton(page, 'Fix and resubmit');
  await fillField(page, 'Business name', 'Lúcia Sabonetes');
  await pressButton(page, 'Send for review');

  await expectText(page, "We're reviewing your store");
});

test('a suspended store leaves the directory', async ({
  createUser,
  openConsole,
  openPhone,
}) => {
  await openCafe(await createUser('bruno'));
  const consolePage = await openConsole();
  await openSection(consolePage, 'Stores');
  await consolePage.getByRole('radio', { name: 'Approved' }).click();
  await pressButton(consolePage, 'Suspend…');
  await consolePage
    .getByRole('dialog')
    .getByRole('textbox')
    .fill('Late orders.');
  await pressSheetButton(consolePage, 'Suspend store');
  await expectText(consolePage, 'Store suspended');

  const { page } = await openPhone(await createUser('ana'), { path: 'stores' });

  await expectText(page, 'No stores yet');
});
