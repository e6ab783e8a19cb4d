import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaymentMethodPicker } from '@/components/modules/wallet/methods/payment-method-picker';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { CheckoutPayment } from '@/hooks/stores/use-checkout-payment';
import { useBalanceHint } from '@/hooks/wallet/use-balance-hint';

export function PaymentOptions({
  cardChoice,
  selectWallet,
}: CheckoutPayment): ReactElement {
  const { t } = useTranslation();
  const balanceHint = useBalanceHint();

  return (
    <View>
      <Text role="heading" variant="label" style={styles.heading}>
        {t('checkout.payWith')}
      </Text>
      <OptionRow
        icon="wallet-outline"
        title={t('wallet.ownBalance')}
        description={balanceHint}
        selected={!cardChoice.selectedMethod}
        onPress={selectWallet}
      />
      <PaymentMethodPicker choice={cardChoice} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.sm } });
