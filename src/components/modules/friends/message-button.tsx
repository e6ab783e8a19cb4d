import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { useOpenDirectChat } from '@/hooks/messaging/use-chat-mutations';

interface Props {
  userId: string;
  variant: 'primary' | 'secondary' | 'text';
  style?: StyleProp<ViewStyle>;
}

export function MessageButton({ userId, variant, style }: Props): ReactElement {
  const { t } = useTranslation();
  const openChat = useOpenChat();
  const openDirectChat = useOpenDirectChat();

  function openConversation(): void {
    openDirectChat.mutate(userId, {
      onSuccess: openChat,
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Button
      label={t('friends.profile.message')}
      icon="chatbubble-outline"
      variant={variant}
      loading={openDirectChat.isPending}
      onPress={openConversation}
      style={style}
    />
  );
}
