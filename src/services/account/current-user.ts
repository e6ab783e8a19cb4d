import type { Schemas } from '@/services/api/types';

export type CurrentUser = Schemas['Account'];

export const currentUserQueryKey = ['current-user'] as const;
