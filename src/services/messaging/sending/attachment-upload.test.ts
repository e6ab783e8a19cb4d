import { errorResponse } from '@test/fake-api';
import { startMessagingScenario } from '@test/messaging/messaging-scenario';
import { waitUntil } from '@test/wait-until';

const JPEG_DATA_URI = 'data:;base64,/9j/2Q==';

let scenario;
let photo;

beforeEach(async () => {
  scenario = await startMessagingScenario();
  photo = await scenario.preparePhoto();
});

async function getReceivedKinds() {
  const contents = await scenario.bruno.readContents(scenario.chatId);
  return contents.map(({ kind, text }) => `${kind}:${text}`);
}

function getUploadCount() {
  return scenario.app.api.getRequests('POST', '/media').length;
}

function listStagedFiles() {
  return scenario.app.platform.media.stagingStore.listFiles();
}

it('sends a queued photo and two texts in that order', async () => {
  scenario.setOnline(false);
  scenario.actions.sendMedia([photo], 'Foto');
  scenario.actions.sendText('Um');
  scenario.actions.sendText('Dois');

  scenario.setOnline(true);
  await scenario.waitForQueue();

  expect(await getReceivedKinds()).toEqual([
    'media:Foto',
    'text:Um',
    'text:Dois',
  ]);
});

it('sends the texts behind a permanently rejected photo', async () => {
  scenario.app.api.on('POST', '/media', () =>
    errorResponse(413, 'media_too_large'),
  );

  scenario.actions.sendMedia([photo], 'Foto');
  scenario.actions.sendText('Um');
  await scenario.waitForQueue();

  expect(await getReceivedKinds()).toEqual(['text:Um']);
  expect(scenario.getMessages().at(-1).failure).toBe('attachment-rejected');
});

it('uploads only ciphertext', async () => {
  scenario.actions.sendMedia([photo], '');
  await scenario.waitForQueue();

  const storedFiles = [...scenario.chats.files.values()];
  expect(storedFiles).toHaveLength(2);
  for (const bytes of storedFiles) {
    expect(Buffer.from(bytes).toString('hex')).not.toContain('ffd8ffd9');
  }
});

it('shows its own photo offline, without a download', async () => {
  scenario.actions.sendMedia([photo], '');
  await scenario.waitForQueue();
  scenario.setOnline(false);

  const { source } = scenario.getMessages()[0].body.attachments[0];

  expect(await scenario.account.media.getUri(source)).toBe(JPEG_DATA_URI);
});

it('downloads and decrypts a received photo', async () => {
  await scenario.bruno.sendPhoto(scenario.chatId);
  await scenario.waitForSync();

  const { source } = scenario.getMessages()[0].body.attachments[0];

  expect(await scenario.account.media.getUri(source)).toBe(JPEG_DATA_URI);
});

it('erases the cached files of a deleted photo', async () => {
  const { bruno, chatId, account } = scenario;
  const messageId = await bruno.sendPhoto(chatId);
  await scenario.waitForSync();
  await account.media.getUri(
    scenario.getMessages()[0].body.attachments[0].source,
  );

  bruno.deleteMessage(chatId, messageId);
  await scenario.waitForSync();

  expect(await account.media.cache.listGroups()).toEqual([]);
});

it('reports progress up to 1', async () => {
  const fractions = new Set();
  const messageId = scenario.actions.sendMedia([photo], '');
  scenario.account.messaging.queueStore.subscribe(({ uploadProgress }) =>
    fractions.add(uploadProgress[messageId]),
  );

  await scenario.waitForQueue();

  expect([...fractions]).toEqual([0.5, 1, undefined]);
});

it('does not upload again when only the message is retried', async () => {
  scenario.server.sendFaults.push('internal_error');

  scenario.actions.sendMedia([photo], '');
  await scenario.waitForQueue();

  expect(getUploadCount()).toBe(2);
});

it('uploads again when the uploads have expired', async () => {
  scenario.server.sendFaults.push('media_unavailable');

  scenario.actions.sendMedia([photo], '');
  await scenario.waitForQueue();

  expect(getUploadCount()).toBe(4);
});

it('deletes the staged files after sending', async () => {
  scenario.actions.sendMedia([photo], '');
  await scenario.waitForQueue();

  expect(await listStagedFiles()).toEqual([]);
});

it('cancels an upload in progress and goes on to the next message', async () => {
  scenario.app.api.on('POST', '/media', () => new Promise(() => undefined));
  const messageId = scenario.actions.sendMedia([photo], '');
  scenario.actions.sendText('Um');
  await waitUntil(() => getUploadCount() === 1);

  scenario.actions.deleteMessage(messageId);
  await scenario.waitForQueue();

  expect(scenario.getTexts()).toEqual(['Um']);
  expect(await listStagedFiles()).toEqual([]);
});
