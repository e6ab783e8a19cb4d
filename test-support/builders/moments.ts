import type { Schemas } from '@/services/api/types';
import type { Moment, MomentComment } from '@/services/moments/types';

import { buildUserSummary } from './accounts';

const NEWEST_CREATED_AT_MS = Date.parse('2026-03-01T12:00:00Z');

/** Bruno's Moment `m<age>`, with the caption `Caption <age>`. A higher `age` is older. */
export function buildMoment(
  age: number,
  overrides: Partial<Moment> = {},
): Moment {
  const url = `/media/photo-${age}`;

  return {
    id: `m${age}`,
    owner: buildUserSummary(),
    caption: `Caption ${age}`,
    createdAt: new Date(NEWEST_CREATED_AT_MS - age * 60_000).toISOString(),
    media: [
      {
        ref: `photo-${age}`,
        type: 'photo',
        contentType: 'image/jpeg',
        url,
        thumbnailUrl: `${url}/thumbnail`,
        width: 1200,
        height: 900,
        durationMs: null,
        placeholder: null,
      },
    ],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    latestComments: [],
    sharing: null,
    ...overrides,
  };
}

/** A Moment of the signed-in test user. */
export function buildOwnMoment(
  age: number,
  sharing: Partial<Schemas['MomentSharing']> = {},
): Moment {
  return buildMoment(age, {
    owner: buildUserSummary({ id: 'user-ana', displayName: 'Ana Souza' }),
    sharing: {
      audience: 'friends',
      exceptUserIds: [],
      version: 1,
      viewerCount: 3,
      ...sharing,
    },
  });
}

export function buildComment(
  overrides: Partial<MomentComment> = {},
): MomentComment {
  return {
    id: 'comment-1',
    author: buildUserSummary({ id: 'user-carla', displayName: 'Carla Dias' }),
    text: 'What a sky',
    createdAt: '2026-03-01T13:00:00Z',
    ...overrides,
  };
}

export function buildAudiencePreview(
  overrides: Partial<Schemas['AudiencePreview']> = {},
): Schemas['AudiencePreview'] {
  return {
    viewerCount: 3,
    gainedUsers: [],
    lostUsers: [],
    exceptUsers: [],
    hiddenByPrivacyCount: 0,
    ...overrides,
  };
}
