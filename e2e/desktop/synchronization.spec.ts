import { sendText } from '../../dev/messaging/messaging-client';
import { shareMoment } from '../../dev/seed/share-moment';
import { pressButton } from '../support/auth';
import {
  expectStatus,
  getMessage,
  openChat,
  sendMessage,
} from '../support/chats';
import { getCard, setAudience } from '../support/moments';
import { expect, test } from './fixtures';

test('an audience change arrives live', async ({ ana, bruno, openDesktop }) => {
  const moment = await shareMoment(bruno.account, {
    caption: 'Surpresa',
    audience: 'only_me',
  });
  const { page } = await openDesktop(ana, { path: 'moments' });
  await expect(page.getByText('No Moments yet')).toBeVisible();

  await setAudience(bruno.account, moment, 'friends');
  await expect(getCard(page, 'Surpresa')).toBeVisible();

  await setAudience(bruno.account, moment, 'only_me', 2);
  await expect(getCard(page, 'Surpresa')).toHaveCount(0);
});

test("reading on the desktop clears the phone's count and the title's", async ({
  ana,
  chatId: _chatId,
  openDesktop,
  openPhone,
}) => {
  const { page: desktop } = await openDesktop(ana);
  const { page: phone } = await openPhone(ana);
  await expect(desktop).toHaveTitle('(1) Ciranda');
  await expect(phone.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();

  await openChat(desktop, 'Bruno Lima');

  await expect(desktop).toHaveTitle('Ciranda');
  await expect(
    phone.getByRole('tab', { name: 'Chats', exact: true }),
  ).toBeVisible();
});

test('a message queued before the recipient linked a desktop reaches both devices', async ({
  ana,
  bruno,
  chatId,
  openDesktop,
  openPhone,
  t,
}) => {
  const path = `chats/${chatId}`;
  const sender = await openPhone(bruno, { path });
  await expect(getMessage(sender.page, 'Mensagem antiga')).toBeVisible();
  await sender.goOffline();
  await sendMessage(sender.page, t, 'Na fila');
  const { page: desktop } = await openDesktop(ana, {
    path,
    transferHistory: false,
  });
  const { page: phone } = await openPhone(ana, { path });

  await sender.goOnline();

  await expect(getMessage(desktop, 'Na fila')).toBeVisible();
  await expect(getMessage(phone, 'Na fila')).toBeVisible();
});

test('cached chats stay readable offline, and a reply is sent on reconnection', async ({
  ana,
  chatId,
  openDesktop,
  t,
}) => {
  const { page, goOffline, goOnline } = await openDesktop(ana, {
    path: `chats/${chatId}`,
  });
  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();
  await page.keyboard.press('Escape');

  await goOffline();
  await openChat(page, 'Bruno Lima');
  await expect(getMessage(page, 'Mensagem antiga')).toBeVisible();
  await sendMessage(page, t, 'Sem rede');
  await goOnline();

  await expectStatus(getMessage(page, 'Sem rede'), 'Delivered');
});

test('a second tab says that the app is open elsewhere, and can take over', async ({
  ana,
  bruno,
  chatId,
  openDesktop,
  t,
}) => {
  const { page: firstTab } = await openDesktop(ana, {
    path: `chats/${chatId}`,
  });
  await expect(getMessage(firstTab, 'Mensagem antiga')).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(secondTab.getByText(t('desktop.otherTab.title'))).toBeVisible();

  await pressButton(secondTab, 'Use it here');
  await sendText(bruno.account, chatId, 'Na segunda aba');

  await expect(getMessage(secondTab, 'Na segunda aba')).toBeVisible();
  await expect(firstTab.getByText(t('desktop.otherTab.title'))).toBeVisible();

  await secondTab.close();
  await expect(getMessage(firstTab, 'Na segunda aba')).toBeVisible();
});
