import { ApiError, hasErrorCode } from '@/services/api/api-error';
import { updateQueuedItem } from '@/state/send-queue-store';
import { createEmitter } from '@/utils/emitter';
import { logError } from '@/utils/log-error';

import type { MessagingContext } from '../messaging-context';
import type { SendFailure } from '../view-models';
import type { SendItem } from './item-sender';
import { getTargetMessageId, type QueuedItem } from './queued-item';
import {
  getPermanentFailure,
  getRetryDelayMs,
  SEND_TIMEOUT_MS,
} from './retry-policy';

/** Sends the queue's items, one at a time per conversation. */
export interface SendWorker {
  /** Starts on conversations that are idle. */
  startSending(): void;
  /** Also ends each wait for a retry. */
  resumeSending(): void;
  abortAttempt(itemId: string): void;
}

/** A change waits for as long as its target, a failed message, is in the queue. */
function findNextItem(
  items: QueuedItem[],
  conversationId: string,
): QueuedItem | undefined {
  return items.find(
    (item) =>
      item.conversationId === conversationId &&
      item.failure === null &&
      !items.some(({ id }) => id === getTargetMessageId(item)),
  );
}

interface ItemCallbacks {
  sendItem: SendItem;
  failItem(item: QueuedItem, failure: SendFailure): void;
  removeItem(itemId: string): void;
}

export function createSendWorker(
  { queueStore, socket, platform, onStop }: MessagingContext,
  { sendItem, failItem, removeItem }: ItemCallbacks,
): SendWorker {
  const resumeSignal = createEmitter();
  const runningAttempts = new Map<string, AbortController>();
  const runningConversationIds = new Set<string>();
  let isStopped = false;

  function getNextItem(conversationId: string): QueuedItem | undefined {
    return isStopped
      ? undefined
      : findNextItem(queueStore.getState().items, conversationId);
  }

  function waitForResume(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(finishWait, timeoutMs);
      const unsubscribe = resumeSignal.subscribe(finishWait);

      function finishWait(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  /** Returns the time to wait before the next attempt. */
  function recordError(item: QueuedItem, error: unknown): number {
    const failure = getPermanentFailure(error);
    if (failure && !(error instanceof ApiError)) {
      logError(`Sending message ${item.id} failed`, error);
    }
    if (failure) {
      failItem(item, failure);
      return 0;
    }

    const failedAttemptCount = item.failedAttemptCount + 1;
    updateQueuedItem(queueStore, item.id, ({ uploads }) => ({
      failedAttemptCount,
      uploads: hasErrorCode(error, 'media_unavailable') ? {} : uploads,
    }));
    return getRetryDelayMs(failedAttemptCount);
  }

  /** Returns the time to wait before the next attempt. */
  async function attemptItem(item: QueuedItem): Promise<number> {
    const attempt = new AbortController();
    runningAttempts.set(item.id, attempt);
    try {
      await sendItem(item, attempt.signal);
      removeItem(item.id);
      return 0;
    } catch (error) {
      return attempt.signal.aborted ? 0 : recordError(item, error);
    } finally {
      runningAttempts.delete(item.id);
    }
  }

  async function drainConversation(conversationId: string): Promise<void> {
    runningConversationIds.add(conversationId);
    // Lets a phone finish sending after it goes to the background.
    let releaseConnection = socket.retainConnection();

    let item = getNextItem(conversationId);
    while (item) {
      const remainingMs = item.expiresAtMs - Date.now();
      let delayMs = 0;
      if (remainingMs <= 0) {
        failItem(item, 'expired');
      } else if (socket.isConnected()) {
        delayMs = await attemptItem(item);
      } else {
        // The limit prevents a timer overflow after the clock is set back.
        delayMs = Math.min(remainingMs, SEND_TIMEOUT_MS);
      }

      if (delayMs > 0) {
        releaseConnection();
        await waitForResume(delayMs);
        releaseConnection = socket.retainConnection();
      }
      item = getNextItem(conversationId);
    }

    runningConversationIds.delete(conversationId);
    releaseConnection();
  }

  function startSending(): void {
    for (const { conversationId } of queueStore.getState().items) {
      if (!runningConversationIds.has(conversationId)) {
        void drainConversation(conversationId);
      }
    }
  }

  function resumeSending(): void {
    resumeSignal.emit();
    startSending();
  }

  // Timers pause in the background, so the foreground also checks for expiry.
  const subscriptions = [
    socket.onConnectionChange(resumeSending),
    platform.appState.subscribe(resumeSending),
  ];
  onStop(() => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    runningAttempts.forEach((attempt) => attempt.abort());
    resumeSignal.emit();
  });

  return {
    startSending,
    resumeSending,
    abortAttempt: (itemId) => runningAttempts.get(itemId)?.abort(),
  };
}
