import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';
import { setPersistedQueryData } from '@/services/query/query-persistence';

export type CurrentUser = Schemas['Account'];

export const currentUserQueryKey = ['current-user'] as const;

export function setCurrentUser(
  queryClient: QueryClient,
  user: CurrentUser,
): void {
  setPersistedQueryData(queryClient, currentUserQueryKey, user);
}

export function toUserSummary(user: CurrentUser): Schemas['UserSummary'] {
  const { id, username, displayName, avatarUrl } = user;
  const isVerified = user.verificationStatus === 'verified';

  return { id, username, displayName, avatarUrl, isVerified };
}
