import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '@/services/api/api-error';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 300;

/** Repeats only quick failures, so that a screen soon shows its error and Retry. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    !hasErrorCode(error, 'timeout') &&
    !hasErrorCode(error, 'rate_limited') &&
    isTransientError(error)
  );
}

export function createQueryClient(): QueryClient {
  // `always` fails a request while offline. The default would pause it, and
  // send a payment long after the user gave up on it.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: shouldRetryQuery,
        retryDelay: RETRY_DELAY_MS,
        // The socket's resynchronize signal covers focus and reconnection.
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
