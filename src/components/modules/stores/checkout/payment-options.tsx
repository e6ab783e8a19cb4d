import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaymentMethodPicker } from '@/components/modules/wallet/methods/payment-method-picker';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { CheckoutPayment } from '@/hooks/stores/use-checkout-payment';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { formatMoney } from '@/i18n/format-money';

export function PaymentOptions({
  cardChoice,
  selectWallet,
}: CheckoutPayment): ReactElement {
  const { t } = useTranslation();
  const { data: wallet } = useWallet();

  return (
    <View>
      <Text role="heading" variant="label" style={styles.heading}>
        {t('checkout.payWith')}
      </Text>
      <OptionRow
        icon="wallet-outline"
        title={t('checkout.walletBalance')}
        description={
          wallet &&
          t('checkout.available', { amount: formatMoney(wallet.balanceCents) })
        }
        selected={!cardChoice.selectedMethod}
        onPress={selectWallet}
      />
      <PaymentMethodPicker choice={cardChoice} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.sm } });
