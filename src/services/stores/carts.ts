import { sumBy } from 'es-toolkit';

import { MAX_CART_ITEM_COUNT, MAX_QUANTITY } from '@/config/stores';
import type { Cart, CartItem, ShoppingStore } from '@/state/shopping-store';

import type { Product, ProductDetail } from './types';

export interface CartActions {
  /** Returns false, and adds nothing, when the cart already has `MAX_CART_ITEM_COUNT` other products. */
  addProduct(detail: ProductDetail, quantity: number): boolean;
  /** Items with a `quantity` of 0 are dropped. */
  setItems(storeId: string, items: CartItem[]): void;
  setQuantity(storeId: string, productId: string, quantity: number): void;
}

export function findCart(carts: Cart[], storeId: string): Cart | undefined {
  return carts.find((cart) => cart.store.id === storeId);
}

export function countUnits(items: { quantity: number }[]): number {
  return sumBy(items, (item) => item.quantity);
}

export function getCartQuantity(
  cart: Cart | undefined,
  productId: string,
): number {
  return (
    cart?.items.find((item) => item.productId === productId)?.quantity ?? 0
  );
}

export function getMaxQuantity(product: Product): number {
  return Math.min(product.stock, MAX_QUANTITY);
}

export function toCartItem(product: Product, quantity: number): CartItem {
  return {
    productId: product.id,
    title: product.title,
    thumbnailUrl: product.photos[0]?.thumbnailUrl ?? null,
    unitPriceCents: product.priceCents,
    quantity,
  };
}

export function toRequestItems({
  items,
}: Cart): { productId: string; quantity: number }[] {
  return items.map(({ productId, quantity }) => ({ productId, quantity }));
}

export function createCartActions(shoppingStore: ShoppingStore): CartActions {
  function getItems(storeId: string): CartItem[] {
    return findCart(shoppingStore.getState().carts, storeId)?.items ?? [];
  }

  function setItems(storeId: string, items: CartItem[]): void {
    const keptItems = items.filter((item) => item.quantity > 0);

    shoppingStore.setState(({ carts }) => ({
      carts: carts
        .map((cart) =>
          cart.store.id === storeId ? { ...cart, items: keptItems } : cart,
        )
        .filter((cart) => cart.items.length > 0),
    }));
  }

  return {
    setItems,

    addProduct({ product, store: { id, name, logoUrl } }, quantity) {
      const { carts } = shoppingStore.getState();
      const cart = findCart(carts, id);
      const otherItems = getItems(id).filter(
        (item) => item.productId !== product.id,
      );

      if (otherItems.length >= MAX_CART_ITEM_COUNT) {
        return false;
      }

      const item = toCartItem(
        product,
        getCartQuantity(cart, product.id) + quantity,
      );
      shoppingStore.setState({
        carts: [
          { store: { id, name, logoUrl }, items: [...otherItems, item] },
          ...carts.filter((otherCart) => otherCart !== cart),
        ],
      });

      return true;
    },

    setQuantity(storeId, productId, quantity) {
      setItems(
        storeId,
        getItems(storeId).map((item) =>
          item.productId === productId ? { ...item, quantity } : item,
        ),
      );
    },
  };
}
