import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useChatSearch } from '@/hooks/messaging/use-chat-search';
import type { MessageSearchResult } from '@/services/messaging/views/chat-search';
import { getSearchSnippet } from '@/utils/search-snippet';

import { getFirstName, summarizeMessageBody } from '../message-summary';
import { SectionHeading } from '../section-heading';
import { ChatRow } from './chat-row';
import { ChatRowFrame } from './chat-row-frame';
import { PreviewEmphasis, PreviewText } from './preview-text';

interface MessageResultProps extends MessageSearchResult {
  query: string;
  onPress: () => void;
}

function MessageResultRow({
  chat,
  message,
  query,
  onPress,
}: MessageResultProps): ReactElement {
  const { t } = useTranslation();
  const { text } = summarizeMessageBody(message.body);
  const { before, match, after } = getSearchSnippet(text, query);
  const name = message.isOwn ? t('common.you') : getFirstName(message.sender);

  return (
    <ChatRowFrame chat={chat} timestamp={message.createdAt} onPress={onPress}>
      <PreviewText>
        {message.isOwn || chat.type === 'group'
          ? t('chats.row.senderPrefix', { name, text: before })
          : before}
        <PreviewEmphasis>{match}</PreviewEmphasis>
        {after}
      </PreviewText>
    </ChatRowFrame>
  );
}

interface Props {
  query: string;
  onOpenChat: (conversationId: string, messageId?: string) => void;
  onClear: () => void;
}

export function ChatSearchResults({
  query,
  onOpenChat,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { chats, messages } = useChatSearch(query);
  const results = [...chats, ...messages];

  if (results.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        accentIcon="chatbubble"
        title={t('chats.search.emptyTitle')}
        description={t('chats.search.emptyDescription', { query })}
        action={{ label: t('chats.empty.showAll'), onPress: onClear }}
      />
    );
  }

  return (
    <FlashList
      data={results}
      keyExtractor={(item) => ('message' in item ? item.message.id : item.id)}
      getItemType={(item) => ('message' in item ? 'message' : 'chat')}
      renderItem={({ item, index }) =>
        'message' in item ? (
          <>
            {index === chats.length && (
              <SectionHeading title={t('chats.search.messages')} />
            )}
            <MessageResultRow
              {...item}
              query={query}
              onPress={() => onOpenChat(item.chat.id, item.message.id)}
            />
          </>
        ) : (
          <>
            {index === 0 && <SectionHeading title={t('chats.search.chats')} />}
            <ChatRow chat={item} onOpen={onOpenChat} />
          </>
        )
      }
      ListHeaderComponent={
        <Text variant="small" color="textSecondary" style={styles.scope}>
          {t('chats.search.scope')}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  scope: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
