import { isTransientError } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import type { MessagingContext } from '../messaging-context';
import type { PinnedKeys } from './pinned-keys';

type Device = Schemas['DevicePublicKeys'];

/** The devices of each conversation. Every key that it returns has been pinned. */
export interface DeviceDirectory {
  /** May be stale, which the server reports by refusing the send. */
  getDevices(conversationId: string): Promise<Device[]>;
  refreshDevices(conversationId: string): Promise<Device[]>;
  /** Fetches the list again if the known one lacks `deviceId`. */
  findDevice(
    conversationId: string,
    deviceId: string,
  ): Promise<Device | undefined>;
  /** Like `refreshDevices`, but resolves when the server withholds the list, as it does from a former member. */
  pinMemberDevices(conversationId: string): Promise<void>;
  applyDeviceMismatch(
    conversationId: string,
    missingDevices: Device[],
    extraDeviceIds: string[],
  ): void;
  checkSenders(conversationId: string, messages: Schemas['Message'][]): void;
}

export function createDeviceDirectory(
  { api }: MessagingContext,
  pinnedKeys: PinnedKeys,
): DeviceDirectory {
  const devicesByConversation = new Map<string, Device[]>();

  function storeDevices(conversationId: string, devices: Device[]): Device[] {
    pinnedKeys.pinDeviceList(conversationId, devices);
    devicesByConversation.set(conversationId, devices);
    return devices;
  }

  async function refreshDevices(conversationId: string): Promise<Device[]> {
    const devices = await unwrapResponse(
      api.GET('/conversations/{conversationId}/devices', {
        params: { path: { conversationId } },
      }),
    );
    return storeDevices(conversationId, devices);
  }

  return {
    refreshDevices,

    getDevices: async (conversationId) =>
      devicesByConversation.get(conversationId) ??
      refreshDevices(conversationId),

    async findDevice(conversationId, deviceId) {
      const isMatch = ({ id }: Device) => id === deviceId;

      return (
        devicesByConversation.get(conversationId)?.find(isMatch) ??
        (await refreshDevices(conversationId)).find(isMatch)
      );
    },

    async pinMemberDevices(conversationId) {
      try {
        await refreshDevices(conversationId);
      } catch (error) {
        if (isTransientError(error)) {
          throw error;
        }
      }
    },

    applyDeviceMismatch(conversationId, missingDevices, extraDeviceIds) {
      const replacedIds = new Set([
        ...extraDeviceIds,
        ...missingDevices.map(({ id }) => id),
      ]);
      const keptDevices = devicesByConversation
        .get(conversationId)
        ?.filter(({ id }) => !replacedIds.has(id));

      storeDevices(conversationId, [...(keptDevices ?? []), ...missingDevices]);
    },

    checkSenders(conversationId, messages) {
      for (const { payload, key, sequenceNumber } of messages) {
        if (payload && key) {
          pinnedKeys.pinSender(
            conversationId,
            payload.senderDevice,
            sequenceNumber,
          );
        }
      }
    },
  };
}
