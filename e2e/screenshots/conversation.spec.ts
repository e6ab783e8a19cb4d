import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import {
  addDevices,
  fillField,
  pressButton,
  pressSheetButton,
  submitSignIn,
} from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import {
  choosePhotos,
  getMessage,
  openChat,
  openMessageActions,
  sendMessage,
} from '../support/chats';
import { expect, test } from '../support/fixtures';

const TRIP_GROUP = 'Fim de semana em Ubatuba';
const LONG_NAME = 'Pedro Henrique de Albuquerque Alves Neto';

test('direct chat', async ({ seededUsers, openPhone, t }) => {
  const phone = await openPhone(seededUsers.ana);
  const { page } = phone;
  await openChat(page, 'Bruno Lima');
  await expect(getMessage(page, 'Me avisa')).toBeVisible();
  await captureScreen(page, 'conversation/direct');

  await openMessageActions(page, 'Me avisa');
  await pressSheetButton(page, t('conversation.actions.reply'));
  await pressButton(page, t('conversation.composer.attach'));
  await choosePhotos(page, t, ['hills', 'town']);
  await fillField(
    page,
    t('conversation.composer.message'),
    'Já estou na estrada, olha só por onde eu passei',
  );
  await expect(
    page.getByRole('button', {
      name: t('conversation.composer.send'),
      exact: true,
    }),
  ).toBeEnabled();
  await captureScreen(page, 'conversation/reply-with-attachments');

  await phone.goOffline();
  await pressButton(page, t('conversation.composer.send'));
  await sendMessage(page, t, '🚗💨');
  await captureScreen(page, 'conversation/sending-offline');
  await phone.goOnline();

  await openChat(page, 'Bruno Lima');
  await captureScreen(page, 'conversation/direct-info');
  await pressButton(page, t('chatInfo.safetyNumber.title'));
  await expect(page.getByText(t('chatInfo.safetyNumber.copy'))).toBeVisible();
  await captureScreen(page, 'conversation/safety-number');
});

test('message actions', async ({ seededUsers, openPhone, t }) => {
  const { page } = await openPhone(seededUsers.ana);
  await openChat(page, 'Marina Costa');
  await openMessageActions(page, 'Quinta às 16h');
  await captureScreen(page, 'conversation/actions');

  await pressSheetButton(page, t('conversation.actions.moreReactions'));
  await captureScreen(page, 'conversation/all-reactions');

  await pressSheetButton(page, t('common.edit'));
  await captureScreen(page, 'conversation/edit');

  await fillField(
    page,
    t('conversation.composer.message'),
    'Quinta! '.repeat(502),
  );
  await captureScreen(page, 'conversation/too-long');
  await pressButton(page, t('conversation.composer.cancelEdit'));

  await openMessageActions(page, 'Quinta às 16h');
  await pressSheetButton(page, t('conversation.actions.deleteForEveryone'));
  await captureScreen(page, 'conversation/delete');
});

test('group', async ({ seededUsers, openPhone, t }) => {
  const { page } = await openPhone(seededUsers.ana);
  await openChat(page, TRIP_GROUP);
  await expect(getMessage(page, 'Olha a vista')).toBeVisible();
  await captureScreen(page, 'conversation/group');

  await page.getByRole('button', { name: '😍' }).click();
  await expect(page.getByText('@bruno.lima')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'conversation/reactions');
  await page.mouse.click(10, 10);

  await sendMessage(page, t, 'Maravilha! Detalhes em example.com/casa');
  await openMessageActions(page, 'Maravilha!');
  await pressSheetButton(page, t('conversation.actions.info'));
  await expect(page.getByText(t('chatInfo.message.sent'))).toBeVisible();
  await captureScreen(page, 'conversation/message-info');
  await pressButton(page, t('common.back'));

  await openChat(page, TRIP_GROUP);
  await expect(page.getByRole('button', { name: 'Bruno Lima' })).toBeVisible();
  await captureScreen(page, 'conversation/group-info');

  await pressButton(page, t('chatInfo.group.rename'));
  await captureScreen(page, 'conversation/rename-group');
  await page.mouse.click(10, 10);

  await openChat(page, 'Bruno Lima');
  await captureScreen(page, 'conversation/member-actions');
  await page.mouse.click(10, 10);

  await pressButton(page, t('chatInfo.group.addMembers'));
  await expect(page.getByText(t('chats.people.friends'))).toBeVisible();
  await captureScreen(page, 'conversation/add-members');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('chatInfo.group.leave'));
  await captureScreen(page, 'conversation/leave-group');
  await pressSheetButton(page, t('chatInfo.group.leave'));
  await expect(
    page.getByText(t('chatInfo.group.notMember'), { exact: true }),
  ).toBeVisible();
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'conversation/former-member');
});

