import type { Schemas } from '@/services/api/types';
import { storeUsers } from '@/state/messaging-store';
import { createTaskQueue } from '@/utils/task-queue';

import { reportBackgroundError } from './background-errors';
import type { ConversationList } from './conversations/conversation-list';
import {
  mergeDeliveryMarkers,
  mergeReadMarker,
} from './conversations/conversation-merge';
import type { SendMarker } from './conversations/marker-sender';
import type { HistoryWriter } from './history/history-writer';
import type { MessagingContext } from './messaging-context';
import { messagingQueryKeys } from './query-keys';
import type { Synchronizer } from './synchronizer';

interface EventTargets {
  list: ConversationList;
  writer: HistoryWriter;
  synchronizer: Synchronizer;
  sendMarker: SendMarker;
}

export function subscribeToServerEvents(
  { socket, store, queryClient, userId, onStop }: MessagingContext,
  { list, writer, synchronizer, sendMarker }: EventTargets,
): void {
  // Decryption is asynchronous; the queue keeps messages in arrival order.
  const enqueueTask = createTaskQueue();

  /** Only the server can count the unread messages that remain. */
  function refreshUnreadCount(conversationId: string): void {
    if (list.getConversation(conversationId)?.unreadCount) {
      void synchronizer.synchronizeConversation(conversationId);
    }
  }

  async function receiveMessage(message: Schemas['Message']): Promise<void> {
    const { conversationId, sequenceNumber, createdAt } = message;
    const isRow = message.targetMessageId === null;
    const isUnread =
      isRow && message.kind !== 'system' && message.senderId !== userId;

    const entries = await writer.decryptMessageSet(conversationId, {
      messages: [message],
      users: [],
    });
    synchronizer.applyLiveEntry(conversationId, entries, {
      sequenceNumber,
      createdAt,
      isRow,
      isUnread,
    });

    if (isUnread) {
      sendMarker({ conversationId, status: 'delivered', sequenceNumber });
    }
    if (message.kind === 'deletion') {
      refreshUnreadCount(conversationId);
    }
  }

  /** A block or a friendship changes a direct chat's restriction and presence. */
  function refreshRelationships(): void {
    void queryClient.invalidateQueries({
      queryKey: messagingQueryKeys.allPresence,
    });
    void synchronizer.synchronizeAll();

    // The list leaves out direct chats that have no message yet.
    Object.values(store.getState().conversations)
      .filter(({ lastSequenceNumber }) => lastSequenceNumber === 0)
      .forEach(({ id }) => void synchronizer.synchronizeConversation(id));
  }

  const subscriptions = [
    socket.onResynchronize(synchronizer.synchronizeAll),
    socket.on('friends:changed', refreshRelationships),

    socket.on('user:changed', ({ user }) => {
      storeUsers(store, [user]);
      refreshRelationships();
    }),

    socket.on('message:new', (message) => {
      enqueueTask(() => receiveMessage(message)).catch(reportBackgroundError);
    }),

    socket.on('message:status', ({ conversationId, ...markers }) => {
      list.updateConversation(conversationId, (conversation) =>
        mergeDeliveryMarkers(conversation, markers),
      );
      void queryClient.invalidateQueries({
        queryKey: messagingQueryKeys.getReceipts(conversationId),
      });
    }),

    socket.on('conversation:read', (event) => {
      list.updateConversation(event.conversationId, (conversation) =>
        mergeReadMarker(conversation, event.lastReadSequenceNumber),
      );
      refreshUnreadCount(event.conversationId);
    }),

    socket.on('conversation:changed', ({ conversationId }) => {
      void synchronizer.synchronizeConversation(conversationId);
      void queryClient.invalidateQueries({
        queryKey: messagingQueryKeys.getMembers(conversationId),
      });
    }),

    socket.on('presence:changed', (presence) => {
      queryClient.setQueryData(
        messagingQueryKeys.getPresence(presence.userId),
        presence,
      );
    }),
  ];
  onStop(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
}
