import type { MessagingState } from '@/state/messaging-store';

import { MAX_CACHED_HISTORY_COUNT } from '../limits';

interface Activity {
  id: string;
  lastActivityAt: string;
}

export function compareNewestFirst(first: Activity, second: Activity): number {
  const differenceMs =
    Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt);
  return differenceMs || (first.id < second.id ? 1 : -1);
}

export function selectLaterTime(first: string, second: string): string {
  return Date.parse(first) >= Date.parse(second) ? first : second;
}

/** Lists the conversations whose histories are kept for offline use, newest first. */
export function listRecentConversationIds(state: MessagingState): string[] {
  return Object.values(state.conversations)
    .sort(compareNewestFirst)
    .slice(0, MAX_CACHED_HISTORY_COUNT)
    .map(({ id }) => id);
}
