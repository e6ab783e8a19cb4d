// The app's messaging services against the real server, without a browser.
import { range } from 'es-toolkit';

import {
  createGroupChat,
  deleteMessage,
  editMessage,
  listMessages,
  openDirectChat,
  sendPhotos,
  sendText,
  setReaction,
} from '../../dev/messaging/messaging-client';
import { expect, test } from '../support/fixtures';

async function listTexts(account, chatId) {
  const messages = await listMessages(account, chatId);
  return messages.flatMap(({ body }) => body.text ?? []);
}

test('the recipient decrypts an edit, a reaction, a reply and a deletion', async ({
  createUser,
}) => {
  const { account: ana } = await createUser('ana');
  const { account: bruno } = await createUser('bruno');
  const chatId = await openDirectChat(ana, bruno);

  const firstId = await sendText(ana, chatId, 'Oi');
  const secondId = await sendText(ana, chatId, 'Engano');
  await editMessage(ana, chatId, firstId, 'Olá');
  await setReaction(bruno, chatId, firstId, '👍');
  await deleteMessage(ana, chatId, secondId);
  await sendText(ana, chatId, 'Tudo bem?', firstId);

  expect(await listMessages(bruno, chatId)).toMatchObject([
    { body: { text: 'Olá' }, isEdited: true, reactions: [{ emoji: '👍' }] },
    { body: { type: 'deleted' } },
    { body: { text: 'Tudo bem?' }, quote: { body: { text: 'Olá' } } },
  ]);
});

test('the recipient downloads and decrypts a photo', async ({ createUser }) => {
  const { account: ana } = await createUser('ana');
  const { account: bruno } = await createUser('bruno');
  const chatId = await openDirectChat(ana, bruno);

  await sendPhotos(ana, chatId, ['beach']);

  const [message] = await listMessages(bruno, chatId);
  const uri = await bruno.media.getUri(message.body.attachments[0].source);
  expect(uri).toMatch(/^data:;base64,\/9j\//);
});

test('older pages reach back to the first message', async ({ createUser }) => {
  const { account: ana } = await createUser('ana');
  const { account: bruno } = await createUser('bruno');
  const chatId = await openDirectChat(ana, bruno);
  const firstId = await sendText(ana, chatId, '0');
  for (const index of range(1, 170)) {
    await sendText(ana, chatId, String(index));
  }

  ana.messaging.retainHistory(chatId);
  await ana.messaging.loadUntilMessage(chatId, firstId);

  expect(await listTexts(ana, chatId)).toEqual(range(170).map(String));
});

test('a send follows membership changes that its sender has not seen', async ({
  createUser,
}) => {
  const { account: ana } = await createUser('ana');
  const { account: bruno } = await createUser('bruno');
  const { account: carla } = await createUser('carla');
  const { account: diego } = await createUser('diego');
  const chatId = await createGroupChat(ana, 'Praia', [bruno, carla]);
  await sendText(bruno, chatId, 'Antes');

  await ana.messaging.removeMember(chatId, carla.userId);
  await ana.messaging.addMembers(chatId, [diego.userId]);
  await sendText(bruno, chatId, 'Depois');

  expect(await listTexts(carla, chatId)).toEqual(['Antes']);
  expect(await listTexts(diego, chatId)).toEqual(['Depois']);
});

test('the seed leaves Ana with two unread chats', async ({ seededUsers }) => {
  const { data } = await seededUsers.ana.account.api.GET('/conversations');

  const unreadCounts = data.items.map(({ unreadCount }) => unreadCount);
  expect(unreadCounts.filter(Boolean)).toEqual([3, 5]);
});
