import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';
import { PrivacyScreen } from '@/screens/account/privacy-screen';

export type AccountRoutes = {
  EditProfile: undefined;
  Privacy: undefined;
};

export const accountScreens = {
  EditProfile: { screen: EditProfileScreen, linking: 'me/edit' },
  Privacy: { screen: PrivacyScreen, linking: 'me/privacy' },
} satisfies ScreenDefinitions<AccountRoutes>;
