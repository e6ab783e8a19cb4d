import { encryptMessage } from '@/crypto/message-encryption';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import type { ChangeAction, Entry } from '../history/stored-message';
import type { MessagingContext } from '../messaging-context';
import type { Synchronizer } from '../synchronizer';
import type { DeviceDirectory } from '../trust/device-directory';
import { uploadAttachments } from './attachment-upload';
import { getTargetMessageId, type QueuedItem } from './queued-item';

const MAX_DEVICE_MISMATCH_RETRIES = 2;

type Ack = Schemas['SendMessageAck'];

interface OutgoingContent {
  kind: Schemas['SendMessageRequest']['kind'];
  json: object;
  mediaRefs?: string[];
}

/** Makes one attempt. On success the entry is in the history. */
export type SendItem = (item: QueuedItem, signal: AbortSignal) => Promise<void>;

export function createItemSender(
  context: MessagingContext,
  deviceDirectory: DeviceDirectory,
  synchronizer: Synchronizer,
): SendItem {
  const { api, socket, userId, deviceId, deviceKeys } = context;

  async function buildRequest(
    item: QueuedItem,
    { kind, json, mediaRefs }: OutgoingContent,
  ): Promise<Schemas['SendMessageRequest']> {
    const { id, conversationId } = item;
    const targetMessageId = getTargetMessageId(item);
    const devices = await deviceDirectory.getDevices(conversationId);

    const payload = await encryptMessage({
      header: {
        conversationId,
        messageId: id,
        senderDeviceId: deviceId,
        kind,
        targetMessageId,
      },
      plaintext: JSON.stringify(json),
      senderKeys: deviceKeys,
      recipients: devices,
    });
    return {
      id,
      conversationId,
      kind,
      targetMessageId,
      mediaRefs,
      ...payload,
    };
  }

  async function emitEncrypted(
    item: QueuedItem,
    content: OutgoingContent,
    signal: AbortSignal,
  ): Promise<Ack> {
    for (let retryCount = 0; ; retryCount += 1) {
      const request = await buildRequest(item, content);
      if (signal.aborted) {
        throw new Error(`Sending message ${item.id} was cancelled`);
      }

      try {
        return await socket.emitWithAck('message:send', request);
      } catch (error) {
        if (
          !hasErrorCode(error, 'device_mismatch') ||
          retryCount === MAX_DEVICE_MISMATCH_RETRIES
        ) {
          throw error;
        }
        deviceDirectory.applyDeviceMismatch(
          item.conversationId,
          error.details.missingDevices ?? [],
          error.details.extraDeviceIds ?? [],
        );
      }
    }
  }

  /** Resolves to null if the message was cancelled before it reached the server. */
  async function requestDeletion(
    conversationId: string,
    messageId: string,
  ): Promise<Ack | null> {
    try {
      return await unwrapResponse(
        api.DELETE('/conversations/{conversationId}/messages/{messageId}', {
          params: { path: { conversationId, messageId } },
        }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  }

  async function sendChange(
    item: QueuedItem,
    action: ChangeAction,
    signal: AbortSignal,
  ): Promise<void> {
    const { kind, targetMessageId, ...json } = action;
    const ack =
      kind === 'deletion'
        ? await requestDeletion(item.conversationId, targetMessageId)
        : await emitEncrypted(item, { kind, json }, signal);

    if (ack) {
      const { id, sequenceNumber } = ack;
      applyAck(ack, { ...action, id, sequenceNumber, senderId: userId });
    }
  }

  function applyAck(ack: Ack, entry: Entry): void {
    synchronizer.applyLiveEntry(ack.conversationId, [entry], {
      sequenceNumber: ack.sequenceNumber,
      createdAt: ack.createdAt,
      isRow: 'content' in entry,
      isUnread: false,
    });
  }

  return async (item, signal) => {
    const { id, action } = item;

    if ('targetMessageId' in action) {
      await sendChange(item, action, signal);
      return;
    }

    const attachments =
      action.kind === 'media'
        ? await uploadAttachments(context, item, action.files, signal)
        : undefined;
    const { kind, text, replyToId } = action;
    const mediaRefs = attachments?.flatMap(({ file, thumbnail }) => [
      file.ref,
      thumbnail.ref,
    ]);

    const json = { text, replyToId, attachments };
    const ack = await emitEncrypted(item, { kind, json, mediaRefs }, signal);
    applyAck(ack, {
      id,
      senderId: userId,
      sequenceNumber: ack.sequenceNumber,
      createdAt: ack.createdAt,
      content: attachments
        ? { type: 'media', text, replyToId, attachments }
        : { type: 'text', text, replyToId },
    });
  };
}
