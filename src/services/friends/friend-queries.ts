import type { AccountContext } from '@/services/account/account-context';

/** The prefix of every query that depends on friendships, requests, the close list or blocks. */
export const FRIENDS_QUERY_KEY = 'friends';

export function invalidateFriendQueries({
  queryClient,
}: AccountContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [FRIENDS_QUERY_KEY] });
}

export function startFriendUpdates(context: AccountContext): void {
  context.onStop(
    context.socket.on(
      'friends:changed',
      () => void invalidateFriendQueries(context),
    ),
  );
}
