import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { invalidateFriendQueries } from '@/services/friends/friend-queries';
import {
  type FriendshipAction,
  sendFriendshipAction,
} from '@/services/friends/friendship-actions';

interface FriendshipActionRunner {
  /** A failure is shown in a toast. */
  runAction(action: FriendshipAction, onSuccess?: () => void): void;
  /** Stays set until the screens show the result. */
  pendingAction: FriendshipAction | null;
}

interface ActionRequest {
  userId: string;
  action: FriendshipAction;
  onSuccess?(): void;
}

export function useFriendshipAction(userId: string): FriendshipActionRunner {
  const account = useAccount();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (request: ActionRequest) =>
      sendFriendshipAction(account.api, request.userId, request.action),
    // Not an option of `mutate`, which is skipped once the refetch has removed the caller's row.
    onSuccess(_, request) {
      account.platform.haptics.play('light');
      request.onSuccess?.();
    },
    onError: (error) => showErrorToast(error),
    // A refusal also means that the shown relationship is out of date.
    onSettled: () => invalidateFriendQueries(account),
  });

  // A recycled list row keeps this hook's state while `userId` changes.
  const isUserPending = isPending && variables.userId === userId;

  return {
    runAction: (action, onSuccess) => mutate({ userId, action, onSuccess }),
    pendingAction: isUserPending ? variables.action : null,
  };
}
