import type { AccountContext } from '@/services/account/account-context';
import { removeOldestItems } from '@/services/wallet/wallet-queries';
import {
  createShoppingStore,
  type ShoppingState,
  type ShoppingStore,
} from '@/state/shopping-store';
import { logError } from '@/utils/log-error';

import { type CartActions, createCartActions } from './carts';
import {
  invalidateOrder,
  invalidateOwnStore,
  storeQueryKeys,
} from './store-queries';

const STORAGE_KEY = 'shopping';

export interface StoreService {
  shoppingStore: ShoppingStore;
  carts: CartActions;
}

export async function startStores(
  context: AccountContext,
): Promise<StoreService> {
  const { onStop, queryClient, socket, storage } = context;
  const shoppingStore = createShoppingStore(
    await storage.get<ShoppingState>(STORAGE_KEY),
  );

  removeOldestItems(queryClient, storeQueryKeys.orders);

  onStop(socket.on('store:changed', () => invalidateOwnStore(context)));
  onStop(
    socket.on('order:changed', ({ orderId }) =>
      invalidateOrder(context, orderId),
    ),
  );
  onStop(
    shoppingStore.subscribe((state) => {
      storage.set(STORAGE_KEY, state).catch((error: unknown) => {
        logError(`Could not update "${STORAGE_KEY}"`, error);
      });
    }),
  );

  return { shoppingStore, carts: createCartActions(shoppingStore) };
}
