import type { QueryClient } from '@tanstack/react-query';

import { ApiError, parseApiError } from '@/services/api/api-error';
import { type ApiClient, createApiClient } from '@/services/api/client';
import { networkTransport } from '@/services/app-environment';
import { createQueryClient } from '@/services/query/query-client';

/** The console has no socket, so its counts and queues poll. */
const POLL_INTERVAL_MS = 15_000;

export interface ReviewerSession {
  api: ApiClient;
  /** Holds everything that the session has read, in memory only. */
  queryClient: QueryClient;
  /** `path` is relative to the API's origin. Rejects with an `ApiError`. */
  downloadFile(path: string, signal: AbortSignal): Promise<Blob>;
  signOut(): Promise<void>;
}

interface SessionOptions {
  apiUrl: string;
  token: string;
  onEnd(reason: 'expired' | 'signed_out'): void;
}

export function createReviewerSession({
  apiUrl,
  token,
  onEnd,
}: SessionOptions): ReviewerSession {
  const api = createApiClient({
    apiUrl,
    token,
    fetch: networkTransport.fetch,
    onUnauthorized: () => onEnd('expired'),
  });
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults([], {
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return {
    api,
    queryClient,

    async downloadFile(path, signal) {
      const headers = { Authorization: `Bearer ${token}` };
      const response = await fetch(apiUrl + path, { headers, signal }).catch(
        (cause: unknown) => {
          const message = `GET ${path} got no response`;
          throw new ApiError({ code: 'network_unavailable', message, cause });
        },
      );
      if (!response.ok) {
        throw parseApiError(response.status, await response.text());
      }

      return response.blob();
    },

    // The tab forgets the token even if the server cannot be told.
    async signOut() {
      await api.DELETE('/review/session').finally(() => onEnd('signed_out'));
    },
  };
}
