import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { ChatAvatar } from '@/components/modules/chats/chat-avatar';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { useChat } from '@/hooks/messaging/use-chat';
import { formatListTimestamp } from '@/i18n/format-date';
import type { Call } from '@/state/call-store';

import { summarizeCall } from './call-summary';
import { StartCallButton } from './start-call-button';

export function CallHistoryRow({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const openChat = useOpenChat();
  const { chat } = useChat(call.conversationId);
  const { title, detail, tone } = summarizeCall(call);

  const isOutgoing = call.startedBy.id === userId;
  const color = tone === 'neutral' ? 'textSecondary' : tone;

  return (
    <View role="listitem" style={styles.row}>
      <Pressable
        feedback="highlight"
        onPress={() => openChat(call.conversationId)}
        style={styles.summary}
      >
        <View style={styles.avatar}>
          {chat && <ChatAvatar chat={chat} size={sizes.chatAvatar} />}
        </View>
        <View style={styles.lines}>
          <UserName
            name={chat?.title ?? title}
            verified={chat?.peer?.isVerified}
          />
          <View style={styles.result}>
            <View
              role="img"
              aria-label={t(
                `calls.entry.${isOutgoing ? 'outgoing' : 'incoming'}`,
              )}
              style={styles.direction}
            >
              <Icon
                name={isOutgoing ? 'arrow-up' : 'arrow-down'}
                size={15}
                color={color}
              />
            </View>
            <Text variant="small" color={color} numberOfLines={1}>
              {detail ?? title}
            </Text>
          </View>
        </View>
        <Text variant="caption" color="textSecondary">
          {formatListTimestamp(call.startedAt)}
        </Text>
      </Pressable>
      {chat && (
        <View style={styles.action}>
          <StartCallButton
            chat={chat}
            label={t('calls.list.callUser', { name: chat.title })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  summary: {
    minHeight: sizes.chatRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter + sizes.touchTarget + spacing.md,
  },
  avatar: { width: sizes.chatAvatar },
  lines: { flex: 1, gap: 2 },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  direction: { transform: [{ rotate: '45deg' }] },
  action: { position: 'absolute', right: spacing.gutter },
});
