import { type ApiClient, unwrapResponse } from '@/services/api/client';

import type { Order, OrderAction } from './types';

const ACTION_PATHS = {
  cancel: '/orders/{orderId}/cancel',
  ship: '/orders/{orderId}/ship',
  deliver: '/orders/{orderId}/deliver',
  accept_refund: '/orders/{orderId}/refund-request/accept',
} as const;

const REASON_ACTION_PATHS = {
  request_refund: '/orders/{orderId}/refund-request',
  reject_refund: '/orders/{orderId}/refund-request/reject',
} as const;

export function requiresReason(
  action: OrderAction,
): action is keyof typeof REASON_ACTION_PATHS {
  return action in REASON_ACTION_PATHS;
}

export function sendOrderAction(
  api: ApiClient,
  orderId: string,
  action: OrderAction,
  reason = '',
): Promise<Order> {
  const params = { path: { orderId } };

  return unwrapResponse(
    requiresReason(action)
      ? api.POST(REASON_ACTION_PATHS[action], { params, body: { reason } })
      : api.POST(ACTION_PATHS[action], { params }),
  );
}
