import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import type { Moment } from '@/services/moments/types';

interface MomentLike {
  isLiked: boolean;
  likeCount: number;
  setLiked(isLiked: boolean): void;
}

/** Shows a like before the server confirms it. A failure rolls it back with a toast. */
export function useMomentLike(moment: Moment): MomentLike {
  const { moments, platform } = useAccount();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (like: { momentId: string; isLiked: boolean }) =>
      moments.sync.setLiked(like.momentId, like.isLiked),
    onError: (error) => showErrorToast(error),
  });

  // A recycled list row keeps this hook's state while `moment` changes.
  const isMomentPending = isPending && variables.momentId === moment.id;
  const isLiked = isMomentPending ? variables.isLiked : moment.isLiked;

  return {
    isLiked,
    likeCount: moment.likeCount + Number(isLiked) - Number(moment.isLiked),
    setLiked(nextIsLiked) {
      platform.haptics.play('light');
      if (nextIsLiked !== isLiked) {
        mutate({ momentId: moment.id, isLiked: nextIsLiked });
      }
    },
  };
}
