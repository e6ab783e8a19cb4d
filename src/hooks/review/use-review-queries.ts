import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useReviewerSession } from './use-reviewer-session';

type RequestPage<Item> = (
  api: ApiClient,
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<{
  data?: { items: Item[]; nextCursor: string | null };
  response: Response;
}>;

export function useReviewSummary(): UseQueryResult<Schemas['ReviewSummary']> {
  const { api } = useReviewerSession();

  return useQuery({
    queryKey: ['summary'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/review/summary', { signal })),
  });
}

/** `name` identifies the list in the cache. */
export function useReviewQueue<Item>(
  name: string,
  requestPage: RequestPage<Item>,
): PagedQuery<Item> {
  const { api } = useReviewerSession();

  return usePagedQuery({
    queryKey: ['queue', name],
    fetchPage: (cursor, signal) =>
      unwrapResponse(requestPage(api, cursor, signal)),
  });
}

/** Downloads a file once per showing, because the server records each view of a document. */
export function useReviewFile(path: string): UseQueryResult<Blob> {
  const { downloadFile } = useReviewerSession();

  return useQuery({
    queryKey: ['file', path],
    queryFn: ({ signal }) => downloadFile(path, signal),
    staleTime: 'static',
    gcTime: 0,
    refetchInterval: false,
  });
}
