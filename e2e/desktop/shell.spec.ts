import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import {
  createGroupChat,
  listMessages,
  sendText,
} from '../../dev/messaging/messaging-client';
import { getSeedPhotoPath } from '../../dev/seed/seed-photos';
import { shareMoment } from '../../dev/seed/share-moment';
import { pressButton } from '../support/auth';
import {
  expectStatus,
  getMessage,
  openChat,
  sendMessage,
} from '../support/chats';
import { dispatchFiles } from '../support/desktop';
import { expect, test } from './fixtures';

const PHOTO = { path: getSeedPhotoPath('beach'), type: 'image/jpeg' };
const VIDEO = {
  path: path.join(__dirname, '../media/files/rotated-with-gps.mov'),
  type: 'video/quicktime',
};

test('Back and Forward follow the chats and sections that were opened', async ({
  ana,
  bruno,
  chatId,
  createUser,
  openDesktop,
}) => {
  const carla = await createUser('carla');
  const groupId = await createGroupChat(ana.account, 'Praia', [
    bruno.account,
    carla.account,
  ]);
  const { page } = await openDesktop(ana);
  await openChat(page, 'Bruno Lima');
  await expect(page).toHaveURL(new RegExp(`/app/chats/${chatId}$`));
  await openChat(page, 'Praia');
  await expect(page).toHaveURL(new RegExp(`/app/chats/${groupId}$`));
  await page.getByRole('tab', { name: 'Moments' }).click();
  await expect(page).toHaveURL(/\/app\/moments$/);

  await page.goBack();
  await expect(page.getByRole('main').getByText('3 members')).toBeVisible();
  await page.goBack();
  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();
  await page.goForward();
  await page.goForward();
  await expect(page.getByText('No Moments yet')).toBeVisible();
});

test('Back returns to the previous section, also after a reload', async ({
  ana,
  openDesktop,
}) => {
  const { page, restart } = await openDesktop(ana);
  await page.getByRole('tab', { name: 'Moments' }).click();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();

  await page.goBack();
  await expect(page.getByText('No Moments yet')).toBeVisible();
  await restart();
  await expect(page.getByText('No Moments yet')).toBeVisible();
  await page.goBack();

  await expect(page.getByText('Choose a chat')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/chats$/);
});

test('a search result opens with the keyboard', async ({
  ana,
  chatId: _chatId,
  openDesktop,
}) => {
  const { page } = await openDesktop(ana);
  await expect(page.getByText('Bruno Lima')).toBeVisible();

  await page.keyboard.press('Control+k');
  await page.keyboard.type('bruno');
  await page.getByRole('button', { name: /Bruno Lima/ }).press('Enter');

  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();
});

test("a Moment's URL opens it beside the feed", async ({
  ana,
  bruno,
  openDesktop,
}) => {
  const moment = await shareMoment(bruno.account, { caption: 'Pôr do sol' });

  const { page } = await openDesktop(ana, { path: `moments/${moment.id}` });

  await expect(page.getByRole('main').getByText('Pôr do sol')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Moments', selected: true }),
  ).toBeVisible();
});

test('the keyboard alone opens a chat, sends two lines and closes it', async ({
  ana,
  bruno,
  chatId,
  openDesktop,
}) => {
  const { page } = await openDesktop(ana);
  await expect(page.getByText('Bruno Lima')).toBeVisible();

  await page.keyboard.press('Alt+ArrowDown');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused();
  await page.keyboard.type('Um');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Dois');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');

  await expect(page.getByText('Choose a chat')).toBeVisible();
  await expect
    .poll(async () => (await listMessages(bruno.account, chatId)).at(-1)?.body)
    .toEqual({ type: 'text', text: 'Um\nDois' });
});

test('Escape closes a dialog and leaves the chat open', async ({
  ana,
  chatId,
  openDesktop,
}) => {
  const { page } = await openDesktop(ana, { path: `chats/${chatId}` });
  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();
  await page.keyboard.press('Control+/');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();
});

test("a message's hover action starts a reply", async ({
  ana,
  chatId,
  openDesktop,
  t,
}) => {
  const { page } = await openDesktop(ana, { path: `chats/${chatId}` });
  const message = getMessage(page, 'Mensagem antiga');

  await message.hover();
  await message.getByRole('button', { name: t('desktop.hover.reply') }).click();
  await sendMessage(page, t, 'Resposta');

  await expect(getMessage(page, 'Resposta')).toContainText('Mensagem antiga');
});

test("the mouse selects a message's text", async ({
  ana,
  chatId,
  openDesktop,
}) => {
  const { page } = await openDesktop(ana, { path: `chats/${chatId}` });
  const text = getMessage(page, 'Mensagem antiga').getByText('Mensagem antiga');

  await text.dblclick({ position: { x: 30, y: 12 } });

  expect(await page.evaluate(() => String(getSelection()))).toBe('Mensagem');
});

test('a pasted photo and a dropped video are sent', async ({
  ana,
  chatId,
  openDesktop,
  t,
}) => {
  const { page } = await openDesktop(ana, { path: `chats/${chatId}` });
  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();

  await dispatchFiles(page, 'paste', [PHOTO]);
  await dispatchFiles(page, 'drop', [VIDEO]);
  await sendMessage(page, t, 'Olha');

  const message = getMessage(page, 'Olha');
  await expectStatus(message, 'Delivered');
  await message.getByRole('button', { name: /^Video/ }).click();
  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((video: HTMLVideoElement) => video.readyState),
    )
    .toBeGreaterThan(0);
});

test('a dropped photo becomes a Moment', async ({ ana, openDesktop }) => {
  const { page } = await openDesktop(ana, { path: 'moments' });
  await expect(page.getByText('No Moments yet')).toBeVisible();

  await dispatchFiles(page, 'drop', [PHOTO]);
  await pressButton(page, 'Share');

  await expect(page.getByRole('article')).toBeVisible();
});

test('a message raises a browser notification while the window is not focused', async ({
  ana,
  bruno,
  chatId,
  openDesktop,
}) => {
  const { page } = await openDesktop(ana, { permissions: ['notifications'] });
  await expect(page.getByText('Mensagem antiga')).toBeVisible();
  const notifications = await page.evaluateHandle(() => {
    const created: { title: string; body: string }[] = [];
    document.hasFocus = () => false;
    window.Notification = class extends Notification {
      constructor(title: string, options: NotificationOptions) {
        super(title, options);
        created.push({ title: this.title, body: this.body });
      }
    };
    return created;
  });

  await sendText(bruno.account, chatId, 'Chegou?');

  await expect
    .poll(() => notifications.jsonValue())
    .toEqual([{ title: 'Bruno Lima', body: 'Chegou?' }]);
});

test('the shell fits 800 px and has no accessibility violation', async ({
  ana,
  chatId,
  openDesktop,
}) => {
  const { page } = await openDesktop(ana, {
    path: `chats/${chatId}`,
    width: 800,
  });
  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();

  expect(violations).toEqual([]);
  await expect(
    page.getByRole('button', { name: 'Send', exact: true }),
  ).toBeInViewport({ ratio: 1 });
});
