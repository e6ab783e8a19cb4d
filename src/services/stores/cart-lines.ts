import { MAX_QUANTITY } from '@/config/stores';
import type { Cart, CartItem } from '@/state/shopping-store';

import { getMaxQuantity, toCartItem } from './carts';
import type { CheckoutQuote } from './types';

export type StockIssue = 'unavailable' | 'out_of_stock' | 'insufficient_stock';

/** A cart item with the product's current price and stock. */
export interface CartLine extends CartItem {
  maxQuantity: number;
  stockIssue: StockIssue | null;
  /** The price at which the item was added, if it has changed since. */
  previousPriceCents: number | null;
}

function findStockIssue(quantity: number, stock: number): StockIssue | null {
  if (stock === 0) {
    return 'out_of_stock';
  }

  return quantity > stock ? 'insufficient_stock' : null;
}

function toCartLine(
  item: CartItem,
  quote: CheckoutQuote | undefined,
): CartLine {
  const product = quote?.lines.find(
    (line) => line.product.id === item.productId,
  )?.product;

  if (!product) {
    const isMissing = quote?.missingProductIds.includes(item.productId);

    return {
      ...item,
      maxQuantity: isMissing ? 0 : MAX_QUANTITY,
      stockIssue: isMissing ? 'unavailable' : null,
      previousPriceCents: null,
    };
  }

  return {
    ...toCartItem(product, item.quantity),
    maxQuantity: getMaxQuantity(product),
    stockIssue: findStockIssue(item.quantity, product.stock),
    previousPriceCents:
      product.priceCents === item.unitPriceCents ? null : item.unitPriceCents,
  };
}

/** Without a `quote`, the lines show what the cart has stored. */
export function getCartLines(
  cart: Cart,
  quote: CheckoutQuote | undefined,
): CartLine[] {
  return cart.items.map((item) => toCartLine(item, quote));
}

export function hasStockIssue(lines: CartLine[]): boolean {
  return lines.some((line) => line.stockIssue !== null);
}

/** Returns the items at their current prices, with each quantity lowered to the stock. */
export function toAvailableItems(lines: CartLine[]): CartItem[] {
  return lines.map((line) => ({
    productId: line.productId,
    title: line.title,
    thumbnailUrl: line.thumbnailUrl,
    unitPriceCents: line.unitPriceCents,
    quantity: Math.min(line.quantity, line.maxQuantity),
  }));
}
