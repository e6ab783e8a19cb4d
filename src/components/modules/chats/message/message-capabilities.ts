import type { ChatMessage } from '@/services/messaging/view-models';

import { getMessageText } from '../message-summary';

interface MessageCapabilities {
  /** Covers replies and reactions. */
  canRespond: boolean;
  canCopy: boolean;
  canEdit: boolean;
  canShowInfo: boolean;
  canRetry: boolean;
  /** Removes a message that the server has not stored from the send queue. */
  canDiscard: boolean;
  canDelete: boolean;
  canReport: boolean;
}

/** `canSend` is false in a blocked chat and in a group that the user has left. */
export function getMessageCapabilities(
  message: ChatMessage,
  canSend: boolean,
): MessageCapabilities {
  const text = getMessageText(message.body);
  const isQueued = message.sequenceNumber === null;
  const isStored = text !== null && !isQueued;
  const isOwnStored = isStored && message.isOwn;

  return {
    canRespond: isStored && canSend,
    canCopy: Boolean(text),
    canEdit: isOwnStored && canSend,
    canShowInfo: isOwnStored,
    canRetry: message.status === 'failed',
    canDiscard: isQueued,
    canDelete: isOwnStored,
    canReport: isStored && !message.isOwn,
  };
}

export function hasMessageActions(message: ChatMessage): boolean {
  return getMessageText(message.body) !== null;
}
