import { createPathConfigForStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DesktopHomeScreen } from '@/screens/desktop/desktop-home-screen';

import { passwordResetScreens } from './areas/auth';
import { NavigationRoot } from './navigation-root';

const desktopStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    DesktopHome: { screen: DesktopHomeScreen, linking: '' },
    ...passwordResetScreens,
  },
});

const DesktopStack = desktopStack.getComponent();

const linking = {
  prefixes: [],
  config: { screens: createPathConfigForStaticNavigation(desktopStack) ?? {} },
};

export function DesktopShell(): ReactElement {
  return (
    <NavigationRoot linking={linking}>
      <DesktopStack />
    </NavigationRoot>
  );
}
