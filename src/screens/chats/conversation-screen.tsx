import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/screen';
import { ConversationPane } from '@/components/modules/chats/conversation/conversation-pane';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { ScreenProps } from '@/navigation/routes';

export function ConversationScreen({
  route: { params },
}: ScreenProps<'Conversation'>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  return (
    <Screen>
      <ConversationPane
        conversationId={params.conversationId}
        initialMessageId={params.messageId}
        isFocused={isFocused}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
