import type { Schemas } from '@/services/api/types';

import { buildUserSummary } from './accounts';

export function buildUserProfile(
  overrides: Partial<Schemas['UserProfile']> = {},
): Schemas['UserProfile'] {
  return {
    user: buildUserSummary(),
    relationship: 'friend',
    isCloseFriend: false,
    ...overrides,
  };
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
): { items: Item[]; nextCursor: string | null } {
  return { items, nextCursor };
}
