import type { PreparedMedia } from '@/services/media/types';

import type { ChangeAction } from '../history/stored-message';
import type { EncryptedFileReference, TextContent } from '../message-content';
import type { SendFailure } from '../view-models';

export type QueuedAction =
  | ({ kind: 'text' } & TextContent)
  | ({ kind: 'media'; files: PreparedMedia[] } & TextContent)
  | ChangeAction;

/** Holds plaintext: it is encrypted at each attempt, for the devices that exist then. */
export interface QueuedItem {
  /** Becomes the message id, so a repeated attempt cannot create a second message. */
  id: string;
  conversationId: string;
  action: QueuedAction;
  /** Shown until the server's time replaces it. */
  createdAt: string;
  expiresAtMs: number;
  failedAttemptCount: number;
  /** Finished uploads by staged file name, so that a retry skips them. */
  uploads: Record<string, EncryptedFileReference>;
  failure: SendFailure | null;
}

export function getTargetMessageId({ action }: QueuedItem): string | null {
  return 'targetMessageId' in action ? action.targetMessageId : null;
}
