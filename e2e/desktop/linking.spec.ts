import { sendPhotos, sendText } from '../../dev/messaging/messaging-client';
import { getSeedPhotoPath } from '../../dev/seed/seed-photos';
import { sendFillerTexts } from '../bench/support/large-chats';
import { pressButton, pressSheetButton } from '../support/auth';
import { getMessage, openChat, sendMessage } from '../support/chats';
import { dispatchFiles } from '../support/desktop';
import {
  confirmLink,
  getLinkCode,
  scanDesktop,
} from '../support/device-linking';
import { listStoredKeys } from '../support/indexed-db';
import { readQrCode, scanQrCode } from '../support/qr-code';
import { expect, test } from './fixtures';

test('a desktop linked with history reads earlier messages and media', async ({
  ana,
  bruno,
  chatId,
  openDesktop,
  openPhone,
  t,
}) => {
  await sendPhotos(bruno.account, chatId, ['beach'], 'Praia');
  const { page: desktop } = await openDesktop(null);
  const { page: phone } = await openPhone(ana, { path: 'me' });
  await pressButton(phone, 'Devices');

  await scanDesktop(phone, desktop, t);
  await expect(
    phone.getByRole('heading', { name: /^Link Chrome/ }),
  ).toBeVisible();
  await expect(desktop.getByText('Confirm on your phone')).toBeVisible();
  await confirmLink(phone, t);

  await openChat(desktop, 'Bruno Lima');
  await expect(getMessage(desktop, 'Mensagem antiga')).toBeVisible();
  await expect(
    getMessage(desktop, 'Praia').locator('img[src^="blob:"]').first(),
  ).toBeVisible();
});

test('a desktop linked without history explains the gap, and chats in both directions', async ({
  ana,
  bruno,
  chatId,
  openDesktop,
  openPhone,
  t,
}) => {
  const { page: desktop } = await openDesktop(null);
  const anaPhone = await openPhone(ana, { path: 'me/devices' });
  await scanDesktop(anaPhone.page, desktop, t);
  await anaPhone.page.getByRole('switch').click();
  await confirmLink(anaPhone.page, t);

  await openChat(desktop, 'Bruno Lima');
  await expect(desktop.getByText(t('desktop.missingHistory'))).toBeVisible();
  await expect(desktop.getByText('Mensagem antiga')).toHaveCount(0);

  await anaPhone.openPath(`chats/${chatId}`);
  await sendMessage(desktop, t, 'Do computador');
  await expect(getMessage(anaPhone.page, 'Do computador')).toBeVisible();
  await sendMessage(anaPhone.page, t, 'Do celular');
  await expect(getMessage(desktop, 'Do celular')).toBeVisible();
  await sendText(bruno.account, chatId, 'Do Bruno');
  await expect(getMessage(desktop, 'Do Bruno')).toBeVisible();
});

test('an interrupted transfer shows its progress and resumes after a restart', async ({
  ana,
  bruno,
  chatId,
  openDesktop,
  openPhone,
  t,
}) => {
  await ana.disconnect();
  await sendFillerTexts(bruno.account, chatId, 1249);
  const { page: desktop } = await openDesktop(null);
  const { page: phone, restart } = await openPhone(ana, { path: 'me/devices' });
  let storedBatchCount = 0;
  await phone.route('**/batch', (route) => {
    storedBatchCount += Number(route.request().method() === 'POST');
    return storedBatchCount > 1 ? route.abort() : route.continue();
  });
  await scanDesktop(phone, desktop, t);
  await confirmLink(phone, t);
  await expect(desktop.getByText('80%')).toBeVisible();

  await phone.unroute('**/batch');
  await restart();

  await expect(
    desktop.getByRole('progressbar', { name: t('devices.transfer.title') }),
  ).toHaveCount(0);
  await expect(
    desktop.getByRole('button', { name: /Bruno Lima.*Mensagem/ }),
  ).toBeVisible();
});

test('an expired code is replaced, and refused with a message', async ({
  ana,
  openDesktop,
  openPhone,
  server,
  t,
}) => {
  const { page: desktop } = await openDesktop(null);
  const { page: phone } = await openPhone(ana, { path: 'me/devices' });
  const expiredCode = await readQrCode(getLinkCode(desktop, t));

  await server.queryDatabase(
    "UPDATE device_links SET expires_at = '2000-01-01'",
  );

  await expect
    .poll(() => readQrCode(getLinkCode(desktop, t)))
    .not.toBe(expiredCode);
  await pressButton(phone, 'Link a device');
  await scanQrCode(phone, expiredCode);
  await expect(phone.getByText(t('errors.link_expired'))).toBeVisible();
});

test('removal signs the desktop out and erases its data', async ({
  ana,
  chatId,
  openDesktop,
  openPhone,
  t,
}) => {
  const { page: desktop } = await openDesktop(ana, { path: `chats/${chatId}` });
  await expect(getMessage(desktop, 'Mensagem antiga')).toBeVisible();
  await desktop.getByRole('tab', { name: 'Moments' }).click();
  await dispatchFiles(desktop, 'drop', [
    { path: getSeedPhotoPath('beach'), type: 'image/jpeg' },
  ]);
  await expect(
    desktop.getByRole('button', { name: 'Share', exact: true }),
  ).toBeEnabled();
  const { page: phone } = await openPhone(ana, { path: 'me/devices' });

  await phone.getByRole('button', { name: /^Remove Chrome/ }).click();
  await pressSheetButton(phone, 'Remove');

  await expect(desktop.getByText(t('desktop.link.unlinked'))).toBeVisible();
  await expect.poll(() => listStoredKeys(desktop)).toEqual([]);
});

test('the private keys cannot be exported', async ({ ana, openDesktop }) => {
  const { page } = await openDesktop(ana);

  const extractableFlags = await page.evaluate(
    (userId) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('ciranda-device-keys');
        opening.onsuccess = () => {
          const request = opening.result
            .transaction('values')
            .objectStore('values')
            .get(userId);
          request.onsuccess = () =>
            resolve([
              request.result.encryptionPrivateKey.extractable,
              request.result.signingPrivateKey.extractable,
            ]);
        };
      }),
    ana.account.userId,
  );

  expect(extractableFlags).toEqual([false, false]);
});
