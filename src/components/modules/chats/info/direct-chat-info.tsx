import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BlockUserSheet } from '@/components/modules/friends/block-user-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePresenceLabel } from '@/hooks/chats/use-presence-label';
import { useFriendshipAction } from '@/hooks/friends/use-friendship-action';
import type { ChatDetails, ChatUser } from '@/services/messaging/view-models';

import { ChatAvatar } from '../chat-avatar';
import { LARGE_AVATAR_SIZE } from '../group-photo-editor';
import { getFirstName } from '../message-summary';
import { ChatIdentity } from './chat-identity';
import { MuteRow } from './mute-row';

interface Props {
  chat: ChatDetails;
  peer: ChatUser;
}

export function DirectChatInfo({ chat, peer }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const presenceLabel = usePresenceLabel(peer.id);
  const { runAction, pendingAction } = useFriendshipAction(peer.id);
  const [isBlockSheetVisible, setIsBlockSheetVisible] = useState(false);
  const name = getFirstName(peer);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ChatIdentity
        chat={chat}
        avatar={<ChatAvatar chat={chat} size={LARGE_AVATAR_SIZE} />}
        subtitle={[`@${peer.username}`, presenceLabel]
          .filter(Boolean)
          .join(' · ')}
      />
      <ListGroup footer={t('chatInfo.encryptionFooter')}>
        <ListRow
          icon="person-outline"
          title={t('chatInfo.viewProfile')}
          onPress={() =>
            navigation.navigate('UserProfile', { userId: peer.id })
          }
        />
        <MuteRow chat={chat} />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('chatInfo.safetyNumber.title')}
          onPress={() => navigation.navigate('SafetyNumber', { user: peer })}
        />
      </ListGroup>
      <ListGroup>
        {chat.conversation.sendRestriction === 'user_blocked' ? (
          <ListRow
            icon="lock-open-outline"
            title={t('chatInfo.unblock', { name })}
            trailing={null}
            disabled={pendingAction !== null}
            onPress={() => runAction('unblock')}
          />
        ) : (
          <ListRow
            destructive
            icon="ban-outline"
            title={t('chatInfo.block', { name })}
            onPress={() => setIsBlockSheetVisible(true)}
          />
        )}
      </ListGroup>
      <BlockUserSheet
        user={peer}
        visible={isBlockSheetVisible}
        onClose={() => setIsBlockSheetVisible(false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
});
