import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { messagingQueryKeys } from '@/services/messaging/query-keys';

// An event announces only that all members have reached a message.
const POLL_INTERVAL_MS = 5000;

/** Lists who has received and read one of the signed-in user's messages. */
export function useMessageReceipts({
  conversationId,
  id: messageId,
}: {
  conversationId: string;
  id: string;
}): UseQueryResult<Schemas['MessageReceipt'][]> {
  const { api } = useAccount();

  return useQuery({
    queryKey: [...messagingQueryKeys.getReceipts(conversationId), messageId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET(
          '/conversations/{conversationId}/messages/{messageId}/receipts',
          { params: { path: { conversationId, messageId } }, signal },
        ),
      ),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
