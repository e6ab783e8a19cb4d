import { CommonActions } from '@react-navigation/native';
import { dropRightWhile } from 'es-toolkit';

import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { RootRoutes } from '@/navigation/routes';
import { setPersistedQueryData } from '@/services/query/query-persistence';
import type { TransactionResponse } from '@/services/wallet/money-requests';
import type { Transaction } from '@/services/wallet/types';
import { walletQueryKeys } from '@/services/wallet/wallet-queries';

type ReceiptParams = RootRoutes['Receipt'];

interface ReceiptNavigation {
  openReceipt: (transaction: Transaction) => void;
  /** Shows the result of a payment above the current screen. */
  openResult: (response: TransactionResponse) => void;
  /** Shows the result in place of the payment's screens, so that Back cannot repeat the payment. */
  replaceWithResult: (response: TransactionResponse) => void;
}

export function useReceiptNavigation(): ReceiptNavigation {
  const { queryClient } = useAccount();
  const navigation = useAppNavigation();

  /** Caches `transaction`, so that its receipt shows at once, also offline. */
  function prepareReceipt(transaction: Transaction): ReceiptParams {
    const queryKey = walletQueryKeys.getTransaction(transaction.id);
    setPersistedQueryData(queryClient, queryKey, transaction);

    return { transactionId: transaction.id };
  }

  function prepareResult({
    result,
    isRetry,
  }: TransactionResponse): ReceiptParams {
    return { ...prepareReceipt(result), attempt: isRetry ? 'retry' : 'first' };
  }

  return {
    openReceipt: (transaction) =>
      navigation.navigate('Receipt', prepareReceipt(transaction)),
    openResult: (response) =>
      navigation.navigate('Receipt', prepareResult(response)),
    replaceWithResult: (response) =>
      navigation.dispatch((state) => {
        const previousRoutes = dropRightWhile(
          state.routes.slice(0, -1),
          ({ name }) => name === 'ChooseRecipient',
        );
        const receipt = { name: 'Receipt', params: prepareResult(response) };

        return CommonActions.reset({
          ...state,
          routes: [...previousRoutes, receipt],
          index: previousRoutes.length,
        });
      }),
  };
}
