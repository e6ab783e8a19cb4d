import { createContext, useContext } from 'react';

import type { ReviewerSession } from '@/services/review/reviewer-session';

export const ReviewerSessionContext = createContext<ReviewerSession | null>(
  null,
);

export function useReviewerSession(): ReviewerSession {
  const session = useContext(ReviewerSessionContext);
  if (!session) {
    throw new Error('useReviewerSession requires a ReviewerSessionContext');
  }

  return session;
}
