import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { AccountScreen } from '@/screens/account/account-screen';
import { ChangePasswordScreen } from '@/screens/account/change-password-screen';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';
import { PrivacyScreen } from '@/screens/account/privacy-screen';

export type AccountRoutes = {
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  EditProfile: undefined;
  Privacy: undefined;
};

export const accountScreens = {
  Account: { screen: AccountScreen, linking: 'me/account' },
  ChangePassword: {
    screen: ChangePasswordScreen,
    linking: 'me/account/password',
  },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'me/account/delete' },
  EditProfile: { screen: EditProfileScreen, linking: 'me/edit' },
  Privacy: { screen: PrivacyScreen, linking: 'me/privacy' },
} satisfies ScreenDefinitions<AccountRoutes>;
