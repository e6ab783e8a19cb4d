import type { Schemas } from '@/services/api/types';

import type { Moment } from './types';

const EXPIRY_MS = 7 * 24 * 60 * 60 * 1000;

interface MomentEntry {
  moment: Moment;
  /** When the server last confirmed that this user may see the Moment. */
  validatedAtMs: number;
}

interface FeedRange {
  /** Every visible Moment from this `createdAt` on is cached. Null once the last page has loaded. */
  since: string | null;
  /** Where paging continues. Without it, paging starts again from the newest Moment. */
  cursor?: string;
}

/** Each Moment is stored once. The feed is the entries within its range. */
export interface MomentState {
  entries: Record<string, MomentEntry>;
  /** Null until the first page has loaded. */
  feed: FeedRange | null;
}

export const EMPTY_MOMENT_STATE: MomentState = { entries: {}, feed: null };

function isCreatedSince(moment: Moment, since: string): boolean {
  return Date.parse(moment.createdAt) >= Date.parse(since);
}

function compareNewestFirst(first: Moment, second: Moment): number {
  const differenceMs =
    Date.parse(second.createdAt) - Date.parse(first.createdAt);

  return differenceMs || (first.id < second.id ? 1 : -1);
}

function isInFeed({ feed }: MomentState, moment: Moment): boolean {
  return (
    feed !== null && (feed.since === null || isCreatedSince(moment, feed.since))
  );
}

export function listFeedMoments(state: MomentState): Moment[] {
  return Object.values(state.entries)
    .map((entry) => entry.moment)
    .filter((moment) => isInFeed(state, moment))
    .sort(compareNewestFirst);
}

function filterEntries(
  state: MomentState,
  isKept: (entry: MomentEntry) => boolean,
): MomentState {
  const entries = Object.entries(state.entries).filter(([, entry]) =>
    isKept(entry),
  );

  return { ...state, entries: Object.fromEntries(entries) };
}

export function putMoments(state: MomentState, moments: Moment[]): MomentState {
  const entries = { ...state.entries };
  for (const moment of moments) {
    entries[moment.id] = { moment, validatedAtMs: Date.now() };
  }

  return { ...state, entries };
}

export function removeMoments(
  state: MomentState,
  momentIds: string[],
): MomentState {
  return filterEntries(state, ({ moment }) => !momentIds.includes(moment.id));
}

export function removeExpiredMoments(
  state: MomentState,
  userId: string,
): MomentState {
  return filterEntries(
    state,
    ({ moment, validatedAtMs }) =>
      moment.owner.id === userId || Date.now() - validatedAtMs < EXPIRY_MS,
  );
}

export function removeMomentsOutsideFeed(
  state: MomentState,
  keptIds: string[] = [],
): MomentState {
  return filterEntries(
    state,
    ({ moment }) => isInFeed(state, moment) || keptIds.includes(moment.id),
  );
}

/** Narrows the feed's range to its newest `maxCount` Moments. */
export function limitFeed(state: MomentState, maxCount: number): MomentState {
  const moments = listFeedMoments(state);
  const oldestKept = moments[maxCount - 1];

  return oldestKept && moments.length > maxCount
    ? { ...state, feed: { since: oldestKept.createdAt } }
    : state;
}

export function addFeedPage(
  state: MomentState,
  { items, nextCursor }: Schemas['Page_Moment'],
): MomentState {
  const oldest = items.at(-1);
  const nextState = putMoments(state, items);
  if (!nextCursor || !oldest) {
    return { ...nextState, feed: { since: null } };
  }

  const since =
    state.feed && isInFeed(state, oldest) ? state.feed.since : oldest.createdAt;

  return { ...nextState, feed: { since, cursor: nextCursor } };
}

export function applyRevalidation(
  state: MomentState,
  revalidation: Schemas['MomentRevalidation'],
): MomentState {
  const { moments, addedMoments, removedIds, isFeedTruncated } = revalidation;
  const oldestAdded = addedMoments.at(-1);
  const nextState = removeMoments(
    putMoments(state, [...moments, ...addedMoments]),
    removedIds,
  );

  // Below the oldest added Moment, a truncated response leaves gaps.
  return isFeedTruncated && oldestAdded
    ? { ...nextState, feed: { since: oldestAdded.createdAt } }
    : nextState;
}
