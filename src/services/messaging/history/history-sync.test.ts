import { errorResponse } from '@test/fake-api';
import { startMessagingScenario } from '@test/messaging/messaging-scenario';
import { range } from 'es-toolkit';

const MESSAGES_PATH = '/conversations/{conversationId}/messages';

let scenario;
let bruno;
let chatId;
let messaging;

beforeEach(async () => {
  scenario = await startMessagingScenario({ hasFakeSocket: true });
  ({ bruno, chatId } = scenario);
  messaging = scenario.account.messaging;
});

afterEach(() => {
  jest.restoreAllMocks();
});

/** Bruno sends the texts "0", "1" and so on. */
async function sendNumberedTexts(count) {
  const messageIds = [];
  for (const index of range(count)) {
    messageIds.push(await bruno.sendText(chatId, String(index)));
  }
  return messageIds;
}

it('shows a backlog of several pages and a live message once, in order', async () => {
  messaging.retainHistory(chatId);
  scenario.setOnline(false);
  await sendNumberedTexts(450);

  scenario.setOnline(true);
  await bruno.sendText(chatId, '450');
  await scenario.waitForSync();

  expect(scenario.getTexts()).toEqual(range(451).map(String));
});

it('fetches a message whose event was lost', async () => {
  const receive = jest.spyOn(scenario.app.socket, 'receive');
  receive.mockImplementationOnce(() => undefined);

  await sendNumberedTexts(2);
  await scenario.waitForSync();

  expect(scenario.getTexts()).toEqual(['0', '1']);
});

it('applies changes that happened while offline', async () => {
  const [firstId, secondId] = await sendNumberedTexts(2);
  await scenario.waitForSync();
  scenario.setOnline(false);
  await bruno.editMessage(chatId, firstId, 'Zero');
  bruno.deleteMessage(chatId, secondId);

  scenario.setOnline(true);
  await scenario.waitForSync();

  expect(scenario.getTexts()).toEqual(['Zero', '[deleted]']);
});

it('keeps the order when the device clock is two hours behind', async () => {
  const serverTime = new Date(Date.now() + 2 * 60 * 60 * 1000).toISOString();
  await bruno.sendText(chatId, 'Antes', { createdAt: serverTime });
  await scenario.waitForSync();

  scenario.actions.sendText('Depois');
  expect(scenario.getTexts()).toEqual(['Antes', 'Depois']);

  await scenario.waitForQueue();
  expect(scenario.getTexts()).toEqual(['Antes', 'Depois']);
});

it('learns the name of a sender whom it has not seen', async () => {
  const carla = await scenario.chats.addPeer({
    id: 'user-carla',
    displayName: 'Carla Dias',
  });
  const newChatId = scenario.chats.createDirectChat(carla, scenario.app);

  await carla.sendText(newChatId, 'Oi');
  await scenario.waitForSync(newChatId);

  expect(scenario.getMessages(newChatId)[0].sender.displayName).toBe(
    'Carla Dias',
  );
});

describe('with 260 messages, of which the newest 150 are loaded', () => {
  let messageIds;

  beforeEach(async () => {
    messageIds = await sendNumberedTexts(260);
    await scenario.waitForSync();
    messaging.retainHistory(chatId);
  });

  it('prepends an older page', async () => {
    await messaging.loadOlderPage(chatId);

    expect(scenario.getTexts()).toEqual(range(60, 260).map(String));
  });

  it('keeps the messages when an older page fails', async () => {
    scenario.app.api.on('GET', MESSAGES_PATH, () =>
      errorResponse(500, 'internal_error'),
    );

    await expect(messaging.loadOlderPage(chatId)).rejects.toThrow();

    expect(scenario.getTexts()).toHaveLength(150);
  });

  it('applies a deletion that overtakes the page of its target', async () => {
    const { backend } = scenario.chats;
    const device = backend.devices.get(scenario.account.deviceId);
    scenario.app.api.on('GET', MESSAGES_PATH, async ({ query }) => {
      const page = backend.getView(device, chatId).getPage(+query.before, 50);
      bruno.deleteMessage(chatId, messageIds[60]);
      await scenario.waitForSync();
      return page;
    });

    await messaging.loadOlderPage(chatId);

    expect(scenario.getTexts()[0]).toBe('[deleted]');
  });

  it('loads older pages until a message is present', async () => {
    const isFound = await messaging.loadUntilMessage(chatId, messageIds[3]);

    expect(isFound).toBe(true);
    expect(scenario.getTexts()).toEqual(range(260).map(String));
  });

  it('quotes a message from beyond the loaded pages', async () => {
    await bruno.sendText(chatId, 'Isso', { replyToId: messageIds[3] });
    await scenario.waitForSync();

    await messaging.loadQuotedMessage(chatId, messageIds[3]);

    expect(scenario.getMessages().at(-1).quote.body).toEqual({
      type: 'text',
      text: '3',
    });
  });
});
