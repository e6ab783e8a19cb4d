import path from 'node:path';

import { unwrapResponse } from '@/services/api/client';

import { fillField, pressButton } from '../support/auth';
import { expect } from '../support/fixtures';
import { addPhotos, failUpload, getCard, test } from '../support/moments';

test('a failed upload survives a restart, and Retry sends only what is missing', async ({
  ana,
  bruno,
  openPhone,
  t,
}) => {
  const { page: viewer } = await openPhone(bruno, { path: 'moments' });
  const phone = await openPhone(ana, { path: 'moments/new' });
  const { page } = phone;
  const countUploads = await failUpload(page, 2);
  await fillField(page, 'Caption', 'Best weekend');
  await addPhotos(page, t, ['sunset', 'beach', 'hills']);
  await pressButton(page, 'Share');
  await expect(page.getByRole('alert')).toHaveText(
    "One item didn't upload. Draft saved.",
  );

  await phone.restart();
  await pressButton(page, 'Retry and share');

  await expect(
    getCard(viewer, 'Best weekend').getByRole('button', { name: /^Photo/ }),
  ).toHaveCount(3);
  await expect(getCard(page, 'Best weekend')).toBeVisible();
  expect(countUploads()).toBe(4);
});

test('dragging an item changes the order of the Moment', async ({
  ana,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(ana, { path: 'moments/new' });
  await addPhotos(page, t, ['sunset']);
  await expect(
    page.getByRole('button', { name: 'Remove Photo' }),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Add photos or videos');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles(path.join(__dirname, '../../dev/seed/photos/bonfire.gif'));
  const gif = page.getByRole('button', { name: 'GIF 2 of 2', exact: true });

  await gif.hover();
  const restingBox = await gif.boundingBox();
  await page.mouse.down();
  await expect.poll(() => gif.boundingBox()).not.toEqual(restingBox);
  await page.mouse.move(70, Number(restingBox?.y) + 50, { steps: 5 });
  await page.mouse.up();
  await expect(
    page.getByRole('button', { name: 'Remove GIF 1 of 2' }),
  ).toBeVisible();
  await pressButton(page, 'Share');

  await expect(page.getByRole('article')).toBeVisible();
  const { items } = await unwrapResponse(ana.account.api.GET('/moments'));
  expect(items[0]?.media.map(({ type }) => type)).toEqual(['gif', 'photo']);
});

test('the next Moment starts from the last audience', async ({
  ana,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(ana, { path: 'moments/new' });
  await addPhotos(page, t, ['sunset']);
  await page.getByRole('button', { name: /Who can see it/ }).click();
  await page.getByRole('radio', { name: /Only me/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Share');
  await expect(
    page.getByRole('button', { name: 'Change audience: Only me' }),
  ).toBeVisible();

  await pressButton(page, 'New Moment');

  await expect(
    page.getByRole('button', { name: /Who can see it Only me/ }),
  ).toBeVisible();
});
