import { startMessagingScenario } from '@test/messaging/messaging-scenario';
import { range } from 'es-toolkit';

let scenario;

beforeEach(async () => {
  scenario = await startMessagingScenario({ hasFakeSocket: true });
});

async function restartOffline() {
  scenario.setOnline(false);
  await scenario.restartApp();
  await scenario.account.messaging.restoreHistory(scenario.chatId);
}

/** Puts decrypted messages in the store directly, as encrypting 10,000 would take seconds. */
function storeHistories({ chatCount, messageCount, textLength }) {
  const { store } = scenario.account.messaging;
  const messages = range(messageCount).map((index) => ({
    id: crypto.randomUUID(),
    sequenceNumber: index + 1,
    senderId: 'user-bruno',
    createdAt: '2026-03-01T12:00:00Z',
    content: { type: 'text', text: String(index).padStart(textLength, 'a') },
  }));
  const history = {
    messages,
    quotedMessages: [],
    nextBefore: null,
    coveredSequenceNumber: messageCount,
  };

  for (const id of [scenario.chatId, ...range(1, chatCount).map(String)]) {
    store.setState(({ conversations, histories }) => ({
      conversations: {
        ...conversations,
        [id]: { ...scenario.getConversation(), id },
      },
      histories: { ...histories, [id]: { ...history } },
    }));
  }
}

it('shows a chat after an offline restart, though it was never opened', async () => {
  await scenario.bruno.sendText(scenario.chatId, 'Um');
  await scenario.bruno.sendText(scenario.chatId, 'Dois');
  await scenario.waitForSync();

  await restartOffline();

  expect(scenario.getMessages()).toMatchObject([
    { body: { text: 'Um' }, sender: { displayName: 'Bruno Lima' } },
    { body: { text: 'Dois' } },
  ]);
});

it('does not restore the text of a deleted message', async () => {
  const messageId = await scenario.bruno.sendText(scenario.chatId, 'Um');
  await scenario.waitForSync();
  await scenario.restartApp();
  scenario.bruno.deleteMessage(scenario.chatId, messageId);
  await scenario.waitForSync();

  await restartOffline();

  expect(scenario.getTexts()).toEqual(['[deleted]']);
});

it('keeps the newest 150 of 10,000 messages', async () => {
  storeHistories({ chatCount: 1, messageCount: 10_000, textLength: 0 });

  await restartOffline();

  expect(scenario.getTexts()).toEqual(range(9850, 10_000).map(String));
});

it('keeps the list and the queue when 10,000 long messages overflow the storage', async () => {
  scenario.setOnline(false);
  scenario.actions.sendText('Oi');
  storeHistories({ chatCount: 50, messageCount: 200, textLength: 1000 });

  await restartOffline();

  const { conversations } = scenario.account.messaging.store.getState();
  expect(Object.keys(conversations)).toHaveLength(50);
  expect(scenario.getTexts().at(-1)).toBe('Oi');
});
