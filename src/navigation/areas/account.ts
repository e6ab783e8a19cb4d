import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { EditProfileScreen } from '@/screens/account/edit-profile-screen';

export type AccountRoutes = {
  EditProfile: undefined;
};

export const accountScreens = {
  EditProfile: { screen: EditProfileScreen, linking: 'me/edit' },
} satisfies ScreenDefinitions<AccountRoutes>;
