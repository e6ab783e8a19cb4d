import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { AddMembersScreen } from '@/screens/chats/add-members-screen';
import { ConversationInfoScreen } from '@/screens/chats/conversation-info-screen';
import { ConversationScreen } from '@/screens/chats/conversation-screen';
import { MessageInfoScreen } from '@/screens/chats/message-info-screen';
import { NewChatScreen } from '@/screens/chats/new-chat-screen';
import { NewGroupDetailsScreen } from '@/screens/chats/new-group-details-screen';
import { NewGroupScreen } from '@/screens/chats/new-group-screen';
import { SafetyNumberScreen } from '@/screens/chats/safety-number-screen';
import type { ChatUser } from '@/services/messaging/view-models';

export type ChatsRoutes = {
  Conversation: { conversationId: string; messageId?: string };
  ConversationInfo: { conversationId: string };
  AddMembers: { conversationId: string };
  MessageInfo: { conversationId: string; messageId: string };
  SafetyNumber: { user: ChatUser };
  NewChat: undefined;
  NewGroup: undefined;
  NewGroupDetails: { members: ChatUser[] };
};

function getConversationId(route: {
  params?: { conversationId?: string };
}): string {
  return route.params?.conversationId ?? '';
}

export const chatsScreens = {
  Conversation: {
    screen: ConversationScreen,
    linking: 'chats/:conversationId',
    // A swipe on a message is a reply, so only the screen's edge goes back.
    options: { fullScreenGestureEnabled: false },
    getId: getConversationId,
  },
  ConversationInfo: {
    screen: ConversationInfoScreen,
    linking: 'chats/:conversationId/info',
    getId: getConversationId,
  },
  AddMembers: { screen: AddMembersScreen },
  MessageInfo: { screen: MessageInfoScreen },
  SafetyNumber: { screen: SafetyNumberScreen },
  NewChat: { screen: NewChatScreen, linking: 'new-chat' },
  NewGroup: { screen: NewGroupScreen, linking: 'new-group' },
  NewGroupDetails: { screen: NewGroupDetailsScreen },
} satisfies ScreenDefinitions<ChatsRoutes>;
