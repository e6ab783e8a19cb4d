import { shareMoment } from '../../dev/seed/share-moment';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { expect } from '../support/fixtures';
import {
  addPhotos,
  failUpload,
  scrollFeed,
  test,
  waitForFullHeightSheet,
} from '../support/moments';

test('feed and audience', async ({ seededUsers, openPhone, t }) => {
  const phone = await openPhone(seededUsers.ana, { path: 'moments' });
  const { page } = phone;
  const firstCard = page.getByRole('article').filter({ hasText: 'Três dias' });
  await expect(firstCard.locator('img[src^="blob:"]')).toHaveCount(3);
  await captureScreen(page, 'moments/feed');

  await firstCard
    .getByRole('button', { name: t('moments.audience.name.close') })
    .click();
  await expect(page.getByText(t('moments.audience.noChange'))).toBeVisible();
  await captureScreen(page, 'moments/audience-unchanged');
  await page
    .getByRole('radio', { name: t('moments.audience.name.except') })
    .click();
  await waitForFullHeightSheet(page);
  await page.getByRole('checkbox', { name: 'Carla' }).click();
  await captureScreen(page, 'moments/except-list');
  await pressSheetButton(page, t('common.done'));
  await expect(page.getByText(t('moments.audience.loses_one'))).toBeVisible();
  await captureScreen(page, 'moments/audience');
  await page
    .getByRole('button', { name: t('moments.audience.gains_other') })
    .click();
  await captureScreen(page, 'moments/audience-names');

  await phone.restart();
  await firstCard
    .getByRole('button', { name: t('moments.card.options') })
    .click();
  await captureScreen(page, 'moments/menu');
  await page.getByRole('button', { name: t('moments.menu.delete') }).click();
  await captureScreen(page, 'moments/delete');
  await pressSheetButton(page, t('common.cancel'));

  await scrollFeed(page, 960);
  await expect(page.getByText('Contando os dias')).toBeAttached();
  await shareMoment(seededUsers.bruno.account, { items: ['beach'] });
  await expect(
    page.getByRole('button', { name: t('moments.feed.newMoments') }),
  ).toBeVisible();
  await captureScreen(page, 'moments/feed-new-moments');
  await phone.goOffline();
  await scrollFeed(page, 0);
  await expect(
    page.getByRole('button', { name: t('moments.feed.newMoments') }),
  ).toBeHidden();
  await captureScreen(page, 'moments/feed-offline');
});

test('detail, likes, activity and grids', async ({
  seededUsers,
  openPhone,
  t,
}) => {
  const phone = await openPhone(seededUsers.ana, { path: 'moments/activity' });
  const { page } = phone;
  const activity = page.getByRole('button', { name: 'Me leva na próxima!' });
  await expect(activity).toBeVisible();
  await captureScreen(page, 'moments/activity');
  await activity.click();
  await expect(
    page.getByText('Me leva na próxima!', { exact: true }),
  ).toBeAttached();
  await captureScreen(page, 'moments/detail');
  await pressButton(page, t('moments.card.likeCount', { count: 4 }));
  await expect(page.getByRole('button', { name: 'Carla Dias' })).toBeVisible();
  await captureScreen(page, 'moments/likes');

  await phone.openPath('moments/mine');
  await expect(page.getByRole('button', { name: 'Dia 40' })).toBeVisible();
  await captureScreen(page, 'moments/mine');
  await pressButton(page, t('moments.mine.select'));
  await page.getByRole('checkbox', { name: 'Dia 40' }).click();
  await page.getByRole('checkbox', { name: 'Bolo de teste' }).click();
  await captureScreen(page, 'moments/mine-selection');
  await pressButton(page, t('moments.mine.viewAs'));
  await captureScreen(page, 'moments/view-as-picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Bruno Lima' })
    .click();
  await expect(
    page.getByRole('button', { name: 'Acordei às cinco' }),
  ).toBeVisible();
  await captureScreen(page, 'moments/view-as');

  await phone.openPath('me/privacy');
  await expect(page.getByText(t('moments.privacy.title'))).toBeVisible();
  await captureScreen(page, 'moments/privacy');

  const friend = await openPhone(seededUsers.carla, {
    path: `users/${seededUsers.ana.account.userId}`,
  });
  await expect(
    friend.page.getByRole('button', { name: 'Bolo de teste' }),
  ).toBeVisible();
  await captureScreen(friend.page, 'moments/profile');
});

test('composer', async ({ ana, bruno, openPhone, t }) => {
  const { page } = await openPhone(ana, { path: 'moments' });
  await pressButton(page, t('moments.composer.title'));
  await expect(
    page.getByText(t('moments.audience.personCount', { count: 1 })),
  ).toBeVisible();
  await captureScreen(page, 'moments/composer-empty');

  await fillField(
    page,
    t('moments.composer.caption'),
    'Três dias sem sinal, o melhor fim de semana do ano.',
  );
  await addPhotos(page, t, ['sunset', 'beach', 'hills', 'town']);
  await failUpload(page, 4);
  await pressButton(page, t('moments.composer.share'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'moments/composer-failed');

  await pressButton(page, t('common.close'));
  await captureScreen(page, 'moments/feed-draft');
  await ana.account.api.PATCH('/me/moment-settings', {
    body: { hiddenUserIds: [bruno.account.userId] },
  });
  await pressButton(page, t('moments.draft.open'));
  await page.route('**/media?purpose=moment', () => undefined);
  await pressButton(page, t('moments.composer.retryAndShare'));
  await captureScreen(page, 'moments/composer-uploading');
});

test('empty, loading and error states', async ({
  ana,
  openPhone,
  server,
  t,
}) => {
  const phone = await openPhone(ana, { path: 'moments/activity' });
  const { page } = phone;
  const feedUrl = `${server.apiUrl}/moments`;
  await expect(page.getByText(t('moments.activity.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'moments/activity-empty');

  await phone.openPath('moments/mine');
  await expect(page.getByText(t('moments.mine.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'moments/mine-empty');

  await phone.openPath(`moments/${crypto.randomUUID()}`);
  await expect(
    page.getByText(t('moments.detail.unavailableTitle')),
  ).toBeVisible();
  await captureScreen(page, 'moments/detail-unavailable');

  await page.route(feedUrl, (route) => route.abort());
  await phone.openPath('moments');
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'moments/feed-error');

  await page.unroute(feedUrl);
  await page.route(feedUrl, () => undefined);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.restart();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'moments/feed-loading');

  await page.unroute(feedUrl);
  await phone.restart();
  await expect(page.getByText(t('moments.feed.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'moments/feed-empty');
});
