import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useSetMuted } from '@/hooks/messaging/use-chat-mutations';
import type { ChatSummary } from '@/services/messaging/view-models';

interface Props {
  chat: ChatSummary;
  onClose: () => void;
}

export function ChatActionsSheet({ chat, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setMuted = useSetMuted(chat.id);

  // The sheet unmounts before the request settles, which drops the callbacks of `mutate`.
  function toggleMuted(): void {
    setMuted.mutateAsync(!chat.isMuted).catch(showErrorToast);
  }

  return (
    <ActionSheet
      visible
      title={chat.title}
      onClose={onClose}
      actions={[
        {
          label: t(
            chat.isMuted ? 'chats.actions.unmute' : 'chats.actions.mute',
          ),
          icon: chat.isMuted
            ? 'notifications-outline'
            : 'notifications-off-outline',
          onPress: toggleMuted,
        },
        {
          label: t('chats.actions.viewInfo'),
          icon: 'information-circle-outline',
          onPress: () =>
            navigation.navigate('ConversationInfo', {
              conversationId: chat.id,
            }),
        },
      ]}
    />
  );
}
