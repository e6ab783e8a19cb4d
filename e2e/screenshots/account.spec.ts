import {
  addDevices,
  fillField,
  pressButton,
  pressSheetButton,
} from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Ana Carolina de Albuquerque Souza Guedes';

test('Me', async ({ createUser, openPhone, t }) => {
  const phone = await openPhone(await createUser('ana'), { path: 'me' });
  const { page } = phone;
  await expect(page.getByText('@ana.souza')).toBeVisible();
  await captureScreen(page, 'account/me');

  await pressButton(page, t('account.editProfile'));
  await fillField(page, t('auth.fields.displayName'), LONG_NAME);
  await captureScreen(page, 'account/edit-profile');

  await pressButton(page, t('common.back'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'account/discard-changes');

  await pressSheetButton(page, t('common.cancel'));
  await pressButton(page, t('common.save'));
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'account/me-saved');

  await phone.goOffline();
  await expect(page.getByText(t('account.profileSaved'))).toBeHidden();
  await captureScreen(page, 'account/me-offline');

  await pressButton(page, t('account.signOut'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'account/sign-out');
});

test('new device', async ({ server, createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  await addDevices(server, ana.login, ['Galaxy S24']);
  const { page } = await openPhone(ana, { path: 'me' });
  await expect(page.getByText('Galaxy S24')).toBeVisible();
  await captureScreen(page, 'account/new-device');

  await pressButton(page, t('account.newDevice.review'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'account/new-device-review');
});
