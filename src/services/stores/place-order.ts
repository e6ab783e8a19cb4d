import { sortBy } from 'es-toolkit';

import type { AccountServices } from '@/services/account/account-services';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { Cart } from '@/state/shopping-store';

import { toRequestItems } from './carts';
import { cacheOrder, invalidateOrder } from './store-queries';
import type { DeliveryAddress, Order } from './types';

export interface OrderRequest {
  cart: Cart;
  /** The total that the buyer confirmed. The server refuses any other. */
  expectedTotalCents: number;
  /** Omit it to pay with the wallet balance. */
  paymentMethodId?: string;
  deliveryAddress?: DeliveryAddress;
}

class PaymentDeclinedError extends Error {
  readonly code = 'payment_declined';
}

async function findLatestOrder(
  { api }: AccountServices,
  storeId: string,
): Promise<Order | undefined> {
  const { items } = await unwrapResponse(api.GET('/orders'));

  return items.find((order) => order.store.id === storeId);
}

async function sendOrder(
  account: AccountServices,
  { cart, ...fields }: OrderRequest,
  idempotencyKey: string,
): Promise<Order> {
  const storeId = cart.store.id;
  const body = {
    ...fields,
    idempotencyKey,
    storeId,
    items: toRequestItems(cart),
  };

  try {
    return await unwrapResponse(account.api.POST('/orders', { body }));
  } catch (error) {
    // An attempt with another card, address or total already ordered this cart, and its response was lost.
    const earlierOrder =
      hasErrorCode(error, 'idempotency_conflict') &&
      (await findLatestOrder(account, storeId));

    if (!earlierOrder) {
      throw error;
    }

    return earlierOrder;
  }
}

/** Orders `request.cart` at most once and empties it. A declined card rejects and keeps the cart. */
export async function placeOrder(
  account: AccountServices,
  request: OrderRequest,
): Promise<Order> {
  const storeId = request.cart.store.id;
  const items = sortBy(toRequestItems(request.cart), ['productId']);
  const { result: order } = await account.wallet.sendIdempotentRequest(
    ['order', storeId, items],
    (idempotencyKey) => sendOrder(account, request, idempotencyKey),
  );

  cacheOrder(account, order);
  invalidateOrder(account, order.id);

  if (order.cancellationReason === 'payment_declined') {
    throw new PaymentDeclinedError(
      `The card of order ${order.id} was declined`,
    );
  }

  account.stores.carts.setItems(storeId, []);

  return order;
}
