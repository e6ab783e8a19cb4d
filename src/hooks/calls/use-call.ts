import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import { getCallQueryKey } from '@/services/calls/call-queries';
import { getNewerCall } from '@/services/calls/call-registry';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import type { Call } from '@/state/call-store';

import { useCallsState } from './use-calls';

/** Returns the call of a chat entry, or undefined while it loads or cannot be loaded. */
export function useCall(callId: string): Call | undefined {
  const { api } = useAccount();
  const announcedCall = useCallsState(({ calls }) => calls[callId]);
  const { data } = useQuery({
    ...persistedQueryOptions,
    queryKey: getCallQueryKey(callId),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/calls/{callId}', { params: { path: { callId } }, signal }),
      ),
    // An ended call never changes.
    staleTime: ({ state }) => (state.data?.state === 'ended' ? 'static' : 0),
  });

  return data ? getNewerCall(announcedCall, data) : announcedCall;
}
