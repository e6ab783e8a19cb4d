import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement } from 'react';

import { usePlatform } from '@/hooks/app/use-platform';
import type { ChatSummary } from '@/services/messaging/view-models';

import { ChatActionsSheet } from './chat-actions-sheet';
import { ChatRow } from './chat-row';

/** At the top of the list, a chat that moves to the first position stays in view. */
const POSITION_CONFIG = { disabled: true };

interface Props {
  chats: ChatSummary[];
  selectedConversationId?: string;
  onOpenChat: (conversationId: string) => void;
  onRefresh: () => Promise<void>;
}

export const ChatList = memo(function ChatList({
  chats,
  selectedConversationId,
  onOpenChat,
  onRefresh,
}: Props): ReactElement {
  const { haptics } = usePlatform();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [actionsChat, setActionsChat] = useState<ChatSummary | null>(null);

  const openActions = useCallback(
    (chat: ChatSummary) => {
      haptics.play('selection');
      setActionsChat(chat);
    },
    [haptics],
  );

  async function refreshChats(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <>
      <FlashList
        data={chats}
        keyExtractor={(chat) => chat.id}
        renderItem={({ item }) => (
          <ChatRow
            chat={item}
            isSelected={item.id === selectedConversationId}
            onOpen={onOpenChat}
            onLongPress={openActions}
          />
        )}
        maintainVisibleContentPosition={POSITION_CONFIG}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={() => void refreshChats()}
      />
      {actionsChat && (
        <ChatActionsSheet
          chat={actionsChat}
          onClose={() => setActionsChat(null)}
        />
      )}
    </>
  );
});
