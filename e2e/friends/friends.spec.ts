import { sendFriendshipAction } from '@/services/friends/friendship-actions';

import { makeFriends } from '../../dev/seed/friends';
import { pressButton, pressSheetButton } from '../support/auth';
import { expect, test } from '../support/fixtures';

test('a request and its acceptance reach both open screens', async ({
  createUser,
  openPhone,
}) => {
  const ana = await openPhone(await createUser('ana'), { path: 'friends/add' });
  const bruno = await openPhone(await createUser('bruno'), { path: 'me' });
  await expect(bruno.page.getByText('@bruno.lima')).toBeVisible();

  await ana.page.getByPlaceholder('Username').fill('@Bruno');
  await pressButton(ana.page, 'Add Bruno Lima');
  await bruno.page.getByRole('button', { name: /New request/ }).click();
  await bruno.page.getByRole('button', { name: /Friend requests/ }).click();
  await pressButton(bruno.page, 'Accept Ana Souza');

  await expect(
    ana.page.getByText('Friends', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test('a cancelled request disappears from the open list', async ({
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  const { account: bruno } = await createUser('bruno');
  await sendFriendshipAction(bruno.api, ana.account.userId, 'send_request');
  const { page } = await openPhone(ana, { path: 'friends/requests' });
  await expect(page.getByText('Bruno Lima')).toBeVisible();

  await sendFriendshipAction(bruno.api, ana.account.userId, 'delete_request');

  await expect(page.getByText('No new requests')).toBeVisible();
});

test('the close list is saved from a search without accents', async ({
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  await makeFriends(ana.account, (await createUser('lucia')).account);
  const phone = await openPhone(ana, { path: 'friends/close' });
  const checkbox = phone.page.getByRole('checkbox', { name: /Vó Lúcia/ });

  await phone.page
    .getByPlaceholder('Search friends')
    .filter({ visible: true })
    .fill('vo lu');
  await checkbox.click();
  await pressButton(phone.page, 'Save · 1 person');
  await expect(phone.page.getByText('Close list saved')).toBeVisible();
  await phone.restart();

  await expect(checkbox).toBeChecked();
});

test('a block shows the other user only a neutral notice', async ({
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  await makeFriends(ana.account, bruno.account);
  const blocker = await openPhone(ana, {
    path: `users/${bruno.account.userId}`,
  });
  const blocked = await openPhone(bruno, {
    path: `users/${ana.account.userId}`,
  });
  await expect(blocked.page.getByRole('switch')).toBeVisible();

  await pressButton(blocker.page, 'More options');
  await pressSheetButton(blocker.page, 'Block');
  await blocker.page
    .getByRole('dialog', { name: 'Block Bruno Lima?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(blocker.page.getByText('You blocked Bruno Lima.')).toBeVisible();
  await expect(
    blocked.page.getByText("This profile isn't available."),
  ).toBeVisible();
});

test('Message on a profile opens the conversation', async ({
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  const { account: bruno } = await createUser('bruno');
  const { page } = await openPhone(ana, { path: `users/${bruno.userId}` });

  await pressButton(page, 'Message');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});
