import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { MIME_TYPES } from '@/config/media';
import type { AccountServices } from '@/services/account/account-services';
import { sendFriendshipAction } from '@/services/friends/friendship-actions';

import type { TestLoginId } from '../test-logins/test-logins';
import type { SeedAccounts } from './seed-accounts';

type FriendLists = [owner: TestLoginId, friends: TestLoginId[]][];

/** Each pair appears once. Pedro has no friends; his request to Ana is pending. */
const FRIENDSHIPS: FriendLists = [
  ['ana', ['bruno', 'carla', 'diego', 'marina', 'lucia', 'rafael', 'joana']],
  ['bruno', ['carla', 'diego', 'marina', 'rafael']],
  ['carla', ['marina', 'joana']],
  ['diego', ['lucia', 'marina']],
];

const CLOSE_LISTS: FriendLists = [
  ['ana', ['carla', 'diego', 'marina']],
  ['bruno', ['ana', 'rafael']],
  ['marina', ['ana', 'carla']],
];

export async function makeFriends(
  requester: AccountServices,
  recipient: AccountServices,
): Promise<void> {
  await sendFriendshipAction(requester.api, recipient.userId, 'send_request');
  await sendFriendshipAction(recipient.api, requester.userId, 'accept_request');
}

async function uploadProfilePhoto(
  { api, media }: AccountServices,
  fileName: string,
): Promise<void> {
  const bytes = await readFile(path.join(__dirname, 'photos', fileName));
  const file = await media.staging.writeBytes(
    new Uint8Array(bytes),
    MIME_TYPES.photo,
  );
  const { ref } = await media.uploadMedia({ purpose: 'profile_photo', file });

  await api.PUT('/me/photo', { body: { ref } });
}

export async function seedFriends(accounts: SeedAccounts): Promise<void> {
  for (const [owner, friends] of FRIENDSHIPS) {
    for (const friend of friends) {
      await makeFriends(accounts[owner], accounts[friend]);
    }
  }

  for (const [owner, friends] of CLOSE_LISTS) {
    const addUserIds = friends.map((friend) => accounts[friend].userId);
    await accounts[owner].api.PATCH('/close-friends', {
      body: { addUserIds, removeUserIds: [] },
    });
  }

  const { ana, carla, marina, pedro } = accounts;
  await sendFriendshipAction(pedro.api, ana.userId, 'send_request');
  await uploadProfilePhoto(carla, 'profile-carla.jpg');
  await uploadProfilePhoto(marina, 'profile-marina.jpg');
}
