import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatIllustration } from '@/components/common/chat-illustration';
import { EmptyState } from '@/components/common/empty-state';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { ChatFilter } from '@/services/messaging/view-models';

interface Props {
  filter: ChatFilter;
  onShowAll: () => void;
}

export function ChatListEmptyState({ filter, onShowAll }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  switch (filter) {
    case 'all':
      return (
        <EmptyState
          illustration={<ChatIllustration />}
          title={t('chats.empty.title')}
          description={t('chats.empty.description')}
          action={{
            label: t('chats.newChat'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('NewChat'),
          }}
        />
      );
    case 'unread':
      return (
        <EmptyState
          icon="chatbubbles-outline"
          accentIcon="checkmark-done"
          title={t('chats.empty.unreadTitle')}
          description={t('chats.empty.unreadDescription')}
          action={{ label: t('chats.empty.showAll'), onPress: onShowAll }}
        />
      );
    case 'groups':
      return (
        <EmptyState
          icon="people-outline"
          accentIcon="add"
          title={t('chats.empty.groupsTitle')}
          description={t('chats.empty.groupsDescription')}
          action={{
            label: t('chats.newGroup'),
            icon: 'people-outline',
            onPress: () => navigation.navigate('NewGroup'),
          }}
        />
      );
  }
}
