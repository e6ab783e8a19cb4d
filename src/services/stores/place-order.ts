import type { AccountServices } from '@/services/account/account-services';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { IdempotentResponse } from '@/services/wallet/idempotent-requests';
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

function isDeclined(order: Order): boolean {
  return order.cancellationReason === 'payment_declined';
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
    // An attempt with other items, card, address or total already placed an order, and its response was lost.
    const earlierOrder =
      hasErrorCode(error, 'idempotency_conflict') &&
      (await findLatestOrder(account, storeId));

    if (!earlierOrder) {
      throw error;
    }

    return earlierOrder;
  }
}

/**
 * Places at most one order, and removes its products from the cart. A declined card rejects and keeps the cart.
 * The fingerprint omits the items: after a lost response, the lowered stock can force the buyer to change them.
 */
export async function placeOrder(
  account: AccountServices,
  request: OrderRequest,
): Promise<IdempotentResponse<Order>> {
  const { cart } = request;

  async function send(idempotencyKey: string): Promise<Order> {
    const order = await sendOrder(account, request, idempotencyKey);
    cacheOrder(account, order);
    invalidateOrder(account, order.id);

    // The cart changes before the key is dropped, so that no restart finds a full cart without a key.
    if (!isDeclined(order)) {
      const orderedIds = order.items.map((item) => item.productId);
      account.stores.carts.setItems(
        cart.store.id,
        cart.items.filter((item) => !orderedIds.includes(item.productId)),
      );
    }

    return order;
  }

  const response = await account.wallet.sendIdempotentRequest(
    ['order', cart.store.id],
    send,
  );
  if (isDeclined(response.result)) {
    throw new PaymentDeclinedError(
      `The card of order ${response.result.id} was declined`,
    );
  }

  return response;
}
