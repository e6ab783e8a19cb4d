import path from 'node:path';

import type { Page } from '@playwright/test';

import { makeFriends } from '../../dev/seed/friends';
import { pressButton } from '../support/auth';
import { expect, test } from '../support/fixtures';

async function pickProfilePhoto(page: Page, fileName: string): Promise<void> {
  await pressButton(page, 'Change profile photo');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles(path.join(__dirname, '../media/files', fileName));
}

test('a friend sees the new photo upright, also after an offline restart', async ({
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  await makeFriends(ana.account, bruno.account);
  const { page } = await openPhone(ana, { path: 'me/edit' });
  await pickProfilePhoto(page, 'rotated-with-gps.jpg');
  await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();

  const friendPhone = await openPhone(bruno, { path: 'friends' });
  const photo = friendPhone.page.locator('img[src^="blob:"]').last();
  await expect(photo).toHaveJSProperty('naturalHeight', 400);
  await friendPhone.goOffline();
  await friendPhone.restart();

  await expect(photo).toHaveJSProperty('naturalHeight', 400);
});

test('a photo that cannot be converted is explained', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openPhone(await createUser('ana'), {
    path: 'me/edit',
  });

  await pickProfilePhoto(page, 'photo.heic');

  await expect(
    page.getByText(/can't be converted on this device/),
  ).toBeVisible();
});
