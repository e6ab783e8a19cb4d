import { expect, test } from './support/fixtures';

test('a test login signs in as its seeded phone', async ({
  seededUsers,
  openPhone,
  server,
}) => {
  const { page } = await openPhone(null, { hasDevBar: true });

  await page.getByRole('button', { name: 'Test logins' }).click();
  await page.getByRole('button', { name: /Ana Souza/ }).click();

  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
  const { userId, deviceId } = seededUsers.ana.account;
  expect(
    await server.queryDatabase('SELECT id FROM devices WHERE user_id = $1', [
      userId,
    ]),
  ).toEqual([{ id: deviceId }]);
});
