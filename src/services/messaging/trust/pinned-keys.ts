import { groupBy } from 'es-toolkit';

import type { Schemas } from '@/services/api/types';
import { findDirectChat, type MessagingState } from '@/state/messaging-store';
import { logError } from '@/utils/log-error';

import type { MessagingContext } from '../messaging-context';

const STORAGE_KEY = 'messaging:pinned-keys';
const MAX_NOTICES_PER_CONVERSATION = 20;

type Device = Schemas['DevicePublicKeys'];

/**
 * By user id, then by key pair: whether the device is still in the user's
 * device list. Pins are only ever added.
 */
type Pins = Record<string, Record<string, boolean>>;

interface StoredPins {
  pins: Pins;
  deviceNotices: MessagingState['deviceNotices'];
}

/** Trust on first use: a user's first device list is pinned silently, and any later key raises a notice. */
export interface PinnedKeys {
  /** `devices` holds every current device of each user in it. */
  pinDeviceList(conversationId: string, devices: Device[]): void;
  pinSender(
    conversationId: string,
    device: Device,
    sequenceNumber: number,
  ): void;
}

function getKeyPairId(device: Device): string {
  return `${device.signingPublicKey} ${device.encryptionPublicKey}`;
}

export async function loadPinnedKeys({
  storage,
  store,
}: MessagingContext): Promise<PinnedKeys> {
  const stored = await storage.get<StoredPins>(STORAGE_KEY);
  const pins = stored?.pins ?? {};
  store.setState({ deviceNotices: stored?.deviceNotices ?? {} });

  function savePins(): void {
    const { deviceNotices } = store.getState();
    storage
      .set(STORAGE_KEY, { pins, deviceNotices } satisfies StoredPins)
      .catch((error) => logError('Saving pinned keys failed', error));
  }

  function addNotice(
    conversationId: string,
    userId: string,
    afterSequenceNumber?: number,
  ): void {
    const { conversations, deviceNotices } = store.getState();
    const notice = {
      id: crypto.randomUUID(),
      userId,
      afterSequenceNumber:
        afterSequenceNumber ??
        conversations[conversationId]?.lastSequenceNumber ??
        0,
    };
    const notices = [...(deviceNotices[conversationId] ?? []), notice];

    store.setState({
      deviceNotices: {
        ...deviceNotices,
        [conversationId]: notices.slice(-MAX_NOTICES_PER_CONVERSATION),
      },
    });
  }

  /** The notice goes where the key was seen, and to the direct chat with its owner. */
  function raiseNotice(
    conversationId: string,
    userId: string,
    afterSequenceNumber?: number,
  ): void {
    addNotice(conversationId, userId, afterSequenceNumber);

    const directChat = findDirectChat(store, userId);
    if (directChat && directChat.id !== conversationId) {
      addNotice(directChat.id, userId);
    }
  }

  return {
    pinDeviceList(conversationId, devices) {
      let hasChanges = false;
      const devicesByUser = groupBy(devices, (device) => device.userId);

      for (const [userId, userDevices] of Object.entries(devicesByUser)) {
        const listedIds = userDevices.map(getKeyPairId);
        const known = pins[userId];
        // A removed device never returns, so one that is listed again is new.
        if (known && listedIds.some((id) => !known[id])) {
          raiseNotice(conversationId, userId);
        }

        const allIds = [...Object.keys(known ?? {}), ...listedIds];
        hasChanges ||= allIds.some(
          (id) => known?.[id] !== listedIds.includes(id),
        );
        pins[userId] = Object.fromEntries(
          allIds.map((id) => [id, listedIds.includes(id)]),
        );
      }

      if (hasChanges) {
        savePins();
      }
    },

    pinSender(conversationId, device, sequenceNumber) {
      const known = pins[device.userId];
      const keyPairId = getKeyPairId(device);

      if (known && !(keyPairId in known)) {
        known[keyPairId] = true;
        raiseNotice(conversationId, device.userId, sequenceNumber - 1);
        savePins();
      }
    },
  };
}
