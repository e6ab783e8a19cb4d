import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePaymentConfirmation } from '@/hooks/wallet/use-payment-confirmation';
import { useReceiptNavigation } from '@/hooks/wallet/use-receipt-navigation';
import { useSplitBillAction } from '@/hooks/wallet/use-split-bills';
import { getErrorMessage } from '@/i18n/error-message';
import { formatMoney } from '@/i18n/format-money';
import { paySplitShare } from '@/services/wallet/money-requests';
import { isShareDue } from '@/services/wallet/split-shares';
import type { SplitBill, SplitShare } from '@/services/wallet/types';
import { invalidateSplitBill } from '@/services/wallet/wallet-queries';

import { DetailList } from '../detail-list';
import { PaymentSheet } from '../payment-sheet';

interface Props {
  splitBill: SplitBill;
  /** The signed-in user's share. */
  share: SplitShare;
  size: 'large' | 'small';
  style?: StyleProp<ViewStyle>;
}

/** Pay and Decline while `share` is due. Keep it mounted afterwards: a payment's event can precede its response. */
export function ShareActions({
  splitBill,
  share,
  size,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { openResult } = useReceiptNavigation();
  const action = useSplitBillAction(splitBill.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const payment = usePaymentConfirmation({
    send: () =>
      paySplitShare(account, splitBill.id).finally(() =>
        invalidateSplitBill(account, splitBill.id),
      ),
    onSuccess: openResult,
  });
  const amount = formatMoney(share.amountCents);
  const name = splitBill.creator.displayName;

  function closeDeclineSheet(): void {
    setIsDeclining(false);
    action.reset();
  }

  return (
    <>
      {isShareDue(splitBill, share) && (
        <View style={[styles.buttons, style]}>
          <Button
            variant="secondary"
            size={size}
            label={t('splitBills.decline')}
            disabled={!isOnline}
            onPress={() => setIsDeclining(true)}
            style={styles.button}
          />
          <Button
            size={size}
            label={t('splitBills.pay')}
            disabled={!isOnline}
            onPress={payment.open}
            style={styles.button}
          />
        </View>
      )}
      <PaymentSheet
        confirmation={payment}
        title={t('splitBills.payTitle')}
        description={t('wallet.transfer.confirmDescription')}
        amountCents={share.amountCents}
        confirmLabel={t('splitBills.payAmount', { amount })}
      >
        <DetailList
          user={splitBill.creator}
          rows={[
            { label: t('wallet.details.from'), value: t('wallet.ownBalance') },
            { label: t('wallet.details.note'), value: splitBill.title },
          ]}
        />
      </PaymentSheet>
      <ConfirmSheet
        destructive
        visible={isDeclining}
        title={t('splitBills.declineTitle', { amount })}
        description={t('splitBills.declineDescription', { name })}
        confirmLabel={t('splitBills.decline')}
        loading={action.isPending}
        error={action.error ? getErrorMessage(action.error) : undefined}
        onConfirm={() =>
          action.mutate({ type: 'decline' }, { onSuccess: closeDeclineSheet })
        }
        onClose={closeDeclineSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '40%' },
});
