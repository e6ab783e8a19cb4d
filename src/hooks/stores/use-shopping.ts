import { useStore } from 'zustand';

import { useAccount } from '@/hooks/app/use-account';
import { findCart } from '@/services/stores/carts';
import type { DeliveryAddress } from '@/services/stores/types';
import type { Cart } from '@/state/shopping-store';

export function useCarts(): Cart[] {
  return useStore(useAccount().stores.shoppingStore, (state) => state.carts);
}

export function useCart(storeId: string): Cart | undefined {
  return findCart(useCarts(), storeId);
}

export function useDeliveryAddress(): DeliveryAddress | null {
  return useStore(
    useAccount().stores.shoppingStore,
    (state) => state.deliveryAddress,
  );
}
