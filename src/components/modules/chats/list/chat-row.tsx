import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  HOVER_ACTION_SIZE,
  HoverActions,
} from '@/components/common/hover-actions';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/config/theme';
import { useTypingLabel } from '@/hooks/chats/use-typing-label';
import { useHover } from '@/hooks/desktop/use-hover';
import type { ChatSummary } from '@/services/messaging/view-models';

import { ChatRowFrame } from './chat-row-frame';
import { MessagePreview } from './message-preview';
import { PreviewEmphasis, PreviewText } from './preview-text';

interface Props {
  chat: ChatSummary;
  isSelected?: boolean;
  onOpen: (conversationId: string) => void;
  onLongPress?: (chat: ChatSummary) => void;
}

function ChatPreview({ chat }: { chat: ChatSummary }): ReactElement {
  const { t } = useTranslation();
  const typingLabel = useTypingLabel(chat);
  const isUnread = chat.unreadCount > 0;

  if (typingLabel) {
    return (
      <PreviewText>
        <PreviewEmphasis>{typingLabel}</PreviewEmphasis>
      </PreviewText>
    );
  }

  if (chat.draft.trim() !== '' && !isUnread) {
    return (
      <PreviewText>
        <PreviewEmphasis>{t('chats.row.draft')}</PreviewEmphasis>{' '}
        {chat.draft.trim()}
      </PreviewText>
    );
  }

  if (!chat.lastMessage) {
    const reason = chat.isLastMessageMissing ? 'earlierMessages' : 'noMessages';

    return <PreviewText>{t(`chats.row.${reason}`)}</PreviewText>;
  }

  return (
    <MessagePreview
      message={chat.lastMessage}
      isInGroup={chat.type === 'group'}
      isUnread={isUnread}
    />
  );
}

export const ChatRow = memo(function ChatRow({
  chat,
  isSelected,
  onOpen,
  onLongPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { unreadCount } = chat;
  const { canHover, isHovered, hoverProps } = useHover();

  return (
    <View {...hoverProps}>
      <ChatRowFrame
        chat={chat}
        timestamp={chat.lastActivityAt}
        isUnread={unreadCount > 0}
        isSelected={isSelected}
        onPress={() => onOpen(chat.id)}
        onLongPress={onLongPress && (() => onLongPress(chat))}
      >
        <ChatPreview chat={chat} />
        {chat.isMuted && (
          <View role="img" aria-label={t('chats.row.muted')}>
            <Icon name="notifications-off" size={16} color="textSecondary" />
          </View>
        )}
        {unreadCount > 0 && (
          <View
            role="img"
            aria-label={t('chats.row.unreadCount', { count: unreadCount })}
          >
            <Badge count={unreadCount} />
          </View>
        )}
      </ChatRowFrame>
      {canHover && onLongPress && (
        <HoverActions isHovered={isHovered} style={styles.hoverActions}>
          <IconButton
            variant="tinted"
            icon="ellipsis-horizontal"
            size={HOVER_ACTION_SIZE}
            label={t('desktop.hover.chatActions')}
            onPress={() => onLongPress(chat)}
          />
        </HoverActions>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  hoverActions: { right: spacing.lg, bottom: spacing.sm },
});
