import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';

import type { AccountRoutes } from './areas/account';
import type { AuthRoutes, PasswordResetRoutes } from './areas/auth';

export type TabRoutes = {
  Chats: undefined;
  Me: undefined;
};

/** Every stack route with its parameters. Each area declares its own in `areas/`. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AuthRoutes &
  PasswordResetRoutes;

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: RouteProp<RootRoutes, Name>;
}
