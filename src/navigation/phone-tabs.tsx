import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/common/tab-bar';
import { useLocaleSync } from '@/hooks/account/use-locale-sync';
import { useChangeFailureToasts } from '@/hooks/chats/use-change-failure-toasts';
import { useFriendSummary } from '@/hooks/friends/use-friend-summary';
import { useUnreadChatCount } from '@/hooks/messaging/use-unread-chat-count';
import { useUnreadActivityCount } from '@/hooks/moments/use-moment-activity';
import { useSettingsReturn } from '@/hooks/verification/use-settings-return';
import { useOpenOrderCount } from '@/hooks/stores/use-own-store';
import { MeScreen } from '@/screens/account/me-screen';
import { ChatsScreen } from '@/screens/chats/chats-screen';
import { MomentsScreen } from '@/screens/moments/moments-screen';
import { StoresScreen } from '@/screens/stores/stores-screen';
import { WalletScreen } from '@/screens/wallet/wallet-screen';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export const tabPaths: Record<Exclude<keyof TabRoutes, 'Calls'>, string> = {
  Chats: 'chats',
  Moments: 'moments',
  Stores: 'stores',
  Wallet: 'wallet',
  Me: 'me',
};

export function PhoneTabs(): ReactElement {
  const { t } = useTranslation();
  const { data: friendSummary } = useFriendSummary();
  const unreadActivityCount = useUnreadActivityCount();
  const unreadChatCount = useUnreadChatCount();
  const openOrderCount = useOpenOrderCount();

  useLocaleSync();
  useChangeFailureToasts();
  useSettingsReturn();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ title: t('tabs.chats'), tabBarBadge: unreadChatCount }}
      />
      <Tab.Screen
        name="Moments"
        component={MomentsScreen}
        options={{ title: t('tabs.moments'), tabBarBadge: unreadActivityCount }}
      />
      <Tab.Screen
        name="Stores"
        component={StoresScreen}
        options={{ title: t('tabs.stores'), tabBarBadge: openOrderCount }}
      />
      <Tab.Screen
        name="Wallet"
        component={WalletScreen}
        options={{ title: t('tabs.wallet') }}
      />
      <Tab.Screen
        name="Me"
        component={MeScreen}
        options={{
          title: t('tabs.me'),
          tabBarBadge: friendSummary?.incomingRequestCount,
        }}
      />
    </Tab.Navigator>
  );
}