test('chat with a non-friend', async ({ server, createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  const pedro = await createUser('pedro');
  await pedro.account.api.PATCH('/me', { body: { displayName: LONG_NAME } });
  const chatId = await openDirectChat(pedro.account, ana.account);
  const phone = await openPhone(ana, { path: `chats/${chatId}` });
  const { page } = phone;
  await expect(page.getByText(t('conversation.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'conversation/empty');

  await sendText(pedro.account, chatId, 'Oi, Ana! Sou o primo da Carla.');
  await addDevices(server, pedro.login, ['Galaxy S24']);
  await sendMessage(page, t, 'Oi, Pedro!');
  await expect(page.getByText(t('conversation.verify'))).toBeVisible();
  await captureScreen(page, 'conversation/non-friend-new-device');

  await phone.goOffline();
  await sendMessage(page, t, 'Te ligo mais tarde');
  await ana.account.api.PUT('/blocks/{userId}', {
    params: { path: { userId: pedro.account.userId } },
  });
  await phone.goOnline();
  await expect(page.getByText(t('conversation.failure.blocked'))).toBeVisible();
  await captureScreen(page, 'conversation/blocked-with-failure');
});

test('new phone', async ({ server, createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const chatId = await openDirectChat(bruno.account, ana.account);
  await sendText(bruno.account, chatId, 'Mensagem antiga');
  const phone = await openPhone(null);
  const { page } = phone;
  await pressButton(page, t('auth.welcome.signIn'));
  await submitSignIn(page, t, ana.login.email, ana.login.password);
  await expect(page.getByText(t('chats.row.earlierMessages'))).toBeVisible();

  await phone.goOffline();
  const corruptedId = await sendText(bruno.account, chatId, 'Oi');
  await sendText(bruno.account, chatId, 'Celular novo?');
  await server.queryDatabase(
    "UPDATE messages SET ciphertext = ciphertext || '\\x00' WHERE id = $1",
    [corruptedId],
  );
  await phone.goOnline();
  await openChat(page, 'Celular novo?');
  await expect(page.getByText(t('conversation.missingHistory'))).toBeVisible();
  await captureScreen(page, 'conversation/missing-history-and-unreadable');
});

test('conversation while loading and after a failure', async ({
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const chatId = await openDirectChat(ana.account, bruno.account);
  let failRequests;
  const hasFailed = new Promise((resolve) => (failRequests = resolve));
  const phone = await openPhone(ana);
  const { page } = phone;
  await page.route(/\/messages\?/, (route) =>
    hasFailed.then(() => route.abort()),
  );
  await phone.openPath(`chats/${chatId}`);
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'conversation/loading');

  failRequests();
  await expect(page.getByText(t('common.retry'))).toBeVisible();
  await captureScreen(page, 'conversation/error');

  await phone.openPath(`chats/${crypto.randomUUID()}`);
  await expect(page.getByText(t('conversation.notFoundTitle'))).toBeVisible();
  await captureScreen(page, 'conversation/not-found');
});
