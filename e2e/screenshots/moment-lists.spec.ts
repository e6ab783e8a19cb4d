import { range } from 'es-toolkit';

import type { SeedPhotoName } from '../../dev/seed/seed-photos';
import { shareMoment } from '../../dev/seed/share-moment';
import { captureScreen } from '../support/capture-screen';
import { expect } from '../support/fixtures';
import {
  addGeneratedFriends,
  getCard,
  openExceptList,
  test,
} from '../support/moments';

const PHOTO_NAMES: SeedPhotoName[] = [
  'sunset',
  'beach',
  'hills',
  'town',
  'kites',
  'boat',
  'coffee',
  'plant',
  'cake',
];

test('a grid for each item count', async ({ ana, bruno, openPhone }) => {
  const { page } = await openPhone(ana, { path: 'moments' });

  for (const itemCount of range(1, PHOTO_NAMES.length + 1)) {
    const caption = `Viagem, dia ${itemCount}`;
    const items = PHOTO_NAMES.slice(0, itemCount);
    await shareMoment(bruno.account, { items, caption });

    await expect(
      getCard(page, caption).locator('img[src^="blob:"]'),
    ).toHaveCount(itemCount);
    await captureScreen(page, `moments/grid-${itemCount}`);
  }
});

test('the except list with 5,000 friends', async ({
  ana,
  server,
  openPhone,
  t,
}) => {
  await addGeneratedFriends(server, ana, 5000);
  await shareMoment(ana.account, {});
  const { page } = await openPhone(ana, { path: 'moments' });

  await openExceptList(page, t);

  await captureScreen(page, 'moments/except-list-long');
});
