import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { spacing, type ColorName } from '@/config/theme';
import { useIsBalanceHidden } from '@/hooks/wallet/use-is-balance-hidden';
import { useReceiptNavigation } from '@/hooks/wallet/use-receipt-navigation';
import { formatDayLabel } from '@/i18n/format-date';
import type { Transaction } from '@/services/wallet/types';

import { AmountRow } from '../amount-row';
import { METHOD_ICONS } from '../methods/payment-method-text';
import {
  formatSignedAmount,
  getTransactionSubtitle,
  getTransactionTitle,
  STATUS_TONES,
} from '../transaction-text';

interface Props {
  transaction: Transaction;
  isFirstOfDay: boolean;
}

function getAmountColor({ direction, status }: Transaction): ColorName {
  if (status === 'failed') {
    return 'textSecondary';
  }

  return direction === 'incoming' && status === 'completed'
    ? 'success'
    : 'text';
}

function renderAvatar(transaction: Transaction): ReactElement {
  const { counterparty, order, paymentMethod } = transaction;

  if (counterparty) {
    const { id, displayName, avatarUrl } = counterparty;

    return <Avatar id={id} name={displayName} photoUrl={avatarUrl} />;
  }
  if (order) {
    const { storeName, storeLogoUrl } = order;

    return <Avatar id={storeName} name={storeName} photoUrl={storeLogoUrl} />;
  }

  return <IconCircle icon={METHOD_ICONS[paymentMethod?.type ?? 'card']} />;
}

export function ActivityRow({
  transaction,
  isFirstOfDay,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openReceipt } = useReceiptNavigation();
  const isHidden = useIsBalanceHidden();
  const { status } = transaction;

  return (
    <>
      {isFirstOfDay && (
        <Text
          role="heading"
          variant="caption"
          color="textSecondary"
          style={styles.day}
        >
          {formatDayLabel(transaction.createdAt)}
        </Text>
      )}
      <AmountRow
        leading={renderAvatar(transaction)}
        title={getTransactionTitle(transaction)}
        isVerified={transaction.counterparty?.isVerified}
        description={getTransactionSubtitle(transaction, isHidden)}
        onPress={() => openReceipt(transaction)}
      >
        <Text
          variant="label"
          color={getAmountColor(transaction)}
          style={status === 'failed' && styles.struck}
        >
          {isHidden
            ? t('wallet.hiddenAmount')
            : formatSignedAmount(transaction)}
        </Text>
        {status !== 'completed' && (
          <Pill
            label={t(`wallet.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
        )}
      </AmountRow>
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  struck: { textDecorationLine: 'line-through' },
});
