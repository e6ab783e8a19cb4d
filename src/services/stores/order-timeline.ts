import { sortBy } from 'es-toolkit';

import type { Order } from './types';

export type OrderStepName =
  | 'placed'
  | 'paid'
  | 'shipped'
  | 'delivered'
  | 'refundRequested'
  | 'cancelled'
  | 'refunded'
  | 'released';

export interface OrderStep {
  name: OrderStepName;
  /** `null` for a step that is still to come. */
  completedAt: string | null;
}

/** Returns the completed steps in the order of their times, then those that are still expected. */
export function getOrderSteps(order: Order): OrderStep[] {
  const regularSteps: OrderStep[] = [
    { name: 'placed', completedAt: order.createdAt },
    { name: 'paid', completedAt: order.paidAt },
    { name: 'shipped', completedAt: order.shippedAt },
    { name: 'delivered', completedAt: order.deliveredAt },
  ];
  if (order.role === 'owner') {
    regularSteps.push({ name: 'released', completedAt: order.releasedAt });
  }

  const exceptionalSteps: OrderStep[] = [
    {
      name: 'refundRequested',
      completedAt: order.refundRequest?.createdAt ?? null,
    },
    { name: 'cancelled', completedAt: order.cancelledAt },
    { name: 'refunded', completedAt: order.refundedAt },
  ];
  const completedSteps = sortBy(
    [...regularSteps, ...exceptionalSteps].filter((step) => step.completedAt),
    [(step) => Date.parse(step.completedAt ?? '')],
  );

  if (order.status === 'cancelled' || order.status === 'refunded') {
    return completedSteps;
  }

  return [
    ...completedSteps,
    ...regularSteps.filter((step) => !step.completedAt),
  ];
}

export function hasOpenRefundRequest({ refundRequest }: Order): boolean {
  return (
    refundRequest?.status === 'requested' ||
    refundRequest?.status === 'in_review'
  );
}
