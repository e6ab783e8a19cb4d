import type { Tone } from '@/config/theme';
import { formatMoney } from '@/i18n/format-money';
import { i18n } from '@/i18n/i18n';
import type { Transaction } from '@/services/wallet/types';

import { getPaymentMethodName } from './methods/payment-method-text';

export const STATUS_TONES: Record<Transaction['status'], Tone> = {
  pending: 'warning',
  completed: 'success',
  failed: 'danger',
  reversed: 'neutral',
};

/** Returns the kind of `transaction`, as its viewer sees it. */
export function getTransactionKind({
  type,
  direction,
  status,
}: Transaction): string {
  if (type === 'topup' && status === 'failed') {
    return i18n.t('wallet.kind.failedTopup');
  }

  return type === 'transfer' || type === 'split_payment'
    ? i18n.t(`wallet.kind.${type}.${direction}`)
    : i18n.t(`wallet.kind.${type}`);
}

export function getTransactionTitle(transaction: Transaction): string {
  return (
    transaction.counterparty?.displayName ??
    transaction.order?.storeName ??
    getTransactionKind(transaction)
  );
}

export function getTransactionSubtitle(
  transaction: Transaction,
  areAmountsHidden: boolean,
): string {
  const { type, note, order, paymentMethod } = transaction;
  const kind = getTransactionKind(transaction);

  if (type === 'purchase' && order?.discountCents && !areAmountsHidden) {
    return i18n.t('wallet.saved', { amount: formatMoney(order.discountCents) });
  }
  if (order) {
    return `${kind} · ${i18n.t('wallet.orderNumber', { number: order.number })}`;
  }
  if (paymentMethod) {
    return getPaymentMethodName(paymentMethod);
  }
  if (type === 'split_payment' && note) {
    return i18n.t('splitBills.titled', { title: note });
  }

  return note ?? kind;
}

/** Money that has not arrived, or that never left, has no sign. */
export function formatSignedAmount(transaction: Transaction): string {
  const { amountCents, direction, status } = transaction;
  const amount = formatMoney(amountCents);

  if (direction === 'outgoing') {
    return status === 'failed' ? amount : `−${amount}`;
  }

  return status === 'completed' ? `+${amount}` : amount;
}
