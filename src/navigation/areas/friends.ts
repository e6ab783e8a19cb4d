import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { AddFriendsScreen } from '@/screens/friends/add-friends-screen';
import { BlockedUsersScreen } from '@/screens/friends/blocked-users-screen';
import { CloseListScreen } from '@/screens/friends/close-list-screen';
import { FriendRequestsScreen } from '@/screens/friends/friend-requests-screen';
import { FriendsScreen } from '@/screens/friends/friends-screen';
import { UserProfileScreen } from '@/screens/friends/user-profile-screen';

export type FriendsRoutes = {
  Friends: undefined;
  FriendRequests: undefined;
  AddFriends: undefined;
  CloseList: undefined;
  BlockedUsers: undefined;
  UserProfile: { userId: string };
};

export const friendsScreens = {
  Friends: { screen: FriendsScreen, linking: 'friends' },
  FriendRequests: { screen: FriendRequestsScreen, linking: 'friends/requests' },
  AddFriends: { screen: AddFriendsScreen, linking: 'friends/add' },
  CloseList: { screen: CloseListScreen, linking: 'friends/close' },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'friends/blocked' },
  UserProfile: {
    screen: UserProfileScreen,
    linking: 'users/:userId',
  },
} satisfies ScreenDefinitions<FriendsRoutes>;
