import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatIllustration } from '@/components/common/chat-illustration';
import { EmptyState } from '@/components/common/empty-state';
import { ConversationPane } from '@/components/modules/chats/conversation/conversation-pane';
import { ChatListPane } from '@/components/modules/chats/list/chat-list-pane';
import { NotificationPrompt } from '@/components/modules/desktop/notification-prompt';
import { TransferNotice } from '@/components/modules/desktop/transfer-notice';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useDetailParam } from '@/hooks/desktop/use-detail-param';
import type { ScreenProps } from '@/navigation/routes';

export function DesktopChatList(): ReactElement {
  const navigation = useAppNavigation();
  const selectedConversationId = useDetailParam('conversationId');

  const openChat = useCallback(
    (conversationId: string, messageId?: string) =>
      navigation.navigate('Conversation', { conversationId, messageId }),
    [navigation],
  );

  return (
    <>
      <ChatListPane
        selectedConversationId={selectedConversationId}
        onOpenChat={openChat}
      />
      <TransferNotice />
    </>
  );
}

/** Has no back button, since the list stays in view. */
export function DesktopConversation({
  route: { params },
}: ScreenProps<'Conversation'>): ReactElement {
  return (
    <ConversationPane
      conversationId={params.conversationId}
      initialMessageId={params.messageId}
      isFocused={useIsFocused()}
    />
  );
}

export function EmptyChatDetail(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        illustration={<ChatIllustration />}
        title={t('desktop.empty.chatsTitle')}
        description={t('desktop.encrypted')}
      />
      <View style={styles.prompt}>
        <NotificationPrompt />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    padding: spacing.xl,
  },
});
