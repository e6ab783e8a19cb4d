import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeliveryAddress } from '@/services/stores/types';

/** A product as the buyer saw it when adding it. */
export interface CartItem {
  productId: string;
  title: string;
  thumbnailUrl: string | null;
  unitPriceCents: number;
  quantity: number;
}

export interface Cart {
  store: { id: string; name: string; logoUrl: string };
  /** Never empty: a cart is removed with its last item. */
  items: CartItem[];
}

export interface ShoppingState {
  /** One per store, the newest first. */
  carts: Cart[];
  deliveryAddress: DeliveryAddress | null;
}

export type ShoppingStore = StoreApi<ShoppingState>;

export function createShoppingStore(
  savedState: ShoppingState | null,
): ShoppingStore {
  return createStore(() => savedState ?? { carts: [], deliveryAddress: null });
}
