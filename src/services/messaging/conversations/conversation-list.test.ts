import { startMessagingScenario } from '@test/messaging/messaging-scenario';
import { waitUntil } from '@test/wait-until';

let scenario;
let bruno;
let chatId;

beforeEach(async () => {
  scenario = await startMessagingScenario({ hasFakeSocket: true });
  ({ bruno, chatId } = scenario);
});

function getServerMarkers() {
  const { backend } = scenario.chats;
  const { delivered, read } = backend.getMembership('user-ana', chatId).member;
  return { delivered, read };
}

describe('with two unread messages', () => {
  beforeEach(async () => {
    await bruno.sendText(chatId, 'Um');
    await bruno.sendText(chatId, 'Dois');
    await scenario.waitForSync();
  });

  it('counts them', () => {
    expect(scenario.getConversation().unreadCount).toBe(2);
  });

  it('reports them as delivered but not read', async () => {
    await waitUntil(() => getServerMarkers().delivered === 2);

    expect(getServerMarkers()).toEqual({ delivered: 2, read: 0 });
  });

  it('does not count a repeated event', async () => {
    const { backend } = scenario.chats;
    const device = backend.devices.get(scenario.account.deviceId);
    const [message] = backend.getView(device, chatId).getChanges(1, 1).messages;

    scenario.app.socket.receive('message:new', message);
    await bruno.sendText(chatId, 'Três');
    await scenario.waitForSync();

    expect(scenario.getConversation().unreadCount).toBe(3);
  });

  it('does not count one that is deleted', async () => {
    bruno.deleteMessage(chatId, scenario.getMessages()[0].id);

    await waitUntil(() => scenario.getConversation().unreadCount !== 2);

    expect(scenario.getConversation().unreadCount).toBe(1);
  });

  it('clears the count when another device of the account reads', async () => {
    const desktop = await scenario.chats.addPeer({ id: 'user-ana' });

    desktop.sendMarker(chatId, 'read');

    expect(scenario.getConversation().unreadCount).toBe(0);
  });

  it('does not raise the count for a late, older read marker', () => {
    for (const lastReadSequenceNumber of [2, 1]) {
      scenario.app.socket.receive('conversation:read', {
        conversationId: chatId,
        lastReadSequenceNumber,
      });
    }

    expect(scenario.getConversation()).toMatchObject({
      unreadCount: 0,
      lastReadSequenceNumber: 2,
    });
  });

  it('sends a read marker that was set offline, after a restart', async () => {
    scenario.setOnline(false);
    scenario.account.messaging.markRead(chatId);
    await scenario.restartApp();

    scenario.setOnline(true);
    await waitUntil(() => getServerMarkers().read === 2);

    expect(scenario.getConversation().unreadCount).toBe(0);
  });
});

it.each(['delivered', 'read'])('shows an own message as %s', async (status) => {
  scenario.actions.sendText('Oi');
  await scenario.waitForQueue();

  bruno.sendMarker(chatId, status);

  expect(scenario.getMessages()[0].status).toBe(status);
});

it('loads every page of the list', async () => {
  const preview = { messages: [], users: [] };
  const conversation = { ...scenario.getConversation(), preview };
  scenario.app.api.on('GET', '/conversations', ({ query }) => ({
    items: [{ ...conversation, id: query.cursor ?? 'first' }],
    nextCursor: query.cursor ? null : 'second',
  }));

  await scenario.account.messaging.refreshList();

  const { conversations } = scenario.account.messaging.store.getState();
  expect(Object.keys(conversations)).toEqual([chatId, 'first', 'second']);
});
