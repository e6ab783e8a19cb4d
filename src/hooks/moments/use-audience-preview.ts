import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { momentQueryKeys } from '@/services/moments/moment-queries';
import type { AudienceSelection } from '@/services/moments/types';

export type AudiencePreviewQuery = UseQueryResult<Schemas['AudiencePreview']>;

/** Asks the server who would see `momentIds`, or a new Moment if there are none. */
export function useAudiencePreview(
  selection: AudienceSelection | null,
  momentIds: string[] = [],
): AudiencePreviewQuery {
  const { api } = useAccount();
  const body = selection && { momentIds, ...selection };

  return useQuery({
    queryKey: [...momentQueryKeys.previews, body],
    queryFn: body
      ? ({ signal }) =>
          unwrapResponse(
            api.POST('/moments/audience-preview', { body, signal }),
          )
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Returns undefined while `query` still holds the preview of another selection. */
export function getViewerCount(
  query: AudiencePreviewQuery,
): number | undefined {
  return query.isPlaceholderData ? undefined : query.data?.viewerCount;
}
