import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { momentQueryKeys } from '@/services/moments/moment-queries';
import { persistedQueryOptions } from '@/services/query/query-persistence';

type MomentSettings = Schemas['MomentSettings'];

export function useMomentSettings(): UseQueryResult<MomentSettings> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: momentQueryKeys.settings,
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/me/moment-settings', { signal })),
    // Sharing a Moment on any device changes the last audience.
    staleTime: 0,
  });
}

export function useUpdateMomentSettings(): UseMutationResult<
  MomentSettings,
  Error,
  Schemas['MomentSettingsUpdate']
> {
  const { api, moments, queryClient } = useAccount();

  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(api.PATCH('/me/moment-settings', { body })),
    onSuccess(settings) {
      queryClient.setQueryData(momentQueryKeys.settings, settings);
      void moments.updates.refreshAll();
    },
  });
}
