import { difference, uniq } from 'es-toolkit';

import { hasSameItems } from '@/utils/has-same-items';

import { MAX_CACHED_MESSAGE_COUNT } from '../limits';
import {
  applyChange,
  type Entry,
  isMessageChange,
  selectMessageCopy,
  type StoredMessage,
} from './stored-message';

/** The newest messages of a conversation, as far back as they were loaded. */
export interface History {
  /** Ascending by sequence number. */
  messages: StoredMessage[];
  /** Older messages that a loaded reply quotes. */
  quotedMessages: StoredMessage[];
  /** The cursor of the next older page; null at the start of the conversation. */
  nextBefore: number | null;
  /**
   * Every entry up to this number has been applied. Null before the first page,
   * when `messages` holds only the list preview and live messages.
   */
  coveredSequenceNumber: number | null;
}

export const EMPTY_HISTORY: History = {
  messages: [],
  quotedMessages: [],
  nextBefore: null,
  coveredSequenceNumber: null,
};

/** Unchanged messages keep their identity. A change whose target is absent is skipped. */
export function mergeEntries(
  messages: StoredMessage[],
  entries: Entry[],
): StoredMessage[] {
  const messagesById = new Map(
    messages.map((message) => [message.id, message]),
  );

  for (const entry of entries) {
    if (isMessageChange(entry)) {
      const target = messagesById.get(entry.targetMessageId);
      if (target) {
        messagesById.set(target.id, applyChange(target, entry));
      }
    } else {
      const known = messagesById.get(entry.id);
      messagesById.set(
        entry.id,
        known ? selectMessageCopy(known, entry) : entry,
      );
    }
  }

  return [...messagesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** Messages below `nextBefore` are dropped, since they would follow a hole. */
export function applyEntries(history: History, entries: Entry[]): History {
  const lowerBound = history.nextBefore ?? 0;
  const messages = mergeEntries(history.messages, entries).filter(
    (message) => message.sequenceNumber >= lowerBound,
  );
  const quotedMessages = mergeEntries(
    history.quotedMessages,
    entries.filter(isMessageChange),
  );

  return hasSameItems(messages, history.messages) &&
    hasSameItems(quotedMessages, history.quotedMessages)
    ? history
    : { ...history, messages, quotedMessages };
}

/** Advances the covered number only when `sequenceNumber` leaves no gap. */
export function advanceCoverage(
  history: History,
  sequenceNumber: number,
): History {
  return history.coveredSequenceNumber === sequenceNumber - 1
    ? { ...history, coveredSequenceNumber: sequenceNumber }
    : history;
}

export function trimHistory(history: History): History {
  const oldestKept = history.messages.at(-MAX_CACHED_MESSAGE_COUNT);
  if (!oldestKept || oldestKept === history.messages[0]) {
    return history;
  }

  return {
    ...history,
    messages: history.messages.slice(-MAX_CACHED_MESSAGE_COUNT),
    quotedMessages: [],
    nextBefore: oldestKept.sequenceNumber,
  };
}

export function isKeyMissing(message: StoredMessage): boolean {
  return message.content.type === 'missing-key';
}

/** False once the history reaches the messages from before this device had keys. */
export function hasOlderMessages(history: History): boolean {
  const oldestEncrypted = history.messages.find(
    ({ content }) => content.type !== 'reference' && content.type !== 'deleted',
  );
  return (
    history.nextBefore !== null &&
    oldestEncrypted?.content.type !== 'missing-key'
  );
}

/** Lists the targets of loaded replies that are not loaded themselves. */
export function listMissingQuoteIds(history: History): string[] {
  const { messages, quotedMessages } = history;
  const quotedIds = messages.flatMap(({ content }) =>
    'replyToId' in content && content.replyToId ? [content.replyToId] : [],
  );
  const loadedIds = [...messages, ...quotedMessages].map(({ id }) => id);
  return difference(uniq(quotedIds), loadedIds);
}
