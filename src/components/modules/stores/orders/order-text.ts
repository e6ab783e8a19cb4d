import { getPaymentMethodName } from '@/components/modules/wallet/methods/payment-method-text';
import type { Tone } from '@/config/theme';
import { formatDate, formatDayLabel, formatTime } from '@/i18n/format-date';
import { formatMoney } from '@/i18n/format-money';
import { i18n } from '@/i18n/i18n';
import {
  hasOpenRefundRequest,
  type OrderStep,
} from '@/services/stores/order-timeline';
import type { Order } from '@/services/stores/types';

import { formatStreet } from '../store-text';

const STATUS_TONES: Record<Order['status'], Tone> = {
  placed: 'neutral',
  paid: 'warning',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

/** Selects the `_service` variant of a text, where there is one, for an order without delivery. */
export function getTextContext(order: Order): { context: string | undefined } {
  return { context: order.deliveryAddress ? undefined : 'service' };
}

/** Without a `card`, the wallet balance pays. */
export function getPaymentName(
  card: Order['paymentMethod'] | undefined,
): string {
  return card ? getPaymentMethodName(card) : i18n.t('wallet.ownBalance');
}

/** The owner never learns which card paid. */
export function getOrderPaymentName(order: Order): string {
  return order.isPaidByCard && !order.paymentMethod
    ? i18n.t('orders.card')
    : getPaymentName(order.paymentMethod);
}

export function getStatusPill(order: Order): { label: string; tone: Tone } {
  if (hasOpenRefundRequest(order)) {
    return { label: i18n.t('orders.steps.refundRequested'), tone: 'danger' };
  }

  const isToShip = order.role === 'owner' && order.status === 'paid';

  return {
    label: i18n.t(
      `orders.status.${isToShip ? 'toShip' : order.status}`,
      getTextContext(order),
    ),
    tone: STATUS_TONES[order.status],
  };
}

export function getOrderTitle(order: Order): string {
  return hasOpenRefundRequest(order)
    ? i18n.t('orders.steps.refundRequested')
    : i18n.t(
        `orders.headline.${order.role}.${order.status}`,
        getTextContext(order),
      );
}

function describeRefund(order: Order): string {
  const values = {
    amount: formatMoney(order.totalCents),
    method: order.isRefundedToWallet
      ? getPaymentName(null)
      : getOrderPaymentName(order),
  };

  if (order.refundStatus === null) {
    return i18n.t('orders.refund.none');
  }
  if (order.role === 'owner') {
    return i18n.t('orders.refund.toBuyer', values);
  }

  return i18n.t(
    order.refundStatus === 'completed'
      ? 'orders.refund.completed'
      : 'orders.refund.pending',
    values,
  );
}

export function getOrderSubtitle(order: Order): string {
  if (order.cancellationReason) {
    const reason =
      order.cancellationReason === order.role
        ? 'self'
        : order.cancellationReason;

    return `${i18n.t(`orders.cancellation.${reason}`)} ${describeRefund(order)}`;
  }
  if (order.status === 'refunded') {
    return describeRefund(order);
  }
  if (order.status === 'placed') {
    return i18n.t('orders.confirming');
  }
  if (order.role === 'owner') {
    return i18n.t('orders.forBuyer', { name: order.buyer.displayName });
  }

  return order.deliveryAddress
    ? i18n.t('orders.toAddress', {
        address: formatStreet(order.deliveryAddress),
      })
    : order.store.name;
}

export function describeStep(
  { name, completedAt }: OrderStep,
  order: Order,
): string | undefined {
  if (completedAt) {
    return name === 'paid'
      ? getOrderPaymentName(order)
      : `${formatDayLabel(completedAt)}, ${formatTime(completedAt)}`;
  }
  if (name === 'delivered' && order.role === 'buyer') {
    return i18n.t('orders.hints.delivered', getTextContext(order));
  }
  if (name !== 'released') {
    return undefined;
  }
  if (hasOpenRefundRequest(order)) {
    return i18n.t('orders.hints.releaseSuspended');
  }

  return order.releaseDueAt
    ? i18n.t('orders.hints.releaseDue', {
        date: formatDate(order.releaseDueAt),
      })
    : i18n.t('orders.hints.release');
}
