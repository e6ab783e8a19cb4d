import { useAccount } from '@/hooks/app/use-account';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { momentQueryKeys } from '@/services/moments/moment-queries';
import type { Moment, MomentComment } from '@/services/moments/types';

const GRID_PAGE_SIZE = 30;

/** With `viewAsUserId`, lists those of the caller's own Moments that this friend sees. */
export function useUserMoments(
  userId: string,
  viewAsUserId?: string,
): PagedQuery<Moment> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [...momentQueryKeys.grids, userId, viewAsUserId],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/users/{userId}/moments', {
          params: {
            path: { userId },
            query: { cursor, viewAsUserId, limit: GRID_PAGE_SIZE },
          },
          signal,
        }),
      ),
  });
}

export function useMomentLikes(
  momentId: string,
): PagedQuery<Schemas['MomentLike']> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [...momentQueryKeys.getReactions(momentId), 'likes'],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/moments/{momentId}/likes', {
          params: { path: { momentId }, query: { cursor } },
          signal,
        }),
      ),
  });
}

export function useMomentComments(momentId: string): PagedQuery<MomentComment> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [...momentQueryKeys.getReactions(momentId), 'comments'],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/moments/{momentId}/comments', {
          params: { path: { momentId }, query: { cursor } },
          signal,
        }),
      ),
  });
}
