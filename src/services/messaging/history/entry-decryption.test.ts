import {
  getRows,
  startMessagingScenario,
} from '@test/messaging/messaging-scenario';
import { waitUntil } from '@test/wait-until';

let scenario;
let bruno;
let chatId;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  scenario = await startMessagingScenario({ hasFakeSocket: true });
  ({ bruno, chatId } = scenario);
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('shows a message that fails verification as unreadable, and the next one normally', async () => {
  await bruno.sendText(chatId, 'Um', { id: crypto.randomUUID() });
  await bruno.sendText(chatId, 'Dois');
  await scenario.waitForSync();

  expect(scenario.getTexts()).toEqual(['[unreadable]', 'Dois']);
});

it('does not attribute a message to a user who did not sign it', async () => {
  await bruno.sendText(chatId, 'Oi', { senderId: scenario.account.userId });
  await scenario.waitForSync();

  expect(scenario.getTexts()).toEqual(['[unreadable]']);
});

it.each([
  ['text', { text: 42 }],
  ['text', { text: 'a'.repeat(4001) }],
  ['media', { text: '', attachments: [] }],
  ['media', { text: '', attachments: [{ file: { ref: '../me' } }] }],
])('shows malformed %s content as unreadable (%#)', async (kind, content) => {
  await bruno.sendContent(chatId, kind, content);
  await scenario.waitForSync();

  expect(scenario.getTexts()).toEqual(['[unreadable]']);
});

it('ignores an edit by someone other than the author', async () => {
  const messageId = scenario.actions.sendText('Oi');
  await scenario.waitForQueue();

  await bruno.editMessage(chatId, messageId, 'Tchau');
  await scenario.waitForSync();

  expect(scenario.getTexts()).toEqual(['Oi']);
});

it("keeps only a user's latest reaction", async () => {
  const messageId = await bruno.sendText(chatId, 'Oi');

  await bruno.setReaction(chatId, messageId, '👍');
  await bruno.setReaction(chatId, messageId, '❤️');
  await scenario.waitForSync();

  expect(scenario.getMessages()[0].reactions).toEqual([
    { emoji: '❤️', userIds: ['user-bruno'], isOwn: false },
  ]);
});

it('passes a server entry through as a reference', async () => {
  const groupId = scenario.chats.createGroup('Praia', [bruno, scenario.app]);
  await scenario.waitForSync(groupId);

  expect(scenario.getMessages(groupId)[0].body).toEqual({
    type: 'reference',
    reference: { type: 'system', event: 'group_created', userIds: [] },
  });
});

it('shows one row on a new phone for all that it cannot read', async () => {
  await bruno.sendText(chatId, 'Um');
  await bruno.sendText(chatId, 'Dois');
  const newPhone = await scenario.createApp().signIn();

  await bruno.sendText(chatId, 'Três');
  await waitUntil(() => getRows(newPhone, chatId).at(-1)?.type === 'message');
  await newPhone.messaging.syncHistory(chatId);

  expect(getRows(newPhone, chatId).map(({ type }) => type)).toEqual([
    'missing-history',
    'day',
    'message',
  ]);
});
