import { pressButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { sendAlbum } from '../support/viewer';

test('viewer', async ({ server, createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const path = await sendAlbum(bruno.account, ana.account);
  const phone = await openPhone(ana, { path });
  const { page } = phone;
  const mediaUrl = `${server.apiUrl}/media/*`;
  const typeName = t('media.type.photo');

  await pressButton(
    page,
    t('media.itemLabel', { typeName, position: 1, itemCount: 3 }),
  );
  await captureScreen(page, 'media/viewer-photo');

  await page.route(mediaUrl, (route) => route.abort());
  await pressButton(page, t('media.viewer.next'));
  await expect(page.getByText(t('media.viewer.downloadFailed'))).toBeVisible();
  await captureScreen(page, 'media/viewer-error');

  await phone.goOffline();
  await expect(page.getByText(t('media.viewer.offline'))).toBeVisible();
  await captureScreen(page, 'media/viewer-offline');

  await page.unroute(mediaUrl);
  await phone.goOnline();
  await pressButton(page, t('media.viewer.pause'));
  await captureScreen(page, 'media/viewer-video');
});
