import { ApiError } from '@/services/api/api-error';

import type { Wallet } from './types';

/** Returns the error that the server would answer to spending `amountCents`, for instant form feedback. */
export function findSpendingRefusal(
  wallet: Wallet | undefined,
  amountCents: number,
): ApiError | null {
  if (wallet && amountCents > wallet.balanceCents) {
    return new ApiError({
      code: 'insufficient_funds',
      message: 'amountCents exceeds balanceCents',
      details: { availableCents: wallet.balanceCents },
    });
  }
  if (wallet && amountCents > wallet.dailyRemainingCents) {
    return new ApiError({
      code: 'daily_limit_exceeded',
      message: 'amountCents exceeds dailyRemainingCents',
      details: { availableCents: wallet.dailyRemainingCents },
    });
  }

  return null;
}
