import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import {
  getMediaSourceKey,
  MEDIA_URI_QUERY_KEY,
} from '@/services/media/media-item';
import type { MediaSource } from '@/services/media/types';

/** Resolves `source` to a local URI, downloading it if needed. A null `source` stays pending. */
export function useMediaUri(
  source: MediaSource | null,
): UseQueryResult<string> {
  const { media } = useAccount();

  return useQuery({
    queryKey: [MEDIA_URI_QUERY_KEY, source && getMediaSourceKey(source)],
    queryFn: source ? () => media.getUri(source) : skipToken,
    // The cache may have evicted the file since the last mount.
    staleTime: 0,
  });
}
