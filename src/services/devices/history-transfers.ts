import type { AccountContext } from '@/services/account/account-context';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { reportBackgroundError } from '@/services/messaging/background-errors';
import type { Messaging } from '@/services/messaging/start-messaging';

export type HistoryTransfer = Schemas['HistoryTransfer'];

export const historyTransfersQueryKey = ['history-transfers'] as const;

export function listHistoryTransfers(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<HistoryTransfer[]> {
  return unwrapResponse(api.GET('/history-transfers', { signal }));
}

/** Keeps the transfers' query current, and has a desktop read its chats again when its transfer ends. */
export function startHistoryTransferUpdates(
  { api, deviceId, onStop, platform, queryClient, socket }: AccountContext,
  messaging: Messaging,
): void {
  // Not stored: a reload that a closed tab interrupted runs again at the next start.
  let isReloadPending = platform.device.type === 'desktop';

  async function reloadAfterTransfer(): Promise<void> {
    const transfers = await listHistoryTransfers(api);
    const transfer = transfers.find((item) => item.deviceId === deviceId);

    if (transfer?.status === 'running') {
      return;
    }
    if (transfer) {
      await messaging.reloadMissingMessages();
    }
    isReloadPending = false;
  }

  function checkOwnTransfer(): void {
    if (isReloadPending) {
      reloadAfterTransfer().catch(reportBackgroundError);
    }
  }

  function refreshTransfers(): void {
    void queryClient.invalidateQueries({ queryKey: historyTransfersQueryKey });
    checkOwnTransfer();
  }

  onStop(socket.onResynchronize(checkOwnTransfer));
  onStop(socket.on('history-transfer:changed', refreshTransfers));
  onStop(socket.on('devices:changed', refreshTransfers));
}
