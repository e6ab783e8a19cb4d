import { chunk, uniq } from 'es-toolkit';

import type { Schemas } from '@/services/api/types';

import { limitFeed, listFeedMoments, type MomentState } from './moment-state';

const MAX_ID_COUNT = 300;

/**
 * Covers the feed and the Moments on screen. That is one request, unless the
 * reader has paged past `MAX_ID_COUNT`; only the first asks for added Moments.
 */
export function buildRevalidationRequests(
  state: MomentState,
  retainedIds: string[],
): Schemas['MomentRevalidationRequest'][] {
  const feedIds = listFeedMoments(state).map((moment) => moment.id);
  const [firstIds = [], ...laterChunks] = chunk(
    uniq([...feedIds, ...retainedIds]),
    MAX_ID_COUNT,
  );
  const { feed } = limitFeed(state, MAX_ID_COUNT);
  if (!feed && firstIds.length === 0) {
    return [];
  }

  const now = new Date().toISOString();

  return [
    { momentIds: firstIds, feedSince: feed ? feed.since : now },
    ...laterChunks.map((momentIds) => ({ momentIds, feedSince: now })),
  ];
}
