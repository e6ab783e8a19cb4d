import { startMessagingScenario } from '@test/messaging/messaging-scenario';
import { waitUntil } from '@test/wait-until';

import { setDraft } from '../drafts';

let scenario;

beforeEach(async () => {
  scenario = await startMessagingScenario();
});

describe('a change to a sent message', () => {
  let messageId;

  beforeEach(async () => {
    messageId = scenario.actions.sendText('Oi');
    await scenario.waitForQueue();
  });

  it('shows an edit before it is sent', () => {
    scenario.actions.editMessage(messageId, 'Olá');

    expect(scenario.getMessages()).toMatchObject([
      { body: { text: 'Olá' }, isEdited: true },
    ]);
  });

  it('shows a reaction before it is sent', () => {
    scenario.actions.setReaction(messageId, '👍');

    expect(scenario.getMessages()[0].reactions).toEqual([
      { emoji: '👍', userIds: ['user-ana'], isOwn: true },
    ]);
  });

  it('shows a deletion before it is sent', () => {
    scenario.actions.deleteMessage(messageId);

    expect(scenario.getTexts()).toEqual(['[deleted]']);
  });

  it('reaches the recipient encrypted', async () => {
    scenario.actions.editMessage(messageId, 'Olá');
    scenario.actions.setReaction(messageId, '👍');
    await scenario.waitForQueue();

    expect(await scenario.bruno.readContents(scenario.chatId)).toEqual([
      { kind: 'text', text: 'Oi' },
      { kind: 'edit', text: 'Olá' },
      { kind: 'reaction', emoji: '👍' },
    ]);
  });

  it('is rolled back and reported when the server refuses it', async () => {
    const handleFailure = jest.fn();
    scenario.account.messaging.onChangeFailure(handleFailure);
    scenario.server.sendFaults.push('user_unavailable');

    scenario.actions.editMessage(messageId, 'Olá');
    await scenario.waitForQueue();

    expect(scenario.getTexts()).toEqual(['Oi']);
    expect(handleFailure.mock.calls).toEqual([['edit']]);
  });
});

it('sends an edit of a failed message only after its retry', async () => {
  scenario.server.sendFaults.push('user_unavailable');
  const messageId = scenario.actions.sendText('Oi');
  await scenario.waitForQueue();
  scenario.actions.editMessage(messageId, 'Olá');

  scenario.actions.retryMessage(messageId);
  await scenario.waitForQueue();

  expect(await scenario.bruno.readContents(scenario.chatId)).toEqual([
    { kind: 'text', text: 'Oi' },
    { kind: 'edit', text: 'Olá' },
  ]);
});

it('never sends a message that was deleted while queued', async () => {
  scenario.setOnline(false);
  scenario.actions.deleteMessage(scenario.actions.sendText('Oi'));

  scenario.setOnline(true);
  await scenario.waitForQueue();

  expect(scenario.server.sendRequests).toEqual([]);
  expect(scenario.getTexts()).toEqual([]);
});

it('discards a refused message without a request', async () => {
  scenario.server.sendFaults.push('not_member');
  const messageId = scenario.actions.sendText('Oi');
  await scenario.waitForQueue();

  scenario.actions.deleteMessage(messageId);

  expect(scenario.account.messaging.queueStore.getState().items).toEqual([]);
});

it('deletes a queued message that the server stored without an ack', async () => {
  scenario.server.sendFaults.push('lose_ack');
  const messageId = scenario.actions.sendText('Oi');
  await waitUntil(() => !scenario.account.socket.isConnected());

  scenario.actions.deleteMessage(messageId);
  await scenario.waitForQueue();

  expect(await scenario.bruno.readContents(scenario.chatId)).toEqual([]);
});

describe('a draft', () => {
  function getDrafts() {
    return scenario.account.messaging.store.getState().drafts;
  }

  beforeEach(() => {
    const { store } = scenario.account.messaging;
    setDraft(store, scenario.chatId, 'Amanhã');
    setDraft(store, 'other-chat', 'Depois');
  });

  it('stays with its conversation across a restart', async () => {
    await scenario.restartApp();

    expect(getDrafts()).toEqual({
      [scenario.chatId]: 'Amanhã',
      'other-chat': 'Depois',
    });
  });

  it('is gone after sending', async () => {
    scenario.actions.sendText('Amanhã');

    await scenario.restartApp();

    expect(getDrafts()).toEqual({ 'other-chat': 'Depois' });
  });
});
