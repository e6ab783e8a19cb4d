import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/common/offline-banner';
import { JoinCallBar } from '@/components/modules/calls/join-call-bar';
import { spacing } from '@/config/theme';
import { useIsCallOnScreen } from '@/hooks/calls/use-calls';
import { useDesktopWindow } from '@/hooks/desktop/use-desktop-window';
import { useChat } from '@/hooks/messaging/use-chat';
import { useIsOnline } from '@/hooks/use-is-online';

import { ChatState } from '../chat-state';
import { ConversationBody } from './conversation-body';
import { ConversationHeader } from './conversation-header';
import { NonFriendBar } from './non-friend-bar';
import { SaveFailureBanner } from './save-failure-banner';
import { TimelineSkeleton } from './timeline-skeleton';

interface Props {
  conversationId: string;
  /** The message to open at, such as a search result. */
  initialMessageId?: string;
  /** Messages are marked as read only while the pane is focused. */
  isFocused: boolean;
  /** Omit it to hide the back button. */
  onBack?: () => void;
}

/** A whole conversation. Fills its parent. */
export function ConversationPane({
  conversationId,
  initialMessageId,
  isFocused,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const chatState = useChat(conversationId);
  const isOnline = useIsOnline();
  const isCallOnScreen = useIsCallOnScreen();
  // The desktop's list pane already shows the offline banner.
  const isPhone = useDesktopWindow() === null;

  return (
    <View style={styles.pane}>
      <ConversationHeader chat={chatState.chat} onBack={onBack} />
      <JoinCallBar conversationId={conversationId} />
      {!isOnline && isPhone && (
        <View style={styles.banner}>
          <OfflineBanner message={t('chats.offline')} />
        </View>
      )}
      <SaveFailureBanner />
      <ChatState state={chatState} skeleton={<TimelineSkeleton />}>
        {(chat) => (
          <>
            {chat.peer &&
              !chat.conversation.isPeerFriend &&
              chat.conversation.sendRestriction === null &&
              isOnline && <NonFriendBar user={chat.peer} />}
            <ConversationBody
              key={`${chat.id}/${initialMessageId}`}
              chat={chat}
              initialMessageId={initialMessageId}
              isFocused={isFocused && !isCallOnScreen}
            />
          </>
        )}
      </ChatState>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  banner: { paddingTop: spacing.sm },
});
