import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { invalidateWalletQueries } from '@/services/wallet/wallet-queries';

interface Options<Result> {
  send: () => Promise<Result>;
  /** Runs after the render in which `isSuccess` is true, when a discard guard is already off. */
  onSuccess: (result: Result) => void;
}

export interface PaymentConfirmation {
  isOpen: boolean;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
  open: () => void;
  close: () => void;
  confirm: () => void;
}

/** The state of a `PaymentSheet`. The request is sent at once or fails; it is never queued. */
export function usePaymentConfirmation<Result>({
  send,
  onSuccess,
}: Options<Result>): PaymentConfirmation {
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const handleSuccess = useEffectEvent(onSuccess);

  const { data, error, isPending, isSuccess, mutate, reset } = useMutation({
    mutationFn: send,
    onSettled(_, requestError) {
      account.platform.haptics.play(requestError ? 'error' : 'success');
      setIsOpen(requestError !== null);
      invalidateWalletQueries(account);
    },
  });

  useEffect(() => {
    if (data !== undefined) {
      handleSuccess(data);
    }
  }, [data]);

  return {
    isOpen,
    isPending,
    isSuccess,
    error,
    open() {
      if (!isPending) {
        reset();
      }
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    confirm: () => mutate(),
  };
}
