import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { useSocketEvent } from '@/hooks/app/use-socket-event';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const devicesQueryKey = ['devices'] as const;

/** The account's devices, refetched when the server reports a change. */
export function useDevices(): UseQueryResult<Schemas['Device'][]> {
  const { api, queryClient } = useAccount();

  useSocketEvent('devices:changed', () => {
    void queryClient.invalidateQueries({ queryKey: devicesQueryKey });
  });

  return useQuery({
    queryKey: devicesQueryKey,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/devices', { signal })),
  });
}

export function useRemoveDevice(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useAccount();

  return useMutation({
    mutationFn: (deviceId: string) =>
      api.DELETE('/devices/{deviceId}', { params: { path: { deviceId } } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: devicesQueryKey }),
  });
}
