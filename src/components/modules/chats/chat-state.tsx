import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { ErrorState } from '@/components/common/error-state';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { useChat } from '@/hooks/messaging/use-chat';
import type { ChatDetails } from '@/services/messaging/view-models';

interface Props {
  state: ReturnType<typeof useChat>;
  skeleton: ReactNode;
  children: (chat: ChatDetails) => ReactNode;
}

/** Shows a chat once it has loaded; until then, its loading, error or not-found state. */
export function ChatState({ state, skeleton, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (state.chat) {
    return children(state.chat);
  }

  if (state.status === 'not-found') {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        accentIcon="help"
        title={t('conversation.notFoundTitle')}
        description={t('conversation.notFoundDescription')}
        action={{
          label: t('conversation.backToChats'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
        }}
      />
    );
  }

  if (state.status === 'error') {
    return <ErrorState error={state.error} onRetry={state.retry} />;
  }

  return skeleton;
}
