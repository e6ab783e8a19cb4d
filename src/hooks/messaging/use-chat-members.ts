import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { messagingQueryKeys } from '@/services/messaging/query-keys';

/** Lists the current members, admins first. A former member gets `not_member`. */
export function useChatMembers(
  conversationId: string,
): UseQueryResult<Schemas['ConversationMember'][]> {
  const { api } = useAccount();

  return useQuery({
    queryKey: messagingQueryKeys.getMembers(conversationId),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/conversations/{conversationId}/members', {
          params: { path: { conversationId } },
          signal,
        }),
      ),
  });
}
