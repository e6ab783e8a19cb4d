import type { ApiError } from '@/services/api/api-error';
import { findSpendingRefusal } from '@/services/wallet/refusals';

import type { PaymentConfirmation } from './use-payment-confirmation';
import { useWallet } from './use-wallet';

/** Checks `amountCents` against the balance and the daily limit while the form is being edited. */
export function useSpendingRefusal(
  amountCents: number,
  { isOpen, isPending, isSuccess }: PaymentConfirmation,
): ApiError | null {
  const { data: wallet } = useWallet();
  // From the confirmation on, the balance may already include this payment.
  const isEditing = !isOpen && !isPending && !isSuccess;

  return isEditing ? findSpendingRefusal(wallet, amountCents) : null;
}
