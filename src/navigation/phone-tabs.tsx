import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/common/tab-bar';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export const tabPaths: Record<keyof TabRoutes, string> = {
  Chats: 'chats',
  Me: 'me',
};

export function PhoneTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {null}
    </Tab.Navigator>
  );
}
