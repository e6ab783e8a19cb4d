import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import {
  choosePhotos,
  expectStatus,
  getMessage,
  openMessageActions,
  sendMessage,
} from '../support/chats';
import { expect, test as base } from '../support/fixtures';

const TEXT = 'Vamos à praia?';

/** Ana has sent `TEXT`, and both she and Bruno have the chat open. */
const test = base.extend({
  pages: async ({ createUser, openPhone }, use) => {
    const ana = await createUser('ana');
    const bruno = await createUser('bruno');
    const chatId = await openDirectChat(ana.account, bruno.account);
    await sendText(ana.account, chatId, TEXT);
    const options = { path: `chats/${chatId}` };
    const { page: anaPage } = await openPhone(ana, options);
    const { page: brunoPage } = await openPhone(bruno, options);
    await expectStatus(getMessage(anaPage, TEXT), 'Read');

    await use({ anaPage, brunoPage });
  },
});

test('a reply shows its quote', async ({
  pages: { anaPage, brunoPage },
  t,
}) => {
  await openMessageActions(brunoPage, TEXT);
  await pressSheetButton(brunoPage, 'Reply');

  await sendMessage(brunoPage, t, 'Bora');

  await expect(getMessage(anaPage, 'Bora')).toContainText(`You${TEXT}`);
});

test('a swipe starts a reply', async ({ pages: { brunoPage } }) => {
  const { x, y, height } = await getMessage(brunoPage, TEXT).boundingBox();

  await brunoPage.mouse.move(x + 200, y + height / 2);
  await brunoPage.mouse.down();
  await brunoPage.mouse.move(x + 320, y + height / 2, { steps: 10 });
  await brunoPage.mouse.up();

  await expect(brunoPage.getByText('Replying to Ana Souza')).toBeVisible();
});

test('a reaction appears and disappears', async ({
  pages: { anaPage, brunoPage },
}) => {
  const reaction = { name: '1 reaction: 👍' };
  await openMessageActions(brunoPage, TEXT);

  await brunoPage.getByRole('checkbox', { name: 'React with 👍' }).click();
  await expect(anaPage.getByRole('button', reaction)).toBeVisible();
  await brunoPage.getByRole('button', reaction).click();
  await brunoPage.getByRole('button', { name: 'Tap to remove' }).click();

  await expect(anaPage.getByRole('button', reaction)).toBeHidden();
});

test('an edit replaces the text', async ({ pages: { anaPage, brunoPage } }) => {
  await openMessageActions(anaPage, TEXT);
  await pressSheetButton(anaPage, 'Edit');

  await fillField(anaPage, 'Message', 'Vamos à serra?');
  await pressButton(anaPage, 'Save edit');

  await expect(getMessage(brunoPage, 'Vamos à serra?')).toContainText('edited');
  await expect(getMessage(brunoPage, TEXT)).toBeHidden();
});

test('a deletion leaves a tombstone and no ciphertext', async ({
  server,
  pages: { anaPage, brunoPage },
}) => {
  await openMessageActions(anaPage, TEXT);

  await pressSheetButton(anaPage, 'Delete for everyone');
  await pressSheetButton(anaPage, 'Delete');

  await expect(getMessage(brunoPage, 'This message was deleted')).toBeVisible();
  expect(
    await server.queryDatabase(
      'SELECT id FROM messages WHERE ciphertext IS NOT NULL',
    ),
  ).toEqual([]);
});

test('a photo is shown to the recipient, but its stored bytes are not an image', async ({
  server,
  pages: { anaPage, brunoPage },
  t,
}) => {
  await pressButton(anaPage, 'Attach');
  await choosePhotos(anaPage, t, ['beach']);

  await sendMessage(anaPage, t, 'Cheguei!');

  const image = getMessage(brunoPage, 'Cheguei!').locator('img').last();
  await expect
    .poll(() => image.evaluate((element) => element.naturalWidth))
    .toBeGreaterThan(100);

  const storedFiles = readdirSync(server.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
  expect(storedFiles).toHaveLength(2);
  for (const bytes of storedFiles) {
    expect(bytes.toString('hex', 0, 3)).not.toBe('ffd8ff');
    expect(bytes.includes('JFIF')).toBe(false);
  }
});
