import { range } from 'es-toolkit';

import { likeMoment, shareMoment } from '../../dev/seed/share-moment';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import { expect } from '../support/fixtures';
import { getCard, scrollFeed, setAudience, test } from '../support/moments';

test('a new Moment appears at the top, and waits behind a pill further down', async ({
  ana,
  bruno,
  openPhone,
}) => {
  for (const index of range(4)) {
    await shareMoment(ana.account, { caption: `Older ${index}` });
  }
  const { page } = await openPhone(bruno, { path: 'moments' });
  await expect(getCard(page, 'Older 3')).toBeVisible();

  await shareMoment(ana.account, { caption: 'First new' });
  await expect(getCard(page, 'First new')).toBeInViewport({ ratio: 0.9 });

  await scrollFeed(page, 1000);
  await expect(getCard(page, 'Older 0')).toBeAttached();
  await shareMoment(ana.account, { caption: 'Second new' });
  await pressButton(page, 'New Moments');
  await expect(getCard(page, 'Second new')).toBeInViewport({ ratio: 0.9 });
});

test('a Moment that becomes visible above the reader does not move the feed', async ({
  ana,
  bruno,
  openPhone,
}) => {
  for (const index of range(4)) {
    await shareMoment(ana.account, { caption: `Older ${index}` });
  }
  const hiddenMoment = await shareMoment(ana.account, {
    caption: 'Hidden',
    audience: 'only_me',
  });
  await shareMoment(ana.account, { caption: 'Newest' });
  const { page } = await openPhone(bruno, { path: 'moments' });
  const feed = page.getByTestId('moment-feed');
  await expect(getCard(page, 'Newest')).toBeVisible();
  await scrollFeed(page, 900);
  await expect(getCard(page, 'Older 0')).toBeAttached();
  const expectedBox = await getCard(page, 'Older 1').boundingBox();
  const initialHeight = await feed.evaluate((element) => element.scrollHeight);

  await setAudience(ana.account, hiddenMoment, 'friends');

  await expect
    .poll(() => feed.evaluate((element) => element.scrollHeight))
    .toBeGreaterThan(initialHeight);
  await expect
    .poll(async () => (await getCard(page, 'Older 1').boundingBox())?.y)
    .toBeCloseTo(Number(expectedBox?.y), -1);
  await expect(page.getByRole('button', { name: 'New Moments' })).toBeHidden();
});

test('a double tap and a comment reach the owner, who deletes the comment', async ({
  ana,
  bruno,
  openPhone,
}) => {
  await shareMoment(ana.account, { caption: 'Sunset' });
  const { page: owner } = await openPhone(ana, { path: 'moments' });
  const { page: viewer } = await openPhone(bruno, { path: 'moments' });

  await viewer.getByRole('button', { name: 'Photo' }).dblclick();
  await expect(
    owner.getByRole('button', { name: 'Like, 1 like' }),
  ).toBeVisible();

  await pressButton(viewer, 'Comment');
  await fillField(viewer, 'Add a comment', 'What a sky');
  await pressButton(viewer, 'Send comment');
  await pressButton(owner, 'Activity, 2 new');
  await owner.getByRole('button', { name: /commented: What a sky/ }).click();
  await pressButton(owner, "Options for Bruno Lima's comment");
  await pressButton(owner, 'Delete comment');
  await pressSheetButton(owner, 'Delete');

  await expect(viewer.getByText('No comments yet')).toBeVisible();
});

test('reading the activity clears its badge', async ({
  ana,
  bruno,
  openPhone,
}) => {
  await likeMoment(bruno.account, (await shareMoment(ana.account, {})).id);
  const { page } = await openPhone(ana, { path: 'moments' });

  await pressButton(page, 'Activity, 1 new');
  await expect(page.getByText('Bruno Lima liked your Moment')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: 'Activity', exact: true }),
  ).toBeVisible();
});
