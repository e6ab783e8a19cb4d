import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';

/** `onDeleted` is not an option of `mutate`, which is skipped once the deletion has unmounted the caller. */
export function useDeleteMoments(
  onDeleted: (momentIds: string[]) => void,
): UseMutationResult<unknown, Error, string[]> {
  const { api, moments } = useAccount();

  return useMutation({
    mutationFn: (momentIds) =>
      api.POST('/moments/delete', { body: { momentIds } }),
    async onSuccess(_, momentIds) {
      onDeleted(momentIds);
      await Promise.all([
        moments.cache.purgeMoments(momentIds),
        moments.updates.refreshAll(),
      ]);
    },
  });
}

export function useDeleteComment(
  momentId: string,
): UseMutationResult<unknown, Error, string> {
  const { api, moments } = useAccount();

  return useMutation({
    mutationFn: (commentId) =>
      api.DELETE('/moments/{momentId}/comments/{commentId}', {
        params: { path: { momentId, commentId } },
      }),
    onSuccess: () => moments.updates.refreshReactions(momentId),
  });
}
