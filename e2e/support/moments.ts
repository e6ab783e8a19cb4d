import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AccountServices } from '@/services/account/account-services';
import type { Audience, Moment } from '@/services/moments/types';

import { makeFriends } from '../../dev/seed/friends';
import type { SeedPhotoName } from '../../dev/seed/seed-photos';
import type { TestUser } from '../../dev/seed/test-user';
import { pressButton } from './auth';
import { choosePhotos } from './chats';
import { expect, test as base } from './fixtures';
import type { TestServer } from './test-server';
import { listStoredKeys } from './indexed-db';

/** Adds Ana and her friend Bruno. */
export const test = base.extend<{ ana: TestUser; bruno: TestUser }>({
  ana: async ({ createUser }, use) => use(await createUser('ana')),
  bruno: async ({ ana, createUser }, use) => {
    const bruno = await createUser('bruno');
    await makeFriends(ana.account, bruno.account);
    await use(bruno);
  },
});

export function getCard(page: Page, caption: string): Locator {
  return page.getByRole('article').filter({ hasText: caption });
}

export async function setAudience(
  { api }: AccountServices,
  { id }: Moment,
  audience: Audience,
  version = 1,
): Promise<void> {
  await api.PUT('/moments/audience', {
    body: { moments: [{ id, version }], audience },
  });
}

/** Starts in the composer. */
export async function addPhotos(
  page: Page,
  t: TFunction,
  photoNames: SeedPhotoName[],
): Promise<void> {
  await pressButton(page, t('moments.composer.addMedia'));
  await choosePhotos(page, t, photoNames);
}

/** Fails the upload with this 1-based number, and returns a function that counts the uploads. */
export async function failUpload(
  page: Page,
  uploadNumber: number,
): Promise<() => number> {
  let uploadCount = 0;

  await page.route('**/media?purpose=moment', (route) => {
    uploadCount += 1;
    return uploadCount === uploadNumber ? route.abort() : route.continue();
  });

  return () => uploadCount;
}

export async function scrollFeed(page: Page, offset: number): Promise<void> {
  await page.getByTestId('moment-feed').evaluate((feed, top) => {
    feed.scrollTop = top;
  }, offset);
}

/** Returns the names of the Moments' files in the browser's media cache. */
export async function listCachedFiles(page: Page): Promise<string[]> {
  const keys = await listStoredKeys(page);

  return keys.filter((key) => key.startsWith('moment-'));
}

/** Inserts "Amigo 0001" and so on into the database as the user's friends. */
export async function addGeneratedFriends(
  server: TestServer,
  user: TestUser,
  friendCount: number,
): Promise<void> {
  await server.queryDatabase(
    `WITH friends AS (
       INSERT INTO users (id, username, display_name, phone, email, password_hash, locale, created_at)
       SELECT gen_random_uuid(), 'amigo' || number, 'Amigo ' || lpad(number::text, 4, '0'),
         '+55119' || (70000000 + number), number || '@example.com', '', 'en', now()
       FROM generate_series(1, $2) number
       RETURNING id
     )
     INSERT INTO friendships (user_id, friend_id, created_at)
     SELECT $1::uuid, id, now() FROM friends UNION ALL SELECT id, $1::uuid, now() FROM friends`,
    [user.account.userId, friendCount],
  );
}

/** A click during the entrance would make the browser scroll the sheet's clipped container. */
export async function waitForFullHeightSheet(page: Page): Promise<void> {
  await expect(page.getByRole('dialog').last()).toBeInViewport({
    ratio: 0.9999,
  });
}

/** Starts on a feed whose only Moment is the user's own, shared with all friends. */
export async function openExceptList(page: Page, t: TFunction): Promise<void> {
  await page
    .getByRole('article')
    .getByRole('button', { name: t('moments.audience.name.friends') })
    .click();
  await page
    .getByRole('radio', { name: t('moments.audience.name.except') })
    .click();
  await expect(page.getByRole('checkbox').first()).toBeAttached();
  await waitForFullHeightSheet(page);
}
