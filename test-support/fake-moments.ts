import { difference } from 'es-toolkit';

import type { Moment } from '@/services/moments/types';

import { buildAudiencePreview, buildOwnMoment } from './builders/moments';
import { errorResponse, type FakeApi } from './fake-api';

const PAGE_SIZE = 20;
const MAX_ADDED_COUNT = 100;

export interface FakeMoments {
  /** What the user may see, newest first. Assign it to change visibility. */
  moments: Moment[];
}

/** Answers the Moments routes from one list. */
export function serveMoments(
  api: FakeApi,
  moments: Moment[] = [],
): FakeMoments {
  const server = { moments };
  let uploadCount = 0;

  function createImageResponse(): Response {
    return new Response(new Uint8Array([1, 2, 3]));
  }

  api.on('GET', '/moments', ({ query }) => {
    const older = server.moments.filter(
      ({ createdAt }) => !query.cursor || createdAt < query.cursor,
    );
    const items = older.slice(0, PAGE_SIZE);
    const nextCursor =
      older.length > PAGE_SIZE ? items.at(-1)?.createdAt : null;

    return { items, nextCursor: nextCursor ?? null };
  });
  api.on(
    'GET',
    '/moments/{momentId}',
    ({ params }) =>
      server.moments.find(({ id }) => id === params.momentId) ??
      errorResponse(404, 'not_found'),
  );
  api.on('GET', '/users/{userId}/moments', ({ params }) => ({
    items: server.moments.filter(({ owner }) => owner.id === params.userId),
    nextCursor: null,
  }));
  api.on('POST', '/moments/revalidate', ({ body }) => {
    const kept = server.moments.filter(({ id }) => body.momentIds.includes(id));
    const range = body.feedRange;
    const added = difference(server.moments, kept).filter(
      ({ createdAt }) =>
        range &&
        createdAt >= (range.since ?? createdAt) &&
        createdAt <= (range.until ?? createdAt),
    );

    return {
      moments: kept,
      removedIds: difference(
        body.momentIds,
        kept.map(({ id }) => id),
      ),
      addedMoments: added.slice(0, MAX_ADDED_COUNT),
      isFeedTruncated: added.length > MAX_ADDED_COUNT,
    };
  });
  api.on('POST', '/moments', ({ body }) => {
    const moment = {
      ...buildOwnMoment(-1),
      id: body.id,
      caption: body.caption ?? null,
    };
    server.moments = [moment, ...server.moments];

    return moment;
  });
  api.on('POST', '/moments/delete', ({ body }) => {
    server.moments = server.moments.filter(
      ({ id }) => !body.momentIds.includes(id),
    );
  });
  api.on('POST', '/media', () => {
    uploadCount += 1;

    return { ref: `ref-${uploadCount}`, url: `/media/ref-${uploadCount}` };
  });
  api.on('POST', '/moments/audience-preview', () => buildAudiencePreview());
  api.on('GET', '/moments/{momentId}/comments', () => ({
    items: [],
    nextCursor: null,
  }));
  api.on('GET', '/media/{ref}', createImageResponse);
  api.on('GET', '/media/{ref}/thumbnail', createImageResponse);

  return server;
}
