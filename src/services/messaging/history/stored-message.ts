import type { Schemas } from '@/services/api/types';

import type { MediaContent, TextContent } from '../message-content';

export type StoredContent =
  | ({ type: 'text' } & TextContent)
  | ({ type: 'media' } & MediaContent)
  | { type: 'reference'; reference: Schemas['MessageReference'] }
  | { type: 'deleted' }
  /** Verification, decryption or validation failed. */
  | { type: 'unreadable' }
  /** The message was not encrypted for this device. */
  | { type: 'missing-key' };

/** A decrypted message with its latest edit and each user's latest reaction. */
export interface StoredMessage {
  id: string;
  sequenceNumber: number;
  senderId: string;
  createdAt: string;
  content: StoredContent;
  edit?: { sequenceNumber: number; text: string };
  /** By user id. A null emoji is a removed reaction. */
  reactions?: Record<string, { sequenceNumber: number; emoji: string | null }>;
}

export type ChangeAction =
  | { kind: 'edit'; targetMessageId: string; text: string }
  | { kind: 'reaction'; targetMessageId: string; emoji: string | null }
  | { kind: 'deletion'; targetMessageId: string };

export type MessageChange = ChangeAction & {
  id: string;
  sequenceNumber: number;
  senderId: string;
};

/** One decrypted row of a conversation's log. */
export type Entry = StoredMessage | MessageChange;

export function isMessageChange(entry: Entry): entry is MessageChange {
  return 'targetMessageId' in entry;
}

function toTombstone(message: StoredMessage): StoredMessage {
  const { id, sequenceNumber, senderId, createdAt } = message;
  const content: StoredContent = { type: 'deleted' };
  return { id, sequenceNumber, senderId, createdAt, content };
}

/** The highest sequence number wins, so changes can be applied twice or out of order. */
export function applyChange(
  message: StoredMessage,
  change: MessageChange,
): StoredMessage {
  if (message.content.type === 'deleted') {
    return message;
  }

  const { sequenceNumber, senderId } = change;
  switch (change.kind) {
    case 'deletion':
      return toTombstone(message);

    case 'edit': {
      const isLatest = sequenceNumber > (message.edit?.sequenceNumber ?? 0);
      return isLatest && senderId === message.senderId
        ? { ...message, edit: { sequenceNumber, text: change.text } }
        : message;
    }

    case 'reaction': {
      const previous = message.reactions?.[senderId];
      if (previous && previous.sequenceNumber >= sequenceNumber) {
        return message;
      }
      const reaction = { sequenceNumber, emoji: change.emoji };
      return {
        ...message,
        reactions: { ...message.reactions, [senderId]: reaction },
      };
    }
  }
}

/** Chooses between two copies of one message. A tombstone always wins. */
export function selectMessageCopy(
  known: StoredMessage,
  incoming: StoredMessage,
): StoredMessage {
  const shouldReplace =
    known.content.type === 'missing-key' || incoming.content.type === 'deleted';
  return shouldReplace ? incoming : known;
}

/** Lists the users whose names are needed to show a message. */
export function listMentionedUserIds(message: StoredMessage): string[] {
  const { content, senderId } = message;
  return content.type === 'reference' && content.reference.type === 'system'
    ? [senderId, ...content.reference.userIds]
    : [senderId];
}
