import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import {
  type HistoryTransfer,
  historyTransfersQueryKey,
  listHistoryTransfers,
} from '@/services/devices/history-transfers';

/** Returns the history transfer to `deviceId` while it runs. */
export function useRunningTransfer(
  deviceId: string,
): HistoryTransfer | undefined {
  const { api } = useAccount();
  const { data: transfers } = useQuery({
    queryKey: historyTransfersQueryKey,
    queryFn: ({ signal }) => listHistoryTransfers(api, signal),
  });

  return transfers?.find(
    (transfer) =>
      transfer.deviceId === deviceId && transfer.status === 'running',
  );
}
