import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';

import type { AccountRoutes } from './areas/account';
import type { AuthRoutes, PasswordResetRoutes } from './areas/auth';
import type { ChatsRoutes } from './areas/chats';
import type { DevicesRoutes } from './areas/devices';
import type { FriendsRoutes } from './areas/friends';
import type { MomentsRoutes } from './areas/moments';
import type { VerificationRoutes } from './areas/verification';
import type { StoresRoutes } from './areas/stores';
import type { WalletRoutes } from './areas/wallet';

export type TabRoutes = {
  Chats: undefined;
  /** Only on the desktop. */
  Calls: undefined;
  Moments: undefined;
  Stores: undefined;
  Wallet: undefined;
  Me: undefined;
};

/** Every stack route with its parameters. Each area declares its own in `areas/`. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AuthRoutes &
  ChatsRoutes &
  DevicesRoutes &
  FriendsRoutes &
  MomentsRoutes &
  VerificationRoutes &
  PasswordResetRoutes &
  StoresRoutes &
  WalletRoutes;

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: RouteProp<RootRoutes, Name>;
}
