import type { AccountServices } from '@/services/account/account-services';
import { sendFriendshipAction } from '@/services/friends/friendship-actions';

import type { TestLoginId } from '../test-logins/test-logins';
import type { SeedAccounts } from './seed-accounts';
import { type SeedPhotoName, stageSeedPhoto } from './seed-photos';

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
  account: AccountServices,
  photoName: SeedPhotoName,
): Promise<void> {
  const { file } = await stageSeedPhoto(account, photoName);
  const { ref } = await account.media.uploadMedia({
    purpose: 'profile_photo',
    file,
  });

  await account.api.PUT('/me/photo', { body: { ref } });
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
  await uploadProfilePhoto(carla, 'sunset');
  await uploadProfilePhoto(marina, 'plant');
}
