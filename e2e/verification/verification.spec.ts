import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import {
  decideVerification,
  requestVerification,
} from '../../dev/seed/verification';
import { pressButton } from '../support/auth';
import { test } from '../support/console';
import { expect } from '../support/fixtures';
import { addDocument } from '../support/verification';

test('acceptance check 10: approval adds the badge and raises the limit', async ({
  createUser,
  openPhone,
  openConsole,
  t,
}) => {
  const { page } = await openPhone(await createUser('ana'), { path: 'me' });
  await page.getByRole('button', { name: 'Verify identity' }).click();
  await pressButton(page, 'Start');
  for (const kind of ['selfie', 'residence', 'id'] as const) {
    await addDocument(page, t, kind);
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Send for review');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(page.getByText(/R\$1,000/)).toBeVisible();

  const consolePage = await openConsole();
  await expect(consolePage.getByAltText('Selfie')).toBeVisible();
  await pressButton(consolePage, 'Approve');
  await pressButton(consolePage, 'Approve request');

  await expect(consolePage.getByText('All caught up')).toBeVisible();
  await expect(page.getByText(/R\$20,000\.00/)).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Verified' })).toBeVisible();
});

test('acceptance check 11: a denied camera is explained, with a link to Settings', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openPhone(await createUser('ana'), {
    path: 'me',
    permissions: { camera: 'denied' },
  });

  await page.getByRole('button', { name: 'Verify identity' }).click();
  await expect(page.getByText('We need your camera')).toBeVisible();
  await pressButton(page, 'Open Settings');

  await expect
    .poll(() => page.evaluate(() => localStorage['stand-in:settings-opened']))
    .toBe('true');
});

test('the flow continues after a restart that Settings caused', async ({
  createUser,
  openPhone,
}) => {
  const { page, openPath } = await openPhone(await createUser('ana'), {
    path: 'me/verification',
    permissions: { camera: 'denied' },
  });
  await pressButton(page, 'Open Settings');
  await page.waitForFunction(() => localStorage['stand-in:settings-opened']);

  await page.evaluate(() => {
    localStorage['stand-in:permission:camera'] = 'granted';
  });
  await openPath('');

  await expect(page.getByText('Take a live selfie')).toBeVisible();
});

test("the badge appears live in another user's chat list", async ({
  createUser,
  openPhone,
}) => {
  const ana = await createUser('ana');
  const { account: bruno } = await createUser('bruno');
  await sendText(bruno, await openDirectChat(bruno, ana.account), 'Oi!');
  await requestVerification(bruno);
  const { page } = await openPhone(ana, { path: 'chats' });
  await expect(page.getByText('Oi!')).toBeVisible();

  await decideVerification(bruno, { decision: 'approve' });

  await expect(page.getByRole('img', { name: 'Verified' })).toBeVisible();
});

test('a rejection shows its reason and delays the next attempt', async ({
  createUser,
  openPhone,
  openConsole,
}) => {
  const ana = await createUser('ana');
  await requestVerification(ana.account);
  const { page } = await openPhone(ana, { path: 'me/verification' });
  const consolePage = await openConsole();

  await pressButton(consolePage, 'Reject…');
  await consolePage.getByRole('radio', { name: 'Out of date' }).click();
  await pressButton(consolePage, 'Reject request');

  await expect(page.getByText('more than 90 days old')).toBeVisible();
  await expect(page.getByText('You can try again on')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeDisabled();
});
