import { startMessagingScenario } from '@test/messaging/messaging-scenario';

import { searchChats } from './chat-search';

let scenario;
let messageId;

beforeEach(async () => {
  scenario = await startMessagingScenario({ hasFakeSocket: true });
  await scenario.bruno.sendText(scenario.chatId, 'Desconto de 50%');
  messageId = await scenario.bruno.sendText(scenario.chatId, 'O João chegou');
  await scenario.waitForSync();
});

function search(query) {
  const { userId, messaging } = scenario.account;
  const state = messaging.store.getState();
  return searchChats({ ownUserId: userId, state, queuedItems: [] }, query);
}

function searchTexts(query) {
  return search(query).messages.map(({ message }) => message.body.text);
}

it.each(['joao', 'JOÃO', ' chegou  joão ', 'Joa\u0303o'])(
  'finds a message by "%s"',
  (query) => {
    expect(searchTexts(query)).toEqual(['O João chegou']);
  },
);

it('treats % as text', () => {
  expect(searchTexts('%')).toEqual(['Desconto de 50%']);
});

it.each(['LIMA', '@bruno'])('finds a chat by "%s"', (query) => {
  expect(search(query).chats).toMatchObject([{ title: 'Bruno Lima' }]);
});

it('finds nothing for a blank query', () => {
  expect(search('  ')).toEqual({ chats: [], messages: [] });
});

it('does not find the text that an edit replaced', async () => {
  await scenario.bruno.editMessage(scenario.chatId, messageId, 'A Ana chegou');
  await scenario.waitForSync();

  expect(searchTexts('joao')).toEqual([]);
});
