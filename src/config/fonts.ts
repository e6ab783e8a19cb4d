import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.medium]: Quicksand_500Medium,
  [fontFamilies.semibold]: Quicksand_600SemiBold,
  [fontFamilies.bold]: Quicksand_700Bold,
  ...Ionicons.font,
};
