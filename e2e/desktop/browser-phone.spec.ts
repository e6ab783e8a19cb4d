import { pressButton } from '../support/auth';
import { confirmLink, getLinkCode } from '../support/device-linking';
import { expect, test } from '../support/fixtures';

test('the browser phone links a desktop tab of the same browser', async ({
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  const { page: phone } = await openPhone(ana, { path: 'me/devices' });
  const desktop = await phone.context().newPage();
  await desktop.goto(new URL(phone.url()).origin);
  await expect(getLinkCode(desktop, t)).toBeVisible();

  await pressButton(phone, t('devices.link.title'));
  await pressButton(phone, 'Scan the desktop tab');
  await confirmLink(phone, t);

  await expect(desktop).toHaveURL(/\/app\/chats$/);
});
