import { getSeedPhotoPath } from '../../dev/seed/seed-photos';
import { pressButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { getMessage, openChat } from '../support/chats';
import { dispatchFiles } from '../support/desktop';
import { getLinkCode } from '../support/device-linking';
import { expect, test } from '../support/fixtures';

const PHOTO = { path: getSeedPhotoPath('beach'), type: 'image/jpeg' };

test.use({ deviceScaleFactor: 1 });

for (const width of [800, 1280, 1920]) {
  test(`shell at ${width} px`, async ({ seededUsers, openDesktop, t }) => {
    const { page } = await openDesktop(seededUsers.ana, { width });

    await openChat(page, 'Bruno Lima');
    await page
      .getByRole('button', { name: t('desktop.hover.reply') })
      .last()
      .focus();
    await captureScreen(page, `desktop/chat-${width}`);

    await page.getByRole('tab', { name: t('tabs.moments') }).click();
    await page
      .getByRole('button', {
        name: t('moments.card.commentCount', { count: 2 }),
      })
      .first()
      .click();
    await captureScreen(page, `desktop/moments-${width}`);
  });
}

test('panes and dialogs', async ({ seededUsers, openDesktop, t }) => {
  const { page, goOffline } = await openDesktop(seededUsers.ana);
  await expect(page.getByText('Bruno Lima')).toBeVisible();
  await captureScreen(page, 'desktop/no-selection');

  await page.keyboard.press('Control+/');
  await captureScreen(page, 'desktop/shortcuts');
  await page.keyboard.press('Escape');

  await page.getByRole('tab', { name: t('tabs.moments') }).click();
  await captureScreen(page, 'desktop/moments-no-selection');
  await dispatchFiles(page, 'dragenter', [PHOTO]);
  await captureScreen(page, 'desktop/drag');
  await dispatchFiles(page, 'drop', [PHOTO]);
  await expect(
    page.getByRole('button', {
      name: t('moments.composer.share'),
      exact: true,
    }),
  ).toBeEnabled();
  await captureScreen(page, 'desktop/new-moment');

  await page
    .getByRole('tab', { name: new RegExp(`^${t('tabs.me')}\\b`) })
    .click();
  await pressButton(page, t('devices.title'));
  await expect(page.getByText(t('devices.thisDevice'))).toBeVisible();
  await captureScreen(page, 'desktop/devices');

  await page.getByRole('tab', { name: t('tabs.chats') }).click();
  await openChat(page, 'Ubatuba');
  await expect(getMessage(page, 'Carla')).toBeVisible();
  await goOffline();
  await captureScreen(page, 'desktop/offline');
});

test('missing history', async ({ seededUsers, openDesktop, server, t }) => {
  const { ana } = seededUsers;
  const { page, restart } = await openDesktop(ana, { transferHistory: false });
  await openChat(page, 'Bruno Lima');
  await expect(page.getByText(t('desktop.missingHistory'))).toBeVisible();
  await captureScreen(page, 'desktop/without-history');

  await server.queryDatabase(
    `INSERT INTO history_transfers (device_id, source_device_id, total_count, transferred_count, is_completed)
     SELECT id, $1, 100, 62, false FROM devices WHERE platform = 'desktop'`,
    [ana.account.deviceId],
  );
  await restart();
  await expect(page.getByText(t('desktop.transferringHistory'))).toBeVisible();
  await captureScreen(page, 'desktop/transferring');
});

test('link screen', async ({ openDesktop, server, t }) => {
  const { page, goOffline, goOnline } = await openDesktop(null);
  await expect(getLinkCode(page, t)).toBeVisible();
  await captureScreen(page, 'desktop/link');

  await page.setViewportSize({ width: 800, height: 600 });
  await captureScreen(page, 'desktop/link-800');

  await goOffline();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'desktop/link-offline');
  await goOnline();

  await server.queryDatabase('UPDATE device_links SET is_scanned = true');
  await expect(page.getByText(t('desktop.link.scanned'))).toBeVisible();
  await captureScreen(page, 'desktop/link-scanned');

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText(t('desktop.otherTab.title'))).toBeVisible();
  await captureScreen(secondTab, 'desktop/other-tab');
});
