import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIsSignedIn, useIsSignedOut } from '@/hooks/app/use-session-state';

import { accountScreens } from './areas/account';
import { authScreens, passwordResetScreens } from './areas/auth';
import { chatsScreens } from './areas/chats';
import { devicesScreens } from './areas/devices';
import { friendsScreens } from './areas/friends';
import { momentsScreens } from './areas/moments';
import { verificationScreens } from './areas/verification';
import { storesScreens } from './areas/stores';
import { walletScreens } from './areas/wallet';
import { PhoneTabs, tabPaths } from './phone-tabs';

/** A change of session replaces the whole stack with the first screen of the other group. */
export const phoneStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: { screen: PhoneTabs, linking: { screens: tabPaths } },
        ...accountScreens,
        ...chatsScreens,
        ...devicesScreens,
        ...friendsScreens,
        ...momentsScreens,
        ...verificationScreens,
        ...storesScreens,
        ...walletScreens,
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: authScreens,
    },
    PasswordReset: { screens: passwordResetScreens },
  },
});
