import type { AccountContext } from '@/services/account/account-context';
import { logError } from '@/utils/log-error';
import {
  createObservableValue,
  type ObservableValue,
} from '@/utils/observable-value';

import {
  createIdempotentRequestSender,
  type SendIdempotentRequest,
} from './idempotent-requests';
import {
  invalidateSplitBill,
  invalidateWalletQueries,
  removeOldestItems,
  walletQueryKeys,
} from './wallet-queries';

const BALANCE_HIDDEN_KEY = 'is-balance-hidden';

export interface WalletService {
  sendIdempotentRequest: SendIdempotentRequest;
  /** Loaded before the first render, so that a hidden balance never flashes. */
  isBalanceHidden: ObservableValue<boolean>;
}

export async function startWallet(
  context: AccountContext,
): Promise<WalletService> {
  const { onStop, queryClient, socket, storage } = context;
  const isBalanceHidden = createObservableValue(
    (await storage.get<boolean>(BALANCE_HIDDEN_KEY)) ?? false,
  );

  removeOldestItems(queryClient, walletQueryKeys.transactions);
  removeOldestItems(queryClient, walletQueryKeys.splitBills);

  onStop(socket.on('wallet:changed', () => invalidateWalletQueries(context)));
  onStop(
    socket.on('split:changed', ({ splitBillId }) =>
      invalidateSplitBill(context, splitBillId),
    ),
  );
  onStop(
    isBalanceHidden.subscribe((isHidden) => {
      storage.set(BALANCE_HIDDEN_KEY, isHidden).catch((error: unknown) => {
        logError(`Could not update "${BALANCE_HIDDEN_KEY}"`, error);
      });
    }),
  );

  return {
    sendIdempotentRequest: await createIdempotentRequestSender(storage),
    isBalanceHidden,
  };
}
