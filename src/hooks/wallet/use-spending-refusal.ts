import { type ApiError, isTransientError } from '@/services/api/api-error';
import { findSpendingRefusal } from '@/services/wallet/refusals';

import type { PaymentConfirmation } from './use-payment-confirmation';
import { useWallet } from './use-wallet';

/** Checks `amountCents` against the balance and the daily limit while the form is being edited. */
export function useSpendingRefusal(
  amountCents: number,
  { isOpen, isPending, isSuccess, error }: PaymentConfirmation,
): ApiError | null {
  const { data: wallet } = useWallet();
  // The balance may already include such a payment, so only the server can judge it.
  const mayBeApplied = isPending || isSuccess || isTransientError(error);

  return isOpen || mayBeApplied
    ? null
    : findSpendingRefusal(wallet, amountCents);
}
