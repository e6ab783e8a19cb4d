import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { StartCallButton } from '@/components/modules/calls/start-call-button';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePresenceLabel } from '@/hooks/chats/use-presence-label';
import { useTypingLabel } from '@/hooks/chats/use-typing-label';
import { createStyles } from '@/hooks/use-theme';
import type { ChatDetails, ChatUser } from '@/services/messaging/view-models';

import { ChatAvatar } from '../chat-avatar';

const AVATAR_SIZE = 40;

function Subtitle({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {children}
    </Text>
  );
}

function PeerSubtitle({ peer }: { peer: ChatUser }): ReactElement {
  return (
    <Subtitle>{usePresenceLabel(peer.id) ?? `@${peer.username}`}</Subtitle>
  );
}

function ChatSubtitle({ chat }: { chat: ChatDetails }): ReactElement | null {
  const { t } = useTranslation();
  const typingLabel = useTypingLabel(chat);
  const count = chat.conversation.memberCount;

  if (typingLabel) {
    return (
      <Text
        variant="caption"
        weight="bold"
        color="primaryText"
        numberOfLines={1}
      >
        {typingLabel}
      </Text>
    );
  }

  if (chat.peer) {
    return <PeerSubtitle peer={chat.peer} />;
  }

  return chat.isMember ? (
    <Subtitle>{t('conversation.memberCount', { count })}</Subtitle>
  ) : null;
}

interface Props {
  /** Null while the chat is loading or unavailable. */
  chat: ChatDetails | null;
  onBack?: () => void;
}

export function ConversationHeader({ chat, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && (
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {chat && (
        <Pressable
          accessibilityHint={t('conversation.openInfo')}
          onPress={() =>
            navigation.navigate('ConversationInfo', { conversationId: chat.id })
          }
          style={styles.identity}
        >
          <ChatAvatar chat={chat} size={AVATAR_SIZE} />
          <View style={styles.lines}>
            <UserName name={chat.title} verified={chat.peer?.isVerified} />
            <ChatSubtitle chat={chat} />
          </View>
        </Pressable>
      )}
      {chat && <StartCallButton chat={chat} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  withBackButton: { paddingLeft: spacing.xs },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1 },
}));
