import { calculateSafetyNumber } from '@/crypto/safety-number';
import type { AccountContext } from '@/services/account/account-context';
import type { MediaService } from '@/services/media/media-service';
import {
  createMessagingStore,
  type MessagingStore,
} from '@/state/messaging-store';
import {
  createSendQueueStore,
  type SendQueueStore,
} from '@/state/send-queue-store';

import { reportBackgroundError } from './background-errors';
import {
  type ConversationActions,
  createConversationActions,
} from './conversations/conversation-actions';
import {
  type ConversationList,
  createConversationList,
} from './conversations/conversation-list';
import { listRecentConversationIds } from './conversations/conversation-order';
import { createMarkerSender } from './conversations/marker-sender';
import { startDraftStorage } from './drafts';
import { startHistoryCache } from './history/history-cache';
import { createHistorySync, type HistorySync } from './history/history-sync';
import {
  createHistoryWriter,
  type HistoryWriter,
} from './history/history-writer';
import type { MessagingContext } from './messaging-context';
import { createItemSender } from './sending/item-sender';
import {
  createMessageActions,
  type MessageActions,
} from './sending/message-actions';
import { type SendQueue, startSendQueue } from './sending/send-queue';
import { subscribeToServerEvents } from './server-events';
import { createSynchronizer } from './synchronizer';
import {
  createDeviceDirectory,
  type DeviceDirectory,
} from './trust/device-directory';
import { loadPinnedKeys } from './trust/pinned-keys';
import {
  createTypingNotifier,
  type NotifyTyping,
  trackTypingUsers,
} from './typing';

export interface Messaging
  extends
    ConversationActions,
    HistorySync,
    Pick<ConversationList, 'refreshList' | 'refreshConversation' | 'markRead'>,
    Pick<HistoryWriter, 'retainHistory'>,
    Pick<DeviceDirectory, 'findDevice' | 'pinMemberDevices'>,
    Pick<SendQueue, 'onChangeFailure'> {
  store: MessagingStore;
  queueStore: SendQueueStore;
  notifyTyping: NotifyTyping;
  getMessageActions(conversationId: string): MessageActions;
  /** Reads again the messages that had no key, after a history transfer. */
  reloadMissingMessages(): Promise<void>;
  /** Covers the devices that messages to `peerId` are encrypted for. */
  getSafetyNumber(peerId: string): Promise<string[]>;
}

/** Restores what is stored on the device. The network is first used when the socket connects. */
export async function startMessaging(
  account: AccountContext,
  media: MediaService,
): Promise<Messaging> {
  const store = createMessagingStore();
  const queueStore = createSendQueueStore();
  const context: MessagingContext = { ...account, media, store, queueStore };

  await startHistoryCache(context);
  await startDraftStorage(context);
  const pinnedKeys = await loadPinnedKeys(context);

  const directory = createDeviceDirectory(context, pinnedKeys);
  const writer = createHistoryWriter(context, directory);
  const historySync = createHistorySync(context, writer, directory);
  const sendMarker = createMarkerSender(context);
  const list = createConversationList(context, writer, sendMarker);
  const actions = createConversationActions(context, list);
  const synchronizer = createSynchronizer(context, list, writer, historySync);
  const sendItem = createItemSender(context, directory, synchronizer);
  const queue = await startSendQueue(context, sendItem);

  // After a lost ack, catch-up shows that the server has the item. This ends at
  // stop, when a removal could no longer be saved.
  account.onStop(
    writer.onEntries((entries) =>
      queue.removeItems((item) => entries.some(({ id }) => id === item.id)),
    ),
  );
  subscribeToServerEvents(context, { list, writer, synchronizer, sendMarker });
  trackTypingUsers(context);

  async function restoreRecentHistories(): Promise<void> {
    for (const conversationId of listRecentConversationIds(store.getState())) {
      await historySync.restoreHistory(conversationId);
    }
  }
  restoreRecentHistories().catch(reportBackgroundError);

  return {
    ...actions,
    ...historySync,
    store,
    queueStore,
    refreshList: list.refreshList,
    refreshConversation: list.refreshConversation,
    markRead: list.markRead,
    retainHistory: writer.retainHistory,
    findDevice: directory.findDevice,
    pinMemberDevices: directory.pinMemberDevices,
    onChangeFailure: queue.onChangeFailure,
    notifyTyping: createTypingNotifier(context),

    getMessageActions: (conversationId) =>
      createMessageActions(context, queue, conversationId),

    async reloadMissingMessages() {
      // Histories come first: a new preview could replace a history's only message without a key.
      for (const id of Object.keys(store.getState().conversations)) {
        await historySync.reloadIncompleteHistory(id);
      }
      await list.refreshList();
    },

    async getSafetyNumber(peerId) {
      const conversationId = await actions.openDirectChat(peerId);
      const devices = await directory.refreshDevices(conversationId);
      const selectUser = (userId: string) => ({
        userId,
        devices: devices.filter((device) => device.userId === userId),
      });
      return calculateSafetyNumber(
        selectUser(account.userId),
        selectUser(peerId),
      );
    },
  };
}
