import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import { fillField, pressButton, submitSignIn } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { choosePhotos, openActions, openChat } from '../support/chats';
import { expect, test } from '../support/fixtures';

const CONVERSATIONS_URL = /\/conversations(\?|$)/;

test('chat list', async ({ seededUsers, openPhone, t }) => {
  const phone = await openPhone(seededUsers.ana);
  const { page } = phone;
  await openChat(page, 'Joana Prado');
  await fillField(page, t('conversation.composer.message'), 'Sobre amanhã');
  await pressButton(page, t('common.back'));

  await openActions(page.getByRole('button', { name: 'Família Souza' }));
  await captureScreen(page, 'chats/list-actions');
  await pressButton(page, t('chats.actions.mute'));

  const { page: marinaPage } = await openPhone(seededUsers.marina);
  await openChat(marinaPage, 'Ana Souza');
  await fillField(marinaPage, t('conversation.composer.message'), 'Oi');
  await expect(page.getByText(t('chats.typing.direct'))).toBeVisible();
  await captureScreen(page, 'chats/list');

  await page.getByRole('searchbox').fill('sa');
  await captureScreen(page, 'chats/search');
  await page.getByRole('searchbox').fill('xadrez');
  await captureScreen(page, 'chats/search-empty');
  await pressButton(page, t('common.clearSearch'));

  await phone.goOffline();
  await page.getByRole('radio', { name: t('chats.filters.unread') }).click();
  await captureScreen(page, 'chats/list-unread-offline');
});

test('filters without matches', async ({ createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  await sendText(
    ana.account,
    await openDirectChat(ana.account, bruno.account),
    'Oi',
  );
  const { page } = await openPhone(ana);

  for (const filter of ['unread', 'groups']) {
    await page
      .getByRole('radio', { name: t(`chats.filters.${filter}`) })
      .click();
    await captureScreen(page, `chats/list-${filter}-empty`);
  }
});

test('chat list without chats', async ({ createUser, openPhone, t }) => {
  const phone = await openPhone(await createUser('pedro'));
  await expect(phone.page.getByText(t('chats.empty.title'))).toBeVisible();
  await captureScreen(phone.page, 'chats/list-empty');

  await phone.goOffline();
  await captureScreen(phone.page, 'chats/list-empty-offline');
});

test('chat list while loading and after a failure', async ({
  createUser,
  openPhone,
  t,
}) => {
  let failRequests;
  const hasFailed = new Promise((resolve) => (failRequests = resolve));
  const { login } = await createUser('pedro');
  const { page } = await openPhone(null);
  await page.route(CONVERSATIONS_URL, (route) =>
    hasFailed.then(() => route.abort()),
  );
  await pressButton(page, t('auth.welcome.signIn'));
  await submitSignIn(page, t, login.email, login.password);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chats/list-loading');

  failRequests();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'chats/list-error');
});

test('new chat and new group', async ({ seededUsers, openPhone, t }) => {
  const { page } = await openPhone(seededUsers.ana, {
    path: 'new-chat',
    contacts: [
      { id: '1', name: 'Bruninho', phoneNumbers: ['99000-0002'] },
      { id: '2', name: 'Pedro Alves', phoneNumbers: ['(81) 9000-0009'] },
    ],
  });
  await expect(page.getByText(t('chats.contacts.askTitle'))).toBeVisible();
  await captureScreen(page, 'chats/new-chat-permission');

  await pressButton(page, t('chats.contacts.allow'));
  await expect(page.getByText('Bruninho')).toBeVisible();
  await captureScreen(page, 'chats/new-chat');

  await page.getByRole('searchbox').fill('zeca');
  await expect(page.getByText(t('chats.people.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chats/new-chat-no-results');
  await pressButton(page, t('common.clearSearch'));

  await pressButton(page, t('chats.newGroup'));
  for (const name of ['Bruno Lima', 'Pedro Alves', 'Carla Dias']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'chats/new-group');

  await pressButton(page, t('common.continue'));
  await pressButton(page, t('chats.group.create'));
  await captureScreen(page, 'chats/new-group-name-error');

  await pressButton(page, t('chatInfo.group.changePhoto'));
  await choosePhotos(page, t, ['hills']);
  await fillField(page, t('chats.group.name'), 'Trilha de domingo');
  await captureScreen(page, 'chats/new-group-details');
});

test('new chat without contacts access', async ({
  createUser,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(await createUser('pedro'), {
    path: 'new-chat',
    permissions: { contacts: 'denied' },
  });
  await expect(page.getByText(t('chats.contacts.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'chats/new-chat-denied');
});

test('new chat without matching contacts', async ({
  createUser,
  openPhone,
  t,
}) => {
  const phone = await openPhone(await createUser('pedro'), {
    contacts: [{ id: '1', name: 'Pizzaria', phoneNumbers: ['3333-4444'] }],
    permissions: { contacts: 'granted' },
  });
  const { page } = phone;
  await expect(page.getByText(t('chats.empty.title'))).toBeVisible();
  await phone.goOffline();
  await openChat(page, t('chats.newChat'));
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen(page, 'chats/new-chat-offline');

  await phone.goOnline();
  await phone.restart();
  await expect(page.getByText(t('chats.contacts.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chats/new-chat-no-contacts');
});

test('privacy', async ({ createUser, openPhone, t }) => {
  const { page } = await openPhone(await createUser('ana'), {
    path: 'me/privacy',
  });
  await expect(page.getByText(t('privacy.phone.title'))).toBeVisible();
  await captureScreen(page, 'chats/privacy');
});
