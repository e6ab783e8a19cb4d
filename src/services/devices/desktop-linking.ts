import { union } from 'es-toolkit';

import type { AccountContext } from '@/services/account/account-context';
import { hasErrorCode, isTransientError } from '@/services/api/api-error';
import type { Schemas } from '@/services/api/types';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

import { listHistoryTransfers } from './history-transfers';
import { approveLink, transferMessageKeys } from './link-approval';
import type { LinkCode } from './link-code';

const SCANNED_KEYS_KEY = 'devices/history-transfer-keys';
const RETRY_DELAY_MS = 5000;

export interface DesktopLinking {
  /** Resolves at the approval. The history transfer continues in the background. */
  linkDesktop(
    code: LinkCode,
    transferHistory: boolean,
  ): Promise<Schemas['Device']>;
}

/**
 * The phone's side of linking. It transfers history only to keys that it scanned
 * and stored itself, so the server cannot name another recipient.
 */
export function startDesktopLinking(context: AccountContext): DesktopLinking {
  const { api, deviceId, onStop, socket, storage } = context;
  const enqueueTask = createTaskQueue();
  const stopController = new AbortController();
  const { signal } = stopController;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadScannedKeys(): Promise<string[]> {
    return (await storage.get<string[]>(SCANNED_KEYS_KEY)) ?? [];
  }

  async function runTransfers(): Promise<void> {
    const scannedKeys = await loadScannedKeys();
    if (scannedKeys.length === 0) {
      return;
    }

    for (const transfer of await listHistoryTransfers(api, signal)) {
      if (
        transfer.status === 'running' &&
        transfer.sourceDeviceId === deviceId &&
        scannedKeys.includes(transfer.encryptionPublicKey)
      ) {
        await transferMessageKeys(context, transfer, signal);
      }
    }
  }

  function handleFailure(error: unknown): void {
    if (signal.aborted) {
      return;
    }

    // `not_found` means that the desktop was removed, and another may be waiting.
    if (!isTransientError(error) && !hasErrorCode(error, 'not_found')) {
      logError('The history transfer failed', error);
    } else if (socket.isConnected()) {
      retryTimer = setTimeout(resumeTransfers, RETRY_DELAY_MS);
    }
  }

  function resumeTransfers(): void {
    clearTimeout(retryTimer);
    enqueueTask(runTransfers).catch(handleFailure);
  }

  onStop(socket.onResynchronize(resumeTransfers));
  onStop(() => {
    stopController.abort();
    clearTimeout(retryTimer);
  });

  return {
    async linkDesktop(code, transferHistory) {
      if (!transferHistory) {
        return approveLink(api, code, false);
      }

      // Stored first, so that the transfer also runs after a lost response.
      const newKeys = [code.keys.encryptionPublicKey];
      await storage.set(
        SCANNED_KEYS_KEY,
        union(await loadScannedKeys(), newKeys),
      );

      return approveLink(api, code, true).finally(resumeTransfers);
    },
  };
}
