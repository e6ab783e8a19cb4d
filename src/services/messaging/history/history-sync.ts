import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { createTaskQueue, type EnqueueTask } from '@/utils/task-queue';

import type { MessagingContext } from '../messaging-context';
import type { DeviceDirectory } from '../trust/device-directory';
import { hasOlderMessages, isKeyMissing, mergeEntries } from './history';
import { readCachedHistory } from './history-cache';
import type { HistoryWriter } from './history-writer';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;
const CHANGES_PAGE_SIZE = 200;
/** Further behind than this, the newest page replaces the history. */
const MAX_CATCH_UP_ENTRY_COUNT = 1000;

export interface HistorySync {
  /** Reads the cached history into memory, once, without using the network. */
  restoreHistory(conversationId: string): Promise<void>;
  /** Brings the history up to the conversation's last sequence number. */
  syncHistory(conversationId: string): Promise<void>;
  /** Fetches the newest page again if the loaded history has messages without a key. */
  reloadIncompleteHistory(conversationId: string): Promise<void>;
  loadOlderPage(conversationId: string): Promise<void>;
  /** Loads older pages until one holds the message. False if none does. */
  loadUntilMessage(conversationId: string, messageId: string): Promise<boolean>;
  loadQuotedMessage(conversationId: string, messageId: string): Promise<void>;
}

export function createHistorySync(
  context: MessagingContext,
  writer: HistoryWriter,
  deviceDirectory: DeviceDirectory,
): HistorySync {
  const { api, store } = context;
  const restorations = new Map<string, Promise<void>>();
  const requestQueues = new Map<string, EnqueueTask>();

  function restoreHistory(conversationId: string): Promise<void> {
    const restoration =
      restorations.get(conversationId) ??
      readCachedHistory(context, conversationId).then((cached) => {
        if (cached) {
          const { messages } = writer.getHistory(conversationId);
          writer.writeEntries(conversationId, messages, () => cached);
        }
      });
    restorations.set(conversationId, restoration);
    return restoration;
  }

  /** Page requests of one conversation run one at a time, after its cache is read. */
  function enqueueRequest(
    conversationId: string,
    request: () => Promise<void>,
  ): Promise<void> {
    const enqueueTask = requestQueues.get(conversationId) ?? createTaskQueue();
    requestQueues.set(conversationId, enqueueTask);
    return enqueueTask(() => restoreHistory(conversationId).then(request));
  }

  function fetchPage(
    conversationId: string,
    query: { before?: number; limit: number },
  ): Promise<Schemas['MessagePage']> {
    return unwrapResponse(
      api.GET('/conversations/{conversationId}/messages', {
        params: { path: { conversationId }, query },
      }),
    );
  }

  function fetchMessage(
    conversationId: string,
    messageId: string,
  ): Promise<Schemas['MessageSet']> {
    return unwrapResponse(
      api.GET('/conversations/{conversationId}/messages/{messageId}', {
        params: { path: { conversationId, messageId } },
      }),
    );
  }

  async function loadNewestPage(conversationId: string): Promise<void> {
    const [page] = await Promise.all([
      fetchPage(conversationId, { limit: PAGE_SIZE }),
      deviceDirectory.pinMemberDevices(conversationId),
    ]);
    const entries = await writer.decryptMessageSet(conversationId, page);

    writer.writeEntries(conversationId, entries, (history) => ({
      ...history,
      quotedMessages: [],
      nextBefore: page.nextBefore,
      coveredSequenceNumber: page.coveredSequenceNumber,
    }));
  }

  async function loadChanges(
    conversationId: string,
    after: number,
  ): Promise<void> {
    const changes = await unwrapResponse(
      api.GET('/conversations/{conversationId}/changes', {
        params: {
          path: { conversationId },
          query: { after, limit: CHANGES_PAGE_SIZE },
        },
      }),
    );
    const entries = await writer.decryptMessageSet(conversationId, changes);

    writer.writeEntries(conversationId, entries, (history) => ({
      ...history,
      coveredSequenceNumber: Math.max(
        history.coveredSequenceNumber ?? 0,
        changes.coveredSequenceNumber,
      ),
    }));
    if (changes.hasMore) {
      await loadChanges(conversationId, changes.coveredSequenceNumber);
    }
  }

  function countMissingEntries(conversationId: string): number {
    const covered = writer.getHistory(conversationId).coveredSequenceNumber;
    const conversation = store.getState().conversations[conversationId];
    return covered === null
      ? Infinity
      : (conversation?.lastSequenceNumber ?? 0) - covered;
  }

  async function catchUp(conversationId: string): Promise<void> {
    if (countMissingEntries(conversationId) > MAX_CATCH_UP_ENTRY_COUNT) {
      await loadNewestPage(conversationId);
    }

    const covered = writer.getHistory(conversationId).coveredSequenceNumber;
    if (covered !== null && countMissingEntries(conversationId) > 0) {
      await loadChanges(conversationId, covered);
    }
  }

  async function loadOlder(
    conversationId: string,
    limit: number,
  ): Promise<void> {
    const { nextBefore, coveredSequenceNumber } =
      writer.getHistory(conversationId);
    if (nextBefore === null) {
      return;
    }

    const page = await fetchPage(conversationId, { before: nextBefore, limit });
    const entries = await writer.decryptMessageSet(conversationId, page);

    // A live change to this page's messages had no target while the request
    // ran, so the covered number returns to its value from before the request.
    writer.writeEntries(conversationId, entries, (history) =>
      history.nextBefore === nextBefore
        ? { ...history, nextBefore: page.nextBefore, coveredSequenceNumber }
        : history,
    );
    await catchUp(conversationId);
  }

  return {
    restoreHistory,

    syncHistory: (conversationId) =>
      enqueueRequest(conversationId, () => catchUp(conversationId)),

    reloadIncompleteHistory: (conversationId) =>
      enqueueRequest(conversationId, async () => {
        const { coveredSequenceNumber, messages, quotedMessages } =
          writer.getHistory(conversationId);
        const hasMissingKey = [...messages, ...quotedMessages].some(
          isKeyMissing,
        );

        if (coveredSequenceNumber !== null && hasMissingKey) {
          await loadNewestPage(conversationId);
        }
      }),

    loadOlderPage: (conversationId) =>
      enqueueRequest(conversationId, () =>
        loadOlder(conversationId, PAGE_SIZE),
      ),

    async loadUntilMessage(conversationId, messageId) {
      const isLoaded = (): boolean =>
        writer
          .getHistory(conversationId)
          .messages.some(({ id }) => id === messageId);

      await restoreHistory(conversationId);
      if (isLoaded()) {
        return true;
      }

      // Rejects with `not_found` before any paging if the message is not visible.
      await fetchMessage(conversationId, messageId);
      const releaseHistory = writer.retainHistory(conversationId);
      try {
        await enqueueRequest(conversationId, () => catchUp(conversationId));
        while (
          !isLoaded() &&
          hasOlderMessages(writer.getHistory(conversationId))
        ) {
          await enqueueRequest(conversationId, () =>
            loadOlder(conversationId, MAX_PAGE_SIZE),
          );
        }
        return isLoaded();
      } finally {
        releaseHistory();
      }
    },

    async loadQuotedMessage(conversationId, messageId) {
      const messageSet = await fetchMessage(conversationId, messageId);
      const entries = await writer.decryptMessageSet(
        conversationId,
        messageSet,
      );

      writer.writeEntries(conversationId, [], (history) => ({
        ...history,
        quotedMessages: mergeEntries(history.quotedMessages, entries),
      }));
    },
  };
}
