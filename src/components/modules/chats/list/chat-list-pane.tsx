import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/error-state';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { SearchField } from '@/components/ui/search-field';
import type { TextInputHandle } from '@/components/ui/text-input';
import { sizes, spacing } from '@/config/theme';
import { useChatShortcuts } from '@/hooks/desktop/use-chat-shortcuts';
import { useChatList } from '@/hooks/messaging/use-chat-list';
import type { ChatFilter } from '@/services/messaging/view-models';

import { ChatFilterChips } from './chat-filter-chips';
import { ChatList } from './chat-list';
import { ChatListEmptyState } from './chat-list-empty-state';
import { ChatListHeader } from './chat-list-header';
import { ChatSearchResults } from './chat-search-results';

interface Props {
  selectedConversationId?: string;
  /** `messageId` is set for a search result. Rows re-render when this callback changes. */
  onOpenChat: (conversationId: string, messageId?: string) => void;
}

/** The list of chats with its header, search and filters. Fills its parent. */
export function ChatListPane({
  selectedConversationId,
  onOpenChat,
}: Props): ReactElement {
  const searchRef = useRef<TextInputHandle>(null);
  const [filter, setFilter] = useState<ChatFilter>('all');
  const [searchText, setSearchText] = useState('');
  const { chats, status, error, refresh } = useChatList(filter);

  const query = searchText.trim();
  const hasControls =
    status === 'loading' || chats.length > 0 || filter !== 'all';

  useChatShortcuts({
    chats,
    selectedConversationId,
    hasSearchText: searchText !== '',
    openChat: onOpenChat,
    focusSearch: () => searchRef.current?.focus(),
    clearSearch: () => setSearchText(''),
  });

  function renderContent(): ReactElement {
    if (query !== '') {
      return (
        <ChatSearchResults
          query={query}
          onOpenChat={onOpenChat}
          onClear={() => setSearchText('')}
        />
      );
    }

    if (status === 'loading') {
      return <ListSkeleton avatarSize={sizes.chatAvatar} />;
    }

    if (status === 'error') {
      return <ErrorState error={error} onRetry={() => void refresh()} />;
    }

    if (chats.length === 0) {
      return (
        <ChatListEmptyState
          filter={filter}
          onShowAll={() => setFilter('all')}
        />
      );
    }

    return (
      <ChatList
        key={filter}
        chats={chats}
        selectedConversationId={selectedConversationId}
        onOpenChat={onOpenChat}
        onRefresh={refresh}
      />
    );
  }

  return (
    <View style={styles.pane}>
      <ChatListHeader />
      {(hasControls || query !== '') && (
        <SearchField
          ref={searchRef}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      {hasControls && query === '' && (
        <ChatFilterChips value={filter} onChange={setFilter} />
      )}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  search: { marginHorizontal: spacing.gutter },
});
