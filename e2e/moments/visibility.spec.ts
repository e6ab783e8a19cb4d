import { sendFriendshipAction } from '@/services/friends/friendship-actions';

import { addComment, shareMoment } from '../../dev/seed/share-moment';
import { pressButton, pressSheetButton } from '../support/auth';
import { expect } from '../support/fixtures';
import {
  getCard,
  listCachedFiles,
  setAudience,
  test,
} from '../support/moments';

test('an audience change reaches the open feed in both directions', async ({
  ana,
  bruno,
  openPhone,
}) => {
  await shareMoment(ana.account, {
    caption: 'Surprise party',
    audience: 'except',
    exceptUserIds: [bruno.account.userId],
  });
  const { page: viewer } = await openPhone(bruno, { path: 'moments' });
  const { page: owner } = await openPhone(ana, { path: 'moments' });
  await expect(viewer.getByText('No Moments yet')).toBeVisible();

  await pressButton(owner, 'Change audience: Except list · nobody');
  await owner.getByRole('radio', { name: /Friends Your one/ }).click();
  await expect(owner.getByText('Bruno Lima will now see it')).toBeVisible();
  await pressButton(owner, 'Save · 1 person');
  await expect(getCard(viewer, 'Surprise party')).toBeVisible();

  await expect(owner.getByRole('dialog')).toHaveCount(0);
  await pressButton(owner, 'Change audience: Friends · 1 person');
  await owner.getByRole('radio', { name: /Except list/ }).click();
  await owner.getByRole('checkbox', { name: /Bruno Lima/ }).click();
  await pressSheetButton(owner, 'Done');
  await expect(
    owner.getByText('Bruno Lima will no longer see it'),
  ).toBeVisible();
  await pressButton(owner, 'Save · nobody');
  await expect(viewer.getByText('No Moments yet')).toBeVisible();
});

test('a deletion reaches the open feed', async ({ ana, bruno, openPhone }) => {
  await shareMoment(ana.account, { caption: 'Sunset' });
  const { page: viewer } = await openPhone(bruno, { path: 'moments' });
  const { page: owner } = await openPhone(ana, { path: 'moments' });
  await expect(getCard(viewer, 'Sunset')).toBeVisible();

  await pressButton(owner, 'Moment options');
  await owner.getByRole('button', { name: /Delete Moment/ }).click();
  await pressSheetButton(owner, 'Delete');

  await expect(viewer.getByText('No Moments yet')).toBeVisible();
  await expect(owner.getByText('No Moments yet')).toBeVisible();
});

test('a removal from the close list reaches the open feed', async ({
  ana,
  bruno,
  openPhone,
}) => {
  const { api } = ana.account;
  const userIds = [bruno.account.userId];
  await api.PATCH('/close-friends', { body: { addUserIds: userIds } });
  await shareMoment(ana.account, { caption: 'Sunset', audience: 'close' });
  const { page } = await openPhone(bruno, { path: 'moments' });
  await expect(getCard(page, 'Sunset')).toBeVisible();

  await api.PATCH('/close-friends', { body: { removeUserIds: userIds } });

  await expect(page.getByText('No Moments yet')).toBeVisible();
});

for (const action of ['unfriend', 'block'] as const) {
  test(`${action} empties the open feed and its media cache`, async ({
    ana,
    bruno,
    openPhone,
  }) => {
    await shareMoment(ana.account, { caption: 'Sunset' });
    const { page } = await openPhone(bruno, { path: 'moments' });
    await expect.poll(() => listCachedFiles(page)).toHaveLength(1);

    await sendFriendshipAction(ana.account.api, bruno.account.userId, action);

    await expect(page.getByText('No Moments yet')).toBeVisible();
    await expect.poll(() => listCachedFiles(page)).toEqual([]);
  });
}

