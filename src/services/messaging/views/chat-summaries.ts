import type {
  MessagingState,
  StoredConversation,
} from '@/state/messaging-store';

import {
  compareNewestFirst,
  selectLaterTime,
} from '../conversations/conversation-order';
import type { QueuedItem } from '../sending/queued-item';
import type { ChatDetails, ChatFilter, ChatSummary } from '../view-models';
import { listChatMessages } from './chat-messages';

export interface SummarySources {
  ownUserId: string;
  state: Pick<
    MessagingState,
    'conversations' | 'histories' | 'drafts' | 'users'
  >;
  queuedItems: QueuedItem[];
}

const FILTERS: Record<ChatFilter, (chat: ChatSummary) => boolean> = {
  all: () => true,
  unread: (chat) => chat.unreadCount > 0,
  groups: (chat) => chat.type === 'group',
};

export function toChatDetails(conversation: StoredConversation): ChatDetails {
  const { id, type, peer, unreadCount, isMuted } = conversation;

  return {
    id,
    type,
    title: peer?.displayName ?? conversation.name ?? '',
    photoUrl: peer?.avatarUrl ?? conversation.photoUrl,
    peer,
    unreadCount,
    isMuted,
    isMember: conversation.sendRestriction !== 'not_member',
    conversation,
  };
}

function buildChatSummary(
  conversation: StoredConversation,
  { ownUserId, state, queuedItems }: SummarySources,
): ChatSummary {
  const { id } = conversation;
  const messages = state.histories[id]?.messages.slice(-1) ?? [];
  const lastMessage = listChatMessages({
    ownUserId,
    conversation,
    history: { messages, quotedMessages: [] },
    queuedItems,
    users: state.users,
  }).at(-1);

  return {
    ...toChatDetails(conversation),
    lastMessage: lastMessage ?? null,
    isLastMessageMissing: !lastMessage && messages.length > 0,
    lastActivityAt: selectLaterTime(
      conversation.lastActivityAt,
      lastMessage?.createdAt ?? conversation.lastActivityAt,
    ),
    draft: state.drafts[id] ?? '',
  };
}

/** A direct chat that was only opened is not listed. */
function isListed(chat: ChatSummary): boolean {
  return (
    chat.conversation.lastSequenceNumber > 0 ||
    chat.lastMessage !== null ||
    chat.draft !== ''
  );
}

/** Lists chats by last activity, newest first. */
export function listChatSummaries(
  sources: SummarySources,
  filter: ChatFilter,
): ChatSummary[] {
  return Object.values(sources.state.conversations)
    .map((conversation) => buildChatSummary(conversation, sources))
    .filter((chat) => isListed(chat) && FILTERS[filter](chat))
    .sort(compareNewestFirst);
}
