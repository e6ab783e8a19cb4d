import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Banner } from '@/components/common/banner';
import type { IconName } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { durationsMs, spacing } from '@/config/theme';
import { formatDate, formatDateTime } from '@/i18n/format-date';
import { formatMoney } from '@/i18n/format-money';
import { i18n } from '@/i18n/i18n';
import type { Transaction } from '@/services/wallet/types';

import { DetailList, type DetailRow } from '../detail-list';
import { LargeAmount } from '../large-amount';
import { getPaymentMethodName } from '../methods/payment-method-text';
import { getTransactionKind, STATUS_TONES } from '../transaction-text';
import { ReceiptLinks } from './receipt-links';

const STATUS_ICONS: Record<Transaction['status'], IconName> = {
  pending: 'time-outline',
  completed: 'checkmark',
  failed: 'close',
  reversed: 'arrow-undo-outline',
};

function getExplanation({ type, status }: Transaction): string | undefined {
  if (status !== 'pending' && status !== 'failed') {
    return undefined;
  }
  if (type === 'refund' && status === 'failed') {
    return i18n.t('wallet.receipt.failed.refund');
  }

  const kind = type === 'topup' || type === 'withdrawal' ? type : 'other';

  return i18n.t(`wallet.receipt.${status}.${kind}`);
}

function listDetails(transaction: Transaction): DetailRow[] {
  const { type, order, paymentMethod } = transaction;
  const isToMethod = type === 'withdrawal' || type === 'refund';

  return [
    { label: i18n.t('wallet.details.store'), value: order?.storeName },
    {
      label: i18n.t('wallet.details.order'),
      value: order && i18n.t('wallet.orderNumber', { number: order.number }),
    },
    {
      label: i18n.t('wallet.details.discount'),
      value: order?.discountCents ? formatMoney(order.discountCents) : null,
    },
    { label: i18n.t('wallet.details.note'), value: transaction.note },
    {
      label: i18n.t(isToMethod ? 'wallet.details.to' : 'wallet.details.from'),
      value: paymentMethod && getPaymentMethodName(paymentMethod),
    },
    {
      label: i18n.t('wallet.details.date'),
      value: formatDateTime(transaction.createdAt),
    },
    { label: i18n.t('wallet.details.id'), value: transaction.id },
  ];
}

/** On a later day, the user may have meant a second payment and not a retry. */
function RetryBanner({ createdAt }: { createdAt: string }): ReactElement {
  const { t } = useTranslation();

  return isToday(createdAt) ? (
    <Banner tone="success" message={t('wallet.receipt.retried')} />
  ) : (
    <Banner
      tone="warning"
      message={t('wallet.receipt.retriedLater', {
        date: formatDate(createdAt),
      })}
    />
  );
}

interface Props {
  transaction: Transaction;
  isRetry: boolean;
}

export function Receipt({ transaction, isRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { status } = transaction;
  const tone = STATUS_TONES[status];
  const explanation = getExplanation(transaction);

  return (
    <>
      <View style={styles.summary}>
        <Animated.View
          key={status}
          entering={ZoomIn.duration(durationsMs.slow)}
        >
          <IconCircle icon={STATUS_ICONS[status]} tone={tone} size={72} />
        </Animated.View>
        <View style={styles.amount}>
          <Text role="heading" color="textSecondary" align="center">
            {getTransactionKind(transaction)}
          </Text>
          <LargeAmount amountCents={transaction.amountCents} />
        </View>
        <Pill label={t(`wallet.status.${status}`)} tone={tone} />
      </View>
      {explanation && (
        <Banner
          tone={tone}
          icon={status === 'pending' ? 'time-outline' : undefined}
          message={explanation}
        />
      )}
      {isRetry && status !== 'failed' && (
        <RetryBanner createdAt={transaction.createdAt} />
      )}
      <DetailList
        user={transaction.counterparty}
        rows={listDetails(transaction)}
      />
      <ReceiptLinks transaction={transaction} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  amount: { alignSelf: 'stretch' },
});
