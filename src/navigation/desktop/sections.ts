import { omit } from 'es-toolkit';
import type { ComponentType } from 'react';

import { useFriendSummary } from '@/hooks/friends/use-friend-summary';
import { useUnreadChatCount } from '@/hooks/messaging/use-unread-chat-count';
import { useUnreadActivityCount } from '@/hooks/moments/use-moment-activity';
import type { Catalog } from '@/i18n/en';
import { MeScreen } from '@/screens/account/me-screen';
import { CallsScreen, EmptyCallDetail } from '@/screens/calls/calls-screen';
import {
  DesktopChatList,
  DesktopConversation,
  EmptyChatDetail,
} from '@/screens/desktop/chat-panes';
import { EmptyAccountDetail } from '@/screens/desktop/empty-account-detail';
import { EmptyWalletDetail } from '@/screens/desktop/empty-wallet-detail';
import {
  DesktopMomentFeed,
  EmptyMomentDetail,
} from '@/screens/desktop/moment-panes';
import { WalletScreen } from '@/screens/wallet/wallet-screen';

import { accountScreens } from '../areas/account';
import { chatsScreens } from '../areas/chats';
import { devicesScreens } from '../areas/devices';
import { friendsScreens } from '../areas/friends';
import { momentsScreens } from '../areas/moments';
import { walletScreens } from '../areas/wallet';
import type { RootRoutes, TabRoutes } from '../routes';
import type { ScreenDefinitions } from '../screen-definitions';

/** An entry of the navigation rail, with what its two panes show. */
export interface DesktopSection {
  name: keyof TabRoutes;
  /** The URL segment. */
  path: string;
  titleKey: `tabs.${keyof Catalog['tabs']}`;
  list: ComponentType;
  /** Gives the list pane more of the window, for a feed. */
  hasWideList?: boolean;
  /** Fills the detail pane while no screen is open. */
  emptyDetail: ComponentType;
  /** Any section can open these. The URL of one opens it in this section. */
  screens: Partial<ScreenDefinitions<RootRoutes>>;
  useBadgeCount?: () => number | undefined;
}

export const desktopSections: DesktopSection[] = [
  {
    name: 'Chats',
    path: 'chats',
    titleKey: 'tabs.chats',
    list: DesktopChatList,
    emptyDetail: EmptyChatDetail,
    screens: {
      ...chatsScreens,
      Conversation: {
        ...chatsScreens.Conversation,
        screen: DesktopConversation,
        options: { contentStyle: { maxWidth: '100%' } },
      },
    },
    useBadgeCount: useUnreadChatCount,
  },
  {
    name: 'Calls',
    path: 'calls',
    titleKey: 'tabs.calls',
    list: CallsScreen,
    emptyDetail: EmptyCallDetail,
    screens: {},
  },
  {
    name: 'Moments',
    path: 'moments',
    titleKey: 'tabs.moments',
    list: DesktopMomentFeed,
    hasWideList: true,
    emptyDetail: EmptyMomentDetail,
    screens: {
      ...momentsScreens,
      MomentDetail: {
        ...momentsScreens.MomentDetail,
        // Narrow, so that the media leaves the comments in view.
        options: { contentStyle: { maxWidth: 440 } },
      },
    },
    useBadgeCount: useUnreadActivityCount,
  },
  {
    name: 'Wallet',
    path: 'wallet',
    titleKey: 'tabs.wallet',
    list: WalletScreen,
    emptyDetail: EmptyWalletDetail,
    screens: omit(walletScreens, ['ScanPaymentCode']),
  },
  {
    name: 'Me',
    path: 'me',
    titleKey: 'tabs.me',
    list: MeScreen,
    emptyDetail: EmptyAccountDetail,
    screens: {
      ...accountScreens,
      ...friendsScreens,
      Devices: devicesScreens.Devices,
    },
    useBadgeCount: () => useFriendSummary().data?.incomingRequestCount,
  },
];
