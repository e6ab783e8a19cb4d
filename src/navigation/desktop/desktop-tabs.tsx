import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabRoutes } from '../routes';
import { NavigationRail } from './navigation-rail';
import { desktopSections } from './sections';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The rail and the selected section's list pane. */
export function DesktopTabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
      tabBar={({ state }) => <NavigationRail selectedIndex={state.index} />}
    >
      {desktopSections.map(({ name, list }) => (
        <Tab.Screen key={name} name={name} component={list} />
      ))}
    </Tab.Navigator>
  );
}
