import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { persistedQueryOptions } from '@/services/query/query-persistence';

type PrivacySettings = Schemas['PrivacySettings'];

const PRIVACY_QUERY_KEY = ['privacy-settings'];

interface PrivacySettingsState {
  query: UseQueryResult<PrivacySettings>;
  /** The change that is being saved. Show it over the query's data. */
  pendingChange: Partial<PrivacySettings>;
  /** A failure is shown in a toast. */
  saveChange: (change: Partial<PrivacySettings>) => void;
}

export function usePrivacySettings(): PrivacySettingsState {
  const { api, queryClient } = useAccount();

  const query = useQuery({
    queryKey: PRIVACY_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me/privacy', { signal })),
    ...persistedQueryOptions,
  });

  const mutation = useMutation({
    // Sends the changes in the order of the taps, so that the last one wins.
    scope: { id: 'privacy-settings' },
    mutationFn: (body: Partial<PrivacySettings>) =>
      unwrapResponse(api.PATCH('/me/privacy', { body })),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: PRIVACY_QUERY_KEY });
      queryClient.setQueryData(PRIVACY_QUERY_KEY, settings);
    },
    onError: (error) => showErrorToast(error),
  });

  return {
    query,
    pendingChange: mutation.isPending ? mutation.variables : {},
    saveChange: mutation.mutate,
  };
}