test('the Privacy setting and Hide from reach the open feed', async ({
  ana,
  bruno,
  openPhone,
}) => {
  await shareMoment(ana.account, { caption: 'Sunset' });
  const { page: viewer } = await openPhone(bruno, { path: 'moments' });
  const { page: owner } = await openPhone(ana, { path: 'me/privacy' });
  const setting = owner.getByRole('radiogroup', {
    name: 'Who can see my Moments',
  });
  await expect(getCard(viewer, 'Sunset')).toBeVisible();

  await setting.getByRole('radio', { name: /Only me/ }).click();
  await expect(viewer.getByText('No Moments yet')).toBeVisible();

  await setting.getByRole('radio', { name: /Friends/ }).click();
  await expect(getCard(viewer, 'Sunset')).toBeVisible();

  await owner.getByRole('button', { name: /Hide from/ }).click();
  await owner.getByRole('checkbox', { name: /Bruno Lima/ }).click();
  await pressSheetButton(owner, 'Save');
  await expect(viewer.getByText('No Moments yet')).toBeVisible();
});

test('an open viewer closes, and an offline restart finds neither Moment nor media', async ({
  ana,
  bruno,
  openPhone,
}) => {
  const keptMoment = await shareMoment(ana.account, {
    caption: 'Hills',
    items: ['hills'],
  });
  const moment = await shareMoment(ana.account, { caption: 'Sunset' });
  const phone = await openPhone(bruno, { path: 'moments' });
  const { page } = phone;
  await getCard(page, 'Sunset').getByRole('button', { name: 'Photo' }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await expect.poll(() => listCachedFiles(page)).toHaveLength(3);

  await setAudience(ana.account, moment, 'only_me');
  await expect(page.getByRole('button', { name: 'Close' })).toBeHidden();
  await expect
    .poll(() => listCachedFiles(page))
    .toEqual([expect.stringContaining(keptMoment.id)]);

  await phone.goOffline();
  await phone.restart();
  await expect(
    getCard(page, 'Hills').locator('img[src^="blob:"]'),
  ).toBeVisible();
  await expect(getCard(page, 'Sunset')).toHaveCount(0);
});

test('an open detail screen follows the loss and the return of access', async ({
  ana,
  bruno,
  openPhone,
}) => {
  const moment = await shareMoment(ana.account, { caption: 'Sunset' });
  await addComment(ana.account, moment.id, 'What a sky');
  const { page } = await openPhone(bruno, { path: `moments/${moment.id}` });
  const comment = page.getByText('What a sky', { exact: true });
  await expect(comment).toBeVisible();

  await setAudience(ana.account, moment, 'only_me');
  await expect(page.getByText("This Moment isn't available")).toBeVisible();
  await expect(comment).toHaveCount(0);

  await setAudience(ana.account, moment, 'friends', 2);
  await expect(comment).toBeVisible();
});

test('an open profile grid loses a hidden Moment', async ({
  ana,
  bruno,
  openPhone,
}) => {
  const moment = await shareMoment(ana.account, { caption: 'Sunset' });
  const { page } = await openPhone(bruno, {
    path: `users/${ana.account.userId}`,
  });
  await expect(page.getByRole('button', { name: 'Sunset' })).toBeVisible();

  await setAudience(ana.account, moment, 'only_me');

  await expect(page.getByText('No Moments to show')).toBeVisible();
});

test('an open activity list loses the rows of a hidden Moment', async ({
  ana,
  bruno,
  openPhone,
}) => {
  const moment = await shareMoment(ana.account, { caption: 'Sunset' });
  await addComment(bruno.account, moment.id, 'Where?');
  await addComment(ana.account, moment.id, 'Paraty');
  const { page } = await openPhone(bruno, { path: 'moments/activity' });
  await expect(page.getByText('also commented: Paraty')).toBeVisible();

  await setAudience(ana.account, moment, 'only_me');

  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('a device that was offline catches up on reconnect', async ({
  ana,
  bruno,
  openPhone,
}) => {
  const lostMoment = await shareMoment(ana.account, { caption: 'Sunset' });
  const gainedMoment = await shareMoment(ana.account, {
    caption: 'Hills',
    audience: 'only_me',
  });
  const phone = await openPhone(bruno, { path: 'moments' });
  await expect(getCard(phone.page, 'Sunset')).toBeVisible();
  await phone.goOffline();
  await expect(phone.page.getByText('Showing saved Moments')).toBeVisible();

  await setAudience(ana.account, lostMoment, 'only_me');
  await setAudience(ana.account, gainedMoment, 'friends');
  await phone.goOnline();

  await expect(getCard(phone.page, 'Hills')).toBeVisible();
  await expect(getCard(phone.page, 'Sunset')).toHaveCount(0);
});
