import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserRow } from '@/components/common/user-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { useChatUser } from '@/hooks/messaging/use-chat-user';
import { useMessageActions } from '@/hooks/messaging/use-message-actions';
import type { ChatMessage } from '@/services/messaging/view-models';

interface ReactionRowProps {
  userId: string;
  emoji: string;
  onRemove?: () => void;
}

function ReactionRow({
  userId,
  emoji,
  onRemove,
}: ReactionRowProps): ReactElement | null {
  const { t } = useTranslation();
  const currentUser = useCurrentUser().data;
  const chatUser = useChatUser(userId);
  // The loaded messages mention the current user only once they have sent one.
  const user = userId === currentUser?.id ? currentUser : chatUser;

  return (
    user && (
      <UserRow
        user={user}
        description={onRemove && t('conversation.reactions.removeOwn')}
        trailing={<Text variant="heading">{emoji}</Text>}
        onPress={onRemove}
      />
    )
  );
}

interface Props {
  message: ChatMessage;
  canSend: boolean;
  onClose: () => void;
}

/** Lists who reacted to `message`. */
export function ReactionsSheet({
  message,
  canSend,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { setReaction } = useMessageActions(message.conversationId);

  function removeOwnReaction(): void {
    setReaction(message.id, null);
    onClose();
  }

  return (
    <Sheet visible title={t('conversation.reactions.title')} onClose={onClose}>
      <View style={styles.rows}>
        {message.reactions.flatMap(({ emoji, userIds }) =>
          userIds.map((userId) => (
            <ReactionRow
              key={userId}
              userId={userId}
              emoji={emoji}
              onRemove={
                canSend && userId === account.userId
                  ? removeOwnReaction
                  : undefined
              }
            />
          )),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.gutter },
});
