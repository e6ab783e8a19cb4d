import { foldText } from '@/utils/fold-text';

import type { StoredMessage } from '../history/stored-message';
import type { ChatMessage, ChatSummary } from '../view-models';
import { listChatMessages } from './chat-messages';
import { listChatSummaries, type SummarySources } from './chat-summaries';

const MAX_MESSAGE_RESULT_COUNT = 100;

export interface MessageSearchResult {
  chat: ChatSummary;
  message: ChatMessage;
}

export interface ChatSearchResults {
  chats: ChatSummary[];
  /** Newest first. */
  messages: MessageSearchResult[];
}

// Each keystroke searches every cached message, so each is folded only once.
const foldedTexts = new WeakMap<StoredMessage, string>();

function getFoldedText(message: StoredMessage): string {
  const { content, edit } = message;
  const foldedText =
    foldedTexts.get(message) ??
    ('text' in content ? foldText(edit?.text ?? content.text) : '');

  foldedTexts.set(message, foldedText);
  return foldedText;
}

/** Finds the chats and cached messages that contain every word of `query`, ignoring accents and case. */
export function searchChats(
  sources: SummarySources,
  query: string,
): ChatSearchResults {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return { chats: [], messages: [] };
  }

  const { ownUserId, state, queuedItems } = sources;
  const isMatch = (text: string) => words.every((word) => text.includes(word));
  const allChats = listChatSummaries(sources, 'all');

  function findMessages(chat: ChatSummary): MessageSearchResult[] {
    const messages = (state.histories[chat.id]?.messages ?? []).filter(
      (message) => isMatch(getFoldedText(message)),
    );
    return listChatMessages({
      ownUserId,
      conversation: chat.conversation,
      history: { messages, quotedMessages: [] },
      queuedItems: queuedItems.filter(
        ({ action }) => action.kind === 'deletion',
      ),
      users: state.users,
    })
      .filter(({ body }) => body.type !== 'deleted')
      .map((message) => ({ chat, message }));
  }

  return {
    chats: allChats.filter(({ title, peer }) =>
      isMatch(foldText(`${title} @${peer?.username ?? ''}`)),
    ),
    messages: allChats
      .flatMap(findMessages)
      .sort(
        (first, second) =>
          Date.parse(second.message.createdAt) -
          Date.parse(first.message.createdAt),
      )
      .slice(0, MAX_MESSAGE_RESULT_COUNT),
  };
}
