import { isTransientError } from '@/services/api/api-error';

import { reportBackgroundError } from './background-errors';
import type { ConversationList } from './conversations/conversation-list';
import {
  type LiveEntry,
  mergeLiveEntry,
} from './conversations/conversation-merge';
import { listRecentConversationIds } from './conversations/conversation-order';
import { advanceCoverage } from './history/history';
import type { HistorySync } from './history/history-sync';
import type { HistoryWriter } from './history/history-writer';
import { type Entry, listMentionedUserIds } from './history/stored-message';
import type { MessagingContext } from './messaging-context';

const RETRY_DELAY_MS = 5000;

/** Keeps the store in step with the server. Its background work never rejects. */
export interface Synchronizer {
  /** Fetches the list, and then what is missing from the recent histories. */
  synchronizeAll(): Promise<void>;
  synchronizeConversation(conversationId: string): Promise<void>;
  /** Applies an entry from an event or an ack, and fetches what a gap before it hides. */
  applyLiveEntry(
    conversationId: string,
    entries: Entry[],
    liveEntry: LiveEntry,
  ): void;
}

export function createSynchronizer(
  { store, socket, onStop, userId }: MessagingContext,
  list: ConversationList,
  writer: HistoryWriter,
  historySync: HistorySync,
): Synchronizer {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  onStop(() => {
    isStopped = true;
    clearTimeout(retryTimer);
  });

  /** Without a connection there is no retry, since connecting synchronizes. */
  function handleFailure(error: unknown): void {
    if (isStopped) {
      return;
    }

    reportBackgroundError(error);
    if (isTransientError(error) && socket.isConnected()) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(synchronizeAll, RETRY_DELAY_MS);
    }
  }

  async function synchronizeAll(): Promise<void> {
    try {
      await list.refreshList();
      for (const id of listRecentConversationIds(store.getState())) {
        if (!isStopped) {
          await historySync.syncHistory(id);
        }
      }
    } catch (error) {
      handleFailure(error);
    }
  }

  function synchronizeConversation(conversationId: string): Promise<void> {
    return list
      .refreshConversation(conversationId)
      .then(() => historySync.syncHistory(conversationId))
      .catch(handleFailure);
  }

  function mentionsUnknownUser(entry: Entry): boolean {
    const { users } = store.getState();
    return (
      'content' in entry &&
      listMentionedUserIds(entry).some((id) => id !== userId && !users[id])
    );
  }

  return {
    synchronizeAll,
    synchronizeConversation,

    applyLiveEntry(conversationId, entries, liveEntry) {
      const { sequenceNumber } = liveEntry;

      // An event carries no user names. Leaving such an entry uncovered makes
      // catch-up fetch it again, with its users.
      const isComplete = !entries.some(mentionsUnknownUser);
      writer.writeEntries(conversationId, entries, (history) =>
        isComplete ? advanceCoverage(history, sequenceNumber) : history,
      );
      list.updateConversation(conversationId, (conversation) =>
        mergeLiveEntry(conversation, liveEntry),
      );

      const conversation = list.getConversation(conversationId);
      if (conversation && conversation.lastSequenceNumber >= sequenceNumber) {
        historySync.syncHistory(conversationId).catch(handleFailure);
      } else {
        void synchronizeConversation(conversationId);
      }
    },
  };
}
