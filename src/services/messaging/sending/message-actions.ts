import type { PreparedMedia } from '@/services/media/types';

import { getMediaCacheGroup } from '../attachment-source';
import { reportBackgroundError } from '../background-errors';
import { setDraft } from '../drafts';
import { MAX_ATTACHMENT_COUNT, MAX_MESSAGE_LENGTH } from '../limits';
import type { MessagingContext } from '../messaging-context';
import { getTargetMessageId } from './queued-item';
import type { SendQueue } from './send-queue';

/** Each action shows at once and waits in the send queue until the server has it. */
export interface MessageActions {
  /** Clears the draft and returns the message id. */
  sendText(text: string, replyToId?: string | null): string;
  /** Takes over the staged `files`, clears the draft and returns the message id. */
  sendMedia(
    files: PreparedMedia[],
    caption: string,
    replyToId?: string | null,
  ): string;
  editMessage(messageId: string, text: string): void;
  /** A null `emoji` removes the reaction. */
  setReaction(messageId: string, emoji: string | null): void;
  /** Deletes for everyone, or cancels a message that is still queued. */
  deleteMessage(messageId: string): void;
  retryMessage(messageId: string): void;
}

/** Recipients would show a message outside these limits as unreadable. */
function assertInRange(
  name: string,
  value: number,
  min: number,
  max: number,
): void {
  if (value < min || value > max) {
    throw new RangeError(`${name} is ${value}, expected ${min} to ${max}`);
  }
}

function parseText(text: string, minLength: number): string {
  const trimmed = text.trim();
  assertInRange('text.length', trimmed.length, minLength, MAX_MESSAGE_LENGTH);
  return trimmed;
}

export function createMessageActions(
  { store, queueStore, media }: MessagingContext,
  queue: SendQueue,
  conversationId: string,
): MessageActions {
  return {
    retryMessage: queue.retryItem,

    sendText(text, replyToId) {
      const messageId = queue.enqueueAction(conversationId, {
        kind: 'text',
        text: parseText(text, 1),
        replyToId: replyToId ?? undefined,
      });
      setDraft(store, conversationId, '');
      return messageId;
    },

    sendMedia(files, caption, replyToId) {
      assertInRange('files.length', files.length, 1, MAX_ATTACHMENT_COUNT);
      const messageId = queue.enqueueAction(conversationId, {
        kind: 'media',
        files,
        text: parseText(caption, 0),
        replyToId: replyToId ?? undefined,
      });
      setDraft(store, conversationId, '');
      return messageId;
    },

    editMessage(targetMessageId, text) {
      queue.enqueueAction(conversationId, {
        kind: 'edit',
        targetMessageId,
        text: parseText(text, 0),
      });
    },

    setReaction(targetMessageId, emoji) {
      queue.enqueueAction(conversationId, {
        kind: 'reaction',
        targetMessageId,
        emoji,
      });
    },

    deleteMessage(targetMessageId) {
      const failure = queueStore
        .getState()
        .items.find(({ id }) => id === targetMessageId)?.failure;

      queue.removeItems(
        (item) =>
          item.id === targetMessageId ||
          getTargetMessageId(item) === targetMessageId,
      );
      media.cache
        .deleteGroups([getMediaCacheGroup(targetMessageId)])
        .catch(reportBackgroundError);

      // Unless it was refused, a queued message may be on the server, with its ack lost.
      if (!failure || failure === 'expired') {
        queue.enqueueAction(conversationId, {
          kind: 'deletion',
          targetMessageId,
        });
      }
    },
  };
}
