import type { Page } from '@playwright/test';

import { sendFriendshipAction } from '@/services/friends/friendship-actions';

import { pressButton, pressSheetButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Pedro Henrique de Albuquerque Alves Neto';

async function captureWithText(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, `friends/${name}`);
}

test('lists', async ({ seededUsers, openPhone, t }) => {
  const { ana, joana, pedro, rafael } = seededUsers;
  const { api } = ana.account;
  await pedro.account.api.PATCH('/me', { body: { displayName: LONG_NAME } });
  await sendFriendshipAction(api, rafael.account.userId, 'block');
  await sendFriendshipAction(api, joana.account.userId, 'unfriend');
  const phone = await openPhone(ana, {
    path: 'me',
    permissions: { contacts: 'granted' },
    contacts: [joana, pedro, seededUsers.carla].map(({ login }) => ({
      id: login.id,
      name: login.displayName,
      phoneNumbers: [login.phone],
    })),
  });
  const { page } = phone;
  await captureWithText(
    page,
    'me-badge',
    t('friends.requests.count', { count: 1 }),
  );

  await phone.openPath('friends/add');
  await pressButton(page, t('friends.labels.add', { name: 'Joana Prado' }));
  await captureWithText(page, 'add-contacts', t('common.cancel'));

  await phone.openPath('friends/requests');
  await captureWithText(page, 'requests', LONG_NAME);
  await page
    .getByRole('tab', { name: t('friends.requests.outgoing.tab') })
    .click();
  await captureWithText(page, 'requests-sent', 'Joana Prado');

  await phone.openPath('friends/close');
  await page.getByRole('checkbox', { name: /Bruno Lima/ }).click();
  await captureScreen(page, 'friends/close-list');

  await phone.openPath('friends/blocked');
  await captureWithText(page, 'blocked', 'Rafael Nunes');

  await phone.openPath('friends');
  await captureWithText(page, 'list', 'Bruno Lima');
  await phone.goOffline();
  await captureScreen(page, 'friends/list-offline');
});

test('profiles', async ({ seededUsers, openPhone, t }) => {
  const { ana, carla, pedro } = seededUsers;
  await pedro.account.api.PATCH('/me', { body: { displayName: LONG_NAME } });
  const phone = await openPhone(ana, { path: `users/${pedro.account.userId}` });
  const { page } = phone;
  await captureWithText(page, 'profile-request-received', LONG_NAME);
  await pressButton(page, t('friends.actions.decline'));
  await captureWithText(
    page,
    'profile-stranger',
    t('friends.actions.addFriend'),
  );
  await pressButton(page, t('friends.actions.addFriend'));
  await captureWithText(
    page,
    'profile-request-sent',
    t('friends.actions.cancelRequest'),
  );
  await sendFriendshipAction(pedro.account.api, ana.account.userId, 'block');
  await captureWithText(
    page,
    'profile-unavailable',
    t('friends.profile.unavailable'),
  );

  await phone.openPath(`users/${carla.account.userId}`);
  await captureWithText(page, 'profile-friend', 'Carla Dias');
  await pressButton(page, t('friends.profile.moreOptions'));
  await captureWithText(page, 'profile-menu', t('friends.actions.unfriend'));
  await pressSheetButton(page, t('friends.actions.block'));
  await captureWithText(page, 'block', t('friends.block.description'));
  await pressSheetButton(page, t('friends.actions.block'));
  await captureWithText(page, 'profile-blocked', t('friends.actions.unblock'));
});

test('empty states', async ({ createUser, openPhone, t }) => {
  const phone = await openPhone(await createUser('ana'), {
    path: 'friends',
    permissionAnswers: { camera: 'denied', contacts: 'denied' },
  });
  const { page } = phone;
  await captureWithText(page, 'list-empty', t('friends.list.emptyTitle'));

  await phone.openPath('friends/requests');
  await captureWithText(
    page,
    'requests-empty',
    t('friends.requests.incoming.emptyTitle'),
  );

  await phone.openPath('friends/blocked');
  await captureWithText(page, 'blocked-empty', t('friends.blocked.emptyTitle'));

  await phone.openPath('friends/add');
  await captureWithText(page, 'add', t('friends.add.introTitle'));
  await pressButton(page, t('friends.add.findContacts'));
  await captureWithText(page, 'add-contacts-denied', t('common.openSettings'));

  await phone.openPath('me/edit');
  await pressButton(page, t('friends.photo.change'));
  await captureWithText(page, 'photo-source', t('media.picker.takePhoto'));
  await pressSheetButton(page, t('media.picker.takePhoto'));
  await captureWithText(page, 'camera-denied', t('media.cameraDenied.title'));
});

test('loading and error', async ({ server, createUser, openPhone, t }) => {
  const phone = await openPhone(await createUser('ana'), { path: 'me' });
  const { page } = phone;
  const friendsUrl = `${server.apiUrl}/friends?*`;

  await page.route(friendsUrl, () => undefined);
  await phone.openPath('friends');
  await captureWithText(page, 'list-loading', t('friends.requests.title'));

  await page.route(friendsUrl, (route) => route.abort());
  await phone.restart();
  await captureWithText(page, 'list-error', t('common.retry'));
});
