import { startMessagingScenario } from '@test/messaging/messaging-scenario';

let scenario;

beforeEach(async () => {
  scenario = await startMessagingScenario({ hasFakeSocket: true });
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

function receiveTyping() {
  scenario.app.socket.receive('conversation:typing', {
    conversationId: scenario.chatId,
    userId: 'user-bruno',
  });
}

function getTypingUserIds() {
  const { typingUserIds } = scenario.account.messaging.store.getState();
  return typingUserIds[scenario.chatId];
}

it('shows a user as typing for five seconds', () => {
  receiveTyping();

  jest.advanceTimersByTime(4999);
  expect(getTypingUserIds()).toEqual(['user-bruno']);

  jest.advanceTimersByTime(1);
  expect(getTypingUserIds()).toEqual([]);
});

it('stops showing a user as typing when their message arrives', async () => {
  receiveTyping();

  await scenario.bruno.sendText(scenario.chatId, 'Oi');

  expect(getTypingUserIds()).toEqual([]);
});

it('emits at most one typing event in three seconds', () => {
  for (let keystroke = 0; keystroke < 40; keystroke += 1) {
    scenario.account.messaging.notifyTyping(scenario.chatId);
    jest.advanceTimersByTime(100);
  }

  expect(
    scenario.app.socket.getEmittedPayloads('conversation:typing'),
  ).toHaveLength(2);
});
