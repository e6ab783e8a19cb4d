import type { Schemas } from '@/services/api/types';
import type { StoredConversation } from '@/state/messaging-store';

import { MAX_UNREAD_COUNT } from '../limits';
import { selectLaterTime } from './conversation-order';

export interface LiveEntry {
  sequenceNumber: number;
  createdAt: string;
  /** False for edits, reactions and deletions, which do not reorder the list. */
  isRow: boolean;
  isUnread: boolean;
}

type DeliveryMarkers = Omit<Schemas['MessageStatusChanged'], 'conversationId'>;

export function mergeDeliveryMarkers(
  conversation: StoredConversation,
  markers: DeliveryMarkers,
): StoredConversation {
  return {
    ...conversation,
    deliveredSequenceNumber: Math.max(
      conversation.deliveredSequenceNumber,
      markers.deliveredSequenceNumber,
    ),
    readSequenceNumber: Math.max(
      conversation.readSequenceNumber,
      markers.readSequenceNumber,
    ),
  };
}

/** The read marker only advances. The count can be no higher than the entries above it. */
export function mergeReadMarker(
  conversation: StoredConversation,
  sequenceNumber: number,
): StoredConversation {
  if (sequenceNumber <= conversation.lastReadSequenceNumber) {
    return conversation;
  }

  const entryCount = conversation.lastSequenceNumber - sequenceNumber;
  return {
    ...conversation,
    lastReadSequenceNumber: sequenceNumber,
    unreadCount: Math.max(0, Math.min(conversation.unreadCount, entryCount)),
  };
}

/** Takes a server response, except where events that overtook it know better. */
export function mergeConversation(
  known: StoredConversation,
  response: StoredConversation,
): StoredConversation {
  const { lastSequenceNumber, lastActivityAt, unreadCount } =
    known.lastSequenceNumber > response.lastSequenceNumber ? known : response;
  const merged = {
    ...response,
    lastSequenceNumber,
    lastActivityAt,
    unreadCount,
  };

  return mergeReadMarker(
    mergeDeliveryMarkers(merged, known),
    known.lastReadSequenceNumber,
  );
}

/**
 * Counts an entry only if it directly follows `lastSequenceNumber`. After a gap
 * the number stays behind, which tells the caller to fetch the conversation.
 */
export function mergeLiveEntry(
  conversation: StoredConversation,
  entry: LiveEntry,
): StoredConversation {
  const lastActivityAt = entry.isRow
    ? selectLaterTime(conversation.lastActivityAt, entry.createdAt)
    : conversation.lastActivityAt;
  if (entry.sequenceNumber !== conversation.lastSequenceNumber + 1) {
    return { ...conversation, lastActivityAt };
  }

  const isUnread =
    entry.isUnread &&
    entry.sequenceNumber > conversation.lastReadSequenceNumber;
  return {
    ...conversation,
    lastActivityAt,
    lastSequenceNumber: entry.sequenceNumber,
    unreadCount: Math.min(
      MAX_UNREAD_COUNT,
      conversation.unreadCount + (isUnread ? 1 : 0),
    ),
  };
}
