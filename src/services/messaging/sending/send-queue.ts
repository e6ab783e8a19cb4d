import { partition } from 'es-toolkit';

import { updateQueuedItem } from '@/state/send-queue-store';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

import { reportBackgroundError } from '../background-errors';
import { selectLaterTime } from '../conversations/conversation-order';
import type { ChangeAction } from '../history/stored-message';
import type { MessagingContext } from '../messaging-context';
import { persistUserInput } from '../persist-user-input';
import type { SendFailure } from '../view-models';
import { listStagedFiles } from './attachment-upload';
import type { SendItem } from './item-sender';
import {
  getTargetMessageId,
  type QueuedAction,
  type QueuedItem,
} from './queued-item';
import { SEND_TIMEOUT_MS } from './retry-policy';
import { createSendWorker } from './send-worker';

const STORAGE_KEY = 'messaging:send-queue';

export interface SendQueue {
  /** Returns the id that the message will have. */
  enqueueAction(conversationId: string, action: QueuedAction): string;
  /** Gives a failed message another 24 hours. */
  retryItem(itemId: string): void;
  /** Also aborts a running attempt and deletes the staged files. */
  removeItems(shouldRemove: (item: QueuedItem) => boolean): void;
  /** Reports an edit, reaction or deletion that failed and was rolled back. */
  onChangeFailure(listener: (kind: ChangeAction['kind']) => void): Unsubscribe;
}

/** Restores the queue, starts sending it, and saves each change. */
export async function startSendQueue(
  context: MessagingContext,
  sendItem: SendItem,
): Promise<SendQueue> {
  const { queueStore, store, storage, media } = context;
  const changeFailures = createEmitter<ChangeAction['kind']>();
  const worker = createSendWorker(context, { sendItem, failItem, removeItem });

  function removeItems(shouldRemove: (item: QueuedItem) => boolean): void {
    const { items: allItems } = queueStore.getState();
    const [removedItems, items] = partition(allItems, shouldRemove);
    if (removedItems.length === 0) {
      return;
    }

    queueStore.setState({ items });
    for (const { id, action } of removedItems) {
      worker.abortAttempt(id);
      if (action.kind === 'media') {
        media.staging
          .deleteFiles(listStagedFiles(action.files))
          .catch(reportBackgroundError);
      }
    }
    worker.resumeSending();
  }

  function removeItem(itemId: string): void {
    removeItems(({ id }) => id === itemId);
  }

  function failItem({ id, action }: QueuedItem, failure: SendFailure): void {
    if ('targetMessageId' in action) {
      removeItem(id);
      changeFailures.emit(action.kind);
    } else {
      updateQueuedItem(queueStore, id, () => ({ failure }));
    }
  }

  const storedItems = await storage.get<QueuedItem[]>(STORAGE_KEY);
  queueStore.setState({ items: storedItems ?? [] });
  persistUserInput(context, {
    store: queueStore,
    storageKey: STORAGE_KEY,
    delayMs: 0,
    selectValue: (state) => state.items,
  });
  worker.startSending();

  return {
    removeItems,
    onChangeFailure: changeFailures.subscribe,

    enqueueAction(conversationId, action) {
      const now = new Date().toISOString();
      const conversation = store.getState().conversations[conversationId];
      const item: QueuedItem = {
        id: crypto.randomUUID(),
        conversationId,
        action,
        // A device clock that is behind must not date it before its predecessor.
        createdAt: selectLaterTime(now, conversation?.lastActivityAt ?? now),
        expiresAtMs: Date.now() + SEND_TIMEOUT_MS,
        failedAttemptCount: 0,
        uploads: {},
        failure: null,
      };

      queueStore.setState(({ items }) => ({ items: [...items, item] }));
      worker.startSending();
      return item.id;
    },

    retryItem(itemId) {
      const expiresAtMs = Date.now() + SEND_TIMEOUT_MS;
      queueStore.setState(({ items }) => ({
        items: items.map((item) =>
          item.id === itemId || getTargetMessageId(item) === itemId
            ? { ...item, expiresAtMs, failedAttemptCount: 0, failure: null }
            : item,
        ),
      }));
      worker.resumeSending();
    },
  };
}
