import {
  addDevices,
  pressButton,
  pressSheetButton,
  submitSignIn,
} from '../support/auth';
import { expect, test } from '../support/fixtures';

test('signing in again on the same phone resumes its device', async ({
  server,
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  const { page } = await openPhone(ana, { path: 'me' });
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, t, '(11) 99000-0001', ana.login.password);

  await expect(
    page.getByRole('tab', { name: 'Me', exact: true }),
  ).toBeVisible();
  expect(await server.queryDatabase('SELECT id, status FROM devices')).toEqual([
    { id: ana.account.deviceId, status: 'active' },
  ]);
});

test('a seventh device replaces the one that the user chooses', async ({
  server,
  createUser,
  openPhone,
  t,
}) => {
  const { login } = await createUser('ana');
  await addDevices(server, login, ['A1', 'A2', 'A3', 'A4', 'Moto G']);
  const { page } = await openPhone(null);
  await pressButton(page, 'Sign in');
  await submitSignIn(page, t, login.email, login.password);

  await page.getByRole('radio', { name: 'Moto G' }).click();
  await pressSheetButton(page, 'Remove and sign in');

  await expect(
    page.getByRole('tab', { name: 'Me', exact: true }),
  ).toBeVisible();
  expect(
    await server.queryDatabase(
      "SELECT name FROM devices WHERE status = 'revoked'",
    ),
  ).toEqual([{ name: 'Moto G' }]);
});

test('a user removes a new device from its notice', async ({
  server,
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  const { page } = await openPhone(ana, { path: 'me' });
  await addDevices(server, ana.login, ['Moto G']);

  await pressButton(page, 'Review');
  await pressSheetButton(page, 'No, remove it');

  await expect(page.getByText('Device removed.')).toBeVisible();
  await expect(page.getByText('New sign-in on Moto G.')).toHaveCount(0);
});
