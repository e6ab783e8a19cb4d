import { shareMoment } from '../../dev/seed/share-moment';
import { pressSheetButton } from '../support/auth';
import { expect } from '../support/fixtures';
import { addGeneratedFriends, openExceptList, test } from '../support/moments';

test.beforeEach(async ({ ana, server }) => {
  await addGeneratedFriends(server, ana, 5000);
  await shareMoment(ana.account, {});
});

test('excludes the last of 5,000 friends', async ({ ana, openPhone, t }) => {
  const { page } = await openPhone(ana, { path: 'moments' });
  await openExceptList(page, t);

  await page.getByPlaceholder('Search friends').fill('5000');
  await page.getByRole('checkbox', { name: 'Amigo 5000' }).click();
  await pressSheetButton(page, 'Done');

  await expect(
    page.getByText('Amigo 5000 will no longer see it'),
  ).toBeVisible();
});

test('loads further friends under a fixed search field', async ({
  ana,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(ana, { path: 'moments' });
  await openExceptList(page, t);
  await page.getByRole('checkbox').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(
      await page.getByRole('checkbox', { name: /Amigo 005/ }).count(),
    ).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });

  await expect(page.getByPlaceholder('Search friends')).toBeInViewport();
});
