import { mapValues } from 'es-toolkit';

import { ApiError } from '@/services/api/api-error';
import type { Schemas } from '@/services/api/types';
import type { ServerEvents } from '@/services/socket/socket-events';
import { createEmitter } from '@/utils/emitter';

import {
  createConversationView,
  type Device,
  listCurrentMembers,
  type MemoryConversation,
  type MemoryEntry,
  type MemoryMember,
  toMessage,
} from './memory-conversation';

export interface DeviceEvent {
  deviceId: string;
  name: keyof ServerEvents;
  payload: ServerEvents[keyof ServerEvents];
}

type NewEntry = Pick<MemoryEntry, 'kind' | 'senderId'> & Partial<MemoryEntry>;

export type MemoryBackend = ReturnType<typeof createMemoryBackend>;

function throwError(
  code: Schemas['ErrorCode'],
  details?: Schemas['ErrorDetails'],
): never {
  throw new ApiError({ code, message: `Refused with ${code}`, details });
}

/** The messaging rules of the server that a client can observe, without a database or a transport. */
export function createMemoryBackend() {
  const conversations = new Map<string, MemoryConversation>();
  const devices = new Map<string, Device>();
  const events = createEmitter<DeviceEvent>();

  function getMembership(userId: string, conversationId: string) {
    const conversation = conversations.get(conversationId);
    const member = conversation?.members.find(({ user }) => user.id === userId);
    return conversation && member
      ? { conversation, member }
      : throwError('not_found');
  }

  function listDevices(members: MemoryMember[]): Device[] {
    return [...devices.values()].filter(({ userId }) =>
      members.some(({ user }) => user.id === userId),
    );
  }

  function getView(device: Device, conversationId: string) {
    const membership = getMembership(device.userId, conversationId);
    const { conversation, member } = membership;
    return createConversationView(conversation, member, device);
  }

  function appendEntry(
    conversation: MemoryConversation,
    fields: NewEntry,
  ): MemoryEntry {
    const entry: MemoryEntry = {
      id: crypto.randomUUID(),
      conversationId: conversation.id,
      sequenceNumber: conversation.entries.length + 1,
      createdAt: new Date().toISOString(),
      targetMessageId: null,
      deletedAt: null,
      payload: null,
      reference: null,
      keysByDeviceId: {},
      ...fields,
    };
    conversation.entries.push(entry);

    for (const device of listDevices(listCurrentMembers(conversation))) {
      if (device.id !== entry.payload?.senderDevice.id) {
        const payload = toMessage(entry, device);
        events.emit({ deviceId: device.id, name: 'message:new', payload });
      }
    }
    return entry;
  }

  function checkDeviceSet(expected: Device[], deviceIds: string[]): void {
    const missingDevices = expected.filter(({ id }) => !deviceIds.includes(id));
    const extraDeviceIds = deviceIds.filter(
      (deviceId) => !expected.some(({ id }) => id === deviceId),
    );
    if (missingDevices.length > 0 || extraDeviceIds.length > 0) {
      throwError('device_mismatch', { missingDevices, extraDeviceIds });
    }
  }

  function findRow(
    { entries }: MemoryConversation,
    messageId: string,
  ): MemoryEntry {
    return (
      entries.find(({ id }) => id === messageId) ?? throwError('not_found')
    );
  }

  return {
    conversations,
    devices,
    events,
    getMembership,
    getView,
    listDevices,
    appendEntry,

    /** `overrides` lets a test set the time, or corrupt the stored entry. */
    sendMessage(
      senderDevice: Device,
      request: Schemas['SendMessageRequest'],
      overrides: Partial<MemoryEntry> = {},
    ): Schemas['SendMessageAck'] {
      const { id, kind, conversationId, targetMessageId = null } = request;
      const { formatVersion, ciphertext, signature, ephemeralPublicKey } =
        request;
      const senderId = senderDevice.userId;
      const { conversation, member } = getMembership(senderId, conversationId);

      let entry = conversation.entries.find((stored) => stored.id === id);
      if (!entry) {
        if (member.removedAtSequenceNumber !== null) {
          throwError('not_member');
        }
        if (
          targetMessageId &&
          findRow(conversation, targetMessageId).deletedAt
        ) {
          throwError('not_found');
        }
        checkDeviceSet(
          listDevices(listCurrentMembers(conversation)),
          Object.keys(request.wrappedKeys),
        );

        entry = appendEntry(conversation, {
          id,
          kind,
          senderId,
          targetMessageId,
          payload: { formatVersion, ciphertext, signature, senderDevice },
          keysByDeviceId: mapValues(request.wrappedKeys, (wrappedKey) => ({
            ephemeralPublicKey,
            wrappedKey,
          })),
          ...overrides,
        });
      }

      const { sequenceNumber, createdAt } = entry;
      return { id, conversationId, sequenceNumber, createdAt };
    },

    deleteMessage(
      device: Device,
      conversationId: string,
      targetMessageId: string,
    ): Schemas['Message'] {
      const senderId = device.userId;
      const { conversation } = getMembership(senderId, conversationId);
      Object.assign(findRow(conversation, targetMessageId), {
        deletedAt: new Date().toISOString(),
        payload: null,
        keysByDeviceId: {},
      });

      const deletion = { kind: 'deletion', senderId, targetMessageId } as const;
      return toMessage(appendEntry(conversation, deletion), device);
    },

    updateMarker(
      sender: Device,
      request: Schemas['UpdateMarkerRequest'],
    ): null {
      const { conversationId, status, sequenceNumber } = request;
      const membership = getMembership(sender.userId, conversationId);
      const { conversation, member } = membership;
      member.delivered = Math.max(member.delivered, sequenceNumber);
      member[status] = Math.max(member[status], sequenceNumber);

      for (const device of listDevices(listCurrentMembers(conversation))) {
        const deviceId = device.id;
        const { deliveredSequenceNumber, readSequenceNumber } = getView(
          device,
          conversationId,
        ).getConversation();

        if (device.userId !== sender.userId) {
          const markers = { deliveredSequenceNumber, readSequenceNumber };
          const payload = { conversationId, ...markers };
          events.emit({ deviceId, name: 'message:status', payload });
        } else if (status === 'read') {
          const payload = {
            conversationId,
            lastReadSequenceNumber: member.read,
          };
          events.emit({ deviceId, name: 'conversation:read', payload });
        }
      }
      return null;
    },
  };
}
