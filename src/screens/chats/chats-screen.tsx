import { useCallback, type ReactElement } from 'react';

import { Screen } from '@/components/common/screen';
import { ChatListPane } from '@/components/modules/chats/list/chat-list-pane';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

export function ChatsScreen(): ReactElement {
  const navigation = useAppNavigation();

  const openChat = useCallback(
    (conversationId: string, messageId?: string) =>
      navigation.navigate('Conversation', { conversationId, messageId }),
    [navigation],
  );

  return (
    <Screen inTabs>
      <ChatListPane onOpenChat={openChat} />
    </Screen>
  );
}
