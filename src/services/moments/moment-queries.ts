import type { QueryClient } from '@tanstack/react-query';

const ROOT_KEY = 'moments';

/** The keys of every query whose result depends on who can see which Moment. */
export const momentQueryKeys = {
  grids: [ROOT_KEY, 'grids'],
  activity: [ROOT_KEY, 'activity'],
  unreadCount: [ROOT_KEY, 'activity', 'unread-count'],
  settings: [ROOT_KEY, 'settings'],
  previews: [ROOT_KEY, 'previews'],
  getReactions: (momentId: string): string[] => [
    ROOT_KEY,
    'reactions',
    momentId,
  ],
};

/** Discards in-flight responses and unobserved data, and refetches what is on screen. */
export async function reloadMomentQueries(
  queryClient: QueryClient,
  queryKey: string[] = [ROOT_KEY],
): Promise<void> {
  queryClient.removeQueries({
    queryKey,
    type: 'inactive',
    predicate: (query) => !query.meta?.isPersisted,
  });
  // An invalidation alone joins a query's first request instead of repeating it.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
