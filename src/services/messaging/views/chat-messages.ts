import { toStagedMediaItem } from '@/services/media/media-item';
import type { StoredConversation } from '@/state/messaging-store';

import type { History } from '../history/history';
import { applyChange, type StoredMessage } from '../history/stored-message';
import type { QueuedItem } from '../sending/queued-item';
import type {
  ChatMessage,
  ChatUser,
  DeliveryStatus,
  MessageQuote,
  ReactionGroup,
} from '../view-models';
import { toMessageBody } from './message-body';

/** Queued entries are ordered after every entry that the server has numbered. */
const FIRST_QUEUED_SEQUENCE_NUMBER = 2 ** 50;

export interface ChatSources {
  ownUserId: string;
  conversation: StoredConversation;
  history: Pick<History, 'messages' | 'quotedMessages'>;
  /** Of any conversation. */
  queuedItems: QueuedItem[];
  users: Record<string, ChatUser>;
}

/** Returns the history by message id, as it will be once the queue is sent. */
function applyQueuedItems(
  { history, ownUserId: senderId }: ChatSources,
  queuedItems: QueuedItem[],
): Map<string, StoredMessage> {
  const messages = new Map(
    history.messages.map((message) => [message.id, message]),
  );

  queuedItems.forEach(({ id, action, createdAt }, index) => {
    const entry = {
      id,
      senderId,
      sequenceNumber: FIRST_QUEUED_SEQUENCE_NUMBER + index,
    };

    if ('targetMessageId' in action) {
      const target = messages.get(action.targetMessageId);
      if (target) {
        messages.set(target.id, applyChange(target, { ...action, ...entry }));
      }
    } else if (!messages.has(id)) {
      const { text, replyToId } = action;
      const content = { type: 'text', text, replyToId } as const;
      messages.set(id, { ...entry, createdAt, content });
    }
  });
  return messages;
}

function groupReactions(
  { reactions = {} }: StoredMessage,
  ownUserId: string,
): ReactionGroup[] {
  const userIdsByEmoji = new Map<string, string[]>();
  for (const [userId, { emoji }] of Object.entries(reactions)) {
    if (emoji !== null) {
      userIdsByEmoji.set(emoji, [...(userIdsByEmoji.get(emoji) ?? []), userId]);
    }
  }

  return Array.from(userIdsByEmoji, ([emoji, userIds]) => ({
    emoji,
    userIds,
    isOwn: userIds.includes(ownUserId),
  }));
}

function getDeliveryStatus(
  { sequenceNumber }: StoredMessage,
  queuedItem: QueuedItem | undefined,
  conversation: StoredConversation,
): DeliveryStatus {
  if (queuedItem) {
    return queuedItem.failure ? 'failed' : 'sending';
  }
  if (sequenceNumber <= conversation.readSequenceNumber) {
    return 'read';
  }
  return sequenceNumber <= conversation.deliveredSequenceNumber
    ? 'delivered'
    : 'sent';
}

/** Lists the messages that this device can show, oldest first, with the queue's effects. */
export function listChatMessages(sources: ChatSources): ChatMessage[] {
  const { ownUserId, conversation, history, users } = sources;
  const queuedItems = sources.queuedItems.filter(
    ({ conversationId }) => conversationId === conversation.id,
  );
  const messages = applyQueuedItems(sources, queuedItems);

  function findQueuedItem(message: StoredMessage): QueuedItem | undefined {
    return message.sequenceNumber >= FIRST_QUEUED_SEQUENCE_NUMBER
      ? queuedItems.find(({ id }) => id === message.id)
      : undefined;
  }

  function getBody(message: StoredMessage): MessageQuote['body'] {
    const body = toMessageBody(message);
    const action = findQueuedItem(message)?.action;
    if (action?.kind !== 'media' || body?.type !== 'text') {
      return body;
    }
    const attachments = action.files.map(toStagedMediaItem);
    return { type: 'media', caption: body.text, attachments };
  }

  function getQuote({ content }: StoredMessage): MessageQuote | null {
    const messageId = 'replyToId' in content ? content.replyToId : undefined;
    if (!messageId) {
      return null;
    }

    const target =
      messages.get(messageId) ??
      history.quotedMessages.find(({ id }) => id === messageId);
    return {
      messageId,
      sender: (target && users[target.senderId]) ?? null,
      isOwn: target?.senderId === ownUserId,
      body: target ? getBody(target) : null,
    };
  }

  return [...messages.values()].flatMap((message) => {
    const body = getBody(message);
    if (!body) {
      return [];
    }

    const queuedItem = findQueuedItem(message);
    const isOwn = message.senderId === ownUserId;
    const hasStatus = isOwn && (body.type === 'text' || body.type === 'media');
    return {
      id: message.id,
      conversationId: conversation.id,
      sequenceNumber: queuedItem ? null : message.sequenceNumber,
      sender: users[message.senderId] ?? null,
      isOwn,
      createdAt: message.createdAt,
      body,
      quote: getQuote(message),
      isEdited: message.edit !== undefined,
      reactions: groupReactions(message, ownUserId),
      status: hasStatus
        ? getDeliveryStatus(message, queuedItem, conversation)
        : null,
      failure: queuedItem?.failure ?? null,
    };
  });
}
