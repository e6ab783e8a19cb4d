import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { ChatState } from '@/components/modules/chats/chat-state';
import { DirectChatInfo } from '@/components/modules/chats/info/direct-chat-info';
import { GroupInfo } from '@/components/modules/chats/info/group-info';
import { GroupInfoHeader } from '@/components/modules/chats/info/group-info-header';
import { useChat } from '@/hooks/messaging/use-chat';
import type { ScreenProps } from '@/navigation/routes';
import type { ChatDetails } from '@/services/messaging/view-models';

function renderInfo(chat: ChatDetails): ReactElement {
  if (chat.peer) {
    return <DirectChatInfo chat={chat} peer={chat.peer} />;
  }

  return chat.isMember ? (
    <GroupInfo chat={chat} />
  ) : (
    <GroupInfoHeader chat={chat} isAdmin={false} />
  );
}

export function ConversationInfoScreen({
  route: { params },
}: ScreenProps<'ConversationInfo'>): ReactElement {
  const { t } = useTranslation();
  const chatState = useChat(params.conversationId);
  const isGroup = chatState.chat?.type === 'group';
  const title = t(isGroup ? 'chatInfo.groupTitle' : 'chatInfo.directTitle');

  return (
    <Screen header={<Header title={title} />}>
      <OfflineBanner />
      <ChatState state={chatState} skeleton={<ListSkeleton />}>
        {renderInfo}
      </ChatState>
    </Screen>
  );
}
