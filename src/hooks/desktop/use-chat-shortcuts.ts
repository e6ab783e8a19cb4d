import type { ChatSummary } from '@/services/messaging/view-models';

import { useIsSectionSelected } from './use-is-section-selected';
import { useShortcut } from './use-shortcut';

interface ChatShortcuts {
  chats: ChatSummary[];
  selectedConversationId: string | undefined;
  hasSearchText: boolean;
  openChat: (conversationId: string) => void;
  focusSearch: () => void;
  clearSearch: () => void;
}

/** The shortcuts of the chat list, which apply while it is in view. */
export function useChatShortcuts({
  chats,
  selectedConversationId,
  hasSearchText,
  openChat,
  focusSearch,
  clearSearch,
}: ChatShortcuts): void {
  const isEnabled = useIsSectionSelected();

  function openAdjacentChat(offset: number): void {
    const index = chats.findIndex(({ id }) => id === selectedConversationId);
    const chat = chats[index === -1 ? 0 : index + offset];

    if (chat) {
      openChat(chat.id);
    }
  }

  useShortcut('previousChat', () => openAdjacentChat(-1), isEnabled);
  useShortcut('nextChat', () => openAdjacentChat(1), isEnabled);
  useShortcut('search', focusSearch, isEnabled);
  useShortcut('close', clearSearch, isEnabled && hasSearchText);
}
