import { chunk, uniq } from 'es-toolkit';

import type { Schemas } from '@/services/api/types';

import { listFeedMoments, type MomentState } from './moment-state';

const MAX_ID_COUNT = 300;

/**
 * Covers the feed and the Moments on screen, newest first. That is one request,
 * unless the reader has paged past `MAX_ID_COUNT`.
 */
export function buildRevalidationRequests(
  state: MomentState,
  retainedIds: string[],
): Schemas['MomentRevalidationRequest'][] {
  const feedMoments = listFeedMoments(state);
  const ids = uniq([...feedMoments.map(({ id }) => id), ...retainedIds]);
  const idChunks = ids.length > 0 ? chunk(ids, MAX_ID_COUNT) : [[]];

  /** A chunk's range runs from its first Moment to the next chunk's. */
  function getFeedRange(chunkIndex: number): Schemas['FeedRange'] | undefined {
    const first = feedMoments[chunkIndex * MAX_ID_COUNT];
    const next = feedMoments[(chunkIndex + 1) * MAX_ID_COUNT];
    const since = next?.createdAt ?? state.feed?.since;

    if (chunkIndex === 0) {
      return state.feed ? { since } : undefined;
    }

    return first && { since, until: first.createdAt };
  }

  return idChunks
    .map((momentIds, index) => ({ momentIds, feedRange: getFeedRange(index) }))
    .filter(({ momentIds, feedRange }) => momentIds.length > 0 || feedRange);
}
