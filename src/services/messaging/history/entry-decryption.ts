import type { DeviceKeys } from '@/crypto/device-keys';
import { decryptMessage } from '@/crypto/message-encryption';
import type { Schemas } from '@/services/api/types';
import { logError } from '@/utils/log-error';
import { mapInTimeSlices } from '@/utils/map-in-time-slices';

import {
  editContentSchema,
  mediaContentSchema,
  reactionContentSchema,
  textContentSchema,
} from '../message-content';
import type { ChangeAction, Entry, StoredContent } from './stored-message';

type Message = Schemas['Message'];

/**
 * `conversationId` is the conversation that will show the message, so a
 * message that was signed for another one fails verification.
 */
interface Recipient {
  conversationId: string;
  deviceKeys: DeviceKeys;
}

async function decryptJson(
  message: Message,
  { conversationId, deviceKeys }: Recipient,
): Promise<unknown> {
  const { payload, key } = message;
  if (!payload || !key) {
    throw new Error(`Message ${message.id} has no payload or no key`);
  }
  if (payload.senderDevice.userId !== message.senderId) {
    throw new Error(`Message ${message.id} is signed by another user's device`);
  }

  const plaintext = await decryptMessage({
    header: {
      conversationId,
      messageId: message.id,
      senderDeviceId: payload.senderDevice.id,
      kind: message.kind,
      targetMessageId: message.targetMessageId,
    },
    payload: { ...payload, ...key },
    senderSigningPublicKey: payload.senderDevice.signingPublicKey,
    recipientKeys: deviceKeys,
  });
  return JSON.parse(plaintext);
}

async function decryptContent(
  message: Message,
  recipient: Recipient,
): Promise<StoredContent> {
  if (message.deletedAt !== null) {
    return { type: 'deleted' };
  }
  if (message.reference) {
    return { type: 'reference', reference: message.reference };
  }
  if (!message.key) {
    return { type: 'missing-key' };
  }

  const json = await decryptJson(message, recipient);
  if (message.kind === 'media') {
    const { text, replyToId, attachments } =
      mediaContentSchema.validateSync(json);
    return { type: 'media', text, replyToId, attachments };
  }
  const { text, replyToId } = textContentSchema.validateSync(json);
  return { type: 'text', text, replyToId };
}

async function decryptAction(
  message: Message,
  targetMessageId: string,
  recipient: Recipient,
): Promise<ChangeAction | null> {
  if (message.kind === 'deletion') {
    return { kind: 'deletion', targetMessageId };
  }
  if (!message.payload || !message.key) {
    return null;
  }

  const json = await decryptJson(message, recipient);
  if (message.kind === 'edit') {
    const { text } = editContentSchema.validateSync(json);
    return { kind: 'edit', targetMessageId, text };
  }
  const { emoji } = reactionContentSchema.validateSync(json);
  return { kind: 'reaction', targetMessageId, emoji };
}

async function decryptEntry(
  message: Message,
  recipient: Recipient,
): Promise<Entry | null> {
  const { id, sequenceNumber, senderId, createdAt, targetMessageId } = message;

  try {
    if (targetMessageId === null) {
      const content = await decryptContent(message, recipient);
      return { id, sequenceNumber, senderId, createdAt, content };
    }
    const action = await decryptAction(message, targetMessageId, recipient);
    return action && { ...action, id, sequenceNumber, senderId };
  } catch (error) {
    // Only the name is logged: a validation error quotes the plaintext.
    logError(
      `Message ${id} is unreadable`,
      error instanceof Error ? error.name : typeof error,
    );
    const content: StoredContent = { type: 'unreadable' };
    return targetMessageId === null
      ? { id, sequenceNumber, senderId, createdAt, content }
      : null;
  }
}

/** Never rejects: an invalid message is `unreadable`, and an invalid edit or reaction is left out. */
export async function decryptEntries(
  messages: Message[],
  recipient: Recipient,
): Promise<Entry[]> {
  const entries = await mapInTimeSlices(messages, (message) =>
    decryptEntry(message, recipient),
  );
  return entries.filter((entry) => entry !== null);
}
