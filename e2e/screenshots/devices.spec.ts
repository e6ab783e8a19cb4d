import { pressButton, pressSheetButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { confirmLink, scanDesktop } from '../support/device-linking';
import { expect, test } from '../support/fixtures';
import { scanQrCode } from '../support/qr-code';

test('linking', async ({ createUser, openDesktop, openPhone, server, t }) => {
  const desktop = await openDesktop(null);
  const { page, restart } = await openPhone(await createUser('ana'), {
    path: 'me/devices',
  });
  await expect(page.getByText(t('devices.thisDevice'))).toBeVisible();
  await captureScreen(page, 'devices/only-this-phone');

  await pressButton(page, t('devices.link.title'));
  await captureScreen(page, 'devices/scanner');
  await scanQrCode(page, 'https://example.com');
  await expect(page.getByText(t('errors.link_invalid'))).toBeVisible();
  await captureScreen(page, 'devices/invalid-code');
  await pressSheetButton(page, t('devices.link.scanAgain'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, t('common.close'));

  await scanDesktop(page, desktop.page, t);
  await expect(page.getByText(t('devices.link.scamWarning'))).toBeVisible();
  await captureScreen(page, 'devices/confirm');
  await confirmLink(page, t);
  await expect(page.getByText(t('devices.otherDevices'))).toBeVisible();

  await page.route('**/batch', (route) => route.abort());
  await server.queryDatabase(
    'UPDATE history_transfers SET total_count = 100, transferred_count = 62, is_completed = false',
  );
  await restart();
  await expect(page.getByText('62%')).toBeVisible();
  await captureScreen(page, 'devices/transferring');

  await page.getByRole('button', { name: /Chrome/ }).click();
  await captureScreen(page, 'devices/remove');
});

test('loading, offline and denied', async ({ createUser, openPhone, t }) => {
  const { page, restart, goOffline } = await openPhone(
    await createUser('ana'),
    {
      path: 'me/devices',
      permissions: { camera: 'denied' },
    },
  );
  await pressButton(page, t('devices.link.title'));
  await expect(page.getByText(t('scanner.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'devices/camera-denied');
  await pressButton(page, t('common.notNow'));

  await page.route(
    ({ pathname }) => pathname === '/devices',
    () => undefined,
  );
  await restart();
  await expect(
    page.getByRole('heading', { name: t('devices.title') }),
  ).toBeVisible();
  await captureScreen(page, 'devices/loading');

  await goOffline();
  await captureScreen(page, 'devices/offline');
});
