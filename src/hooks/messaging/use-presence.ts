import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { messagingQueryKeys } from '@/services/messaging/query-keys';

/** Returns null while it is unknown, which includes the time that this device is offline. */
export function usePresence(userId: string): Schemas['Presence'] | null {
  const { api } = useAccount();
  const isOnline = useIsOnline();

  const { data, isSuccess } = useQuery({
    queryKey: messagingQueryKeys.getPresence(userId),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/users/{userId}/presence', {
          params: { path: { userId } },
          signal,
        }),
      ),
  });
  return isOnline && isSuccess ? data : null;
}
