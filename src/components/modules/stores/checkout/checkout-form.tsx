import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { DetailList } from '@/components/modules/wallet/detail-list';
import { PaymentSheet } from '@/components/modules/wallet/payment-sheet';
import { RefusalBanner } from '@/components/modules/wallet/refusal-banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCheckout } from '@/hooks/stores/use-checkout';
import { useCheckoutPayment } from '@/hooks/stores/use-checkout-payment';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSpendingRefusal } from '@/hooks/wallet/use-spending-refusal';
import { formatMoney } from '@/i18n/format-money';
import { isTransientError } from '@/services/api/api-error';
import { getCartLines, hasStockIssue } from '@/services/stores/cart-lines';
import type { CheckoutQuote } from '@/services/stores/types';
import type { Cart } from '@/state/shopping-store';

import { ItemRow } from '../cart/item-row';
import { LineNotices } from '../cart/line-notices';
import { TotalsCard } from '../cart/totals-card';
import { getPaymentName } from '../orders/order-text';
import { formatAddress } from '../store-text';
import { AddressRow } from './address-row';
import { PaymentOptions } from './payment-options';

const IMAGE_SIZE = 64;

interface Props {
  cart: Cart;
  quote: CheckoutQuote;
  header: ReactNode;
}

export function CheckoutForm({ cart, quote, header }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const payment = useCheckoutPayment();
  const card = payment.cardChoice.selectedMethod;
  const checkout = useCheckout(cart, quote, card);
  const { confirmation, confirmedTotalCents, deliveryAddress } = checkout;
  const walletRefusal = useSpendingRefusal(quote.totalCents, confirmation);
  const refusal = card ? null : walletRefusal;
  // Once the request is sent, the quoted stock may already exclude this order.
  const isSent =
    confirmation.isPending ||
    confirmation.isSuccess ||
    isTransientError(confirmation.error);
  const lines = getCartLines(cart, isSent ? undefined : quote);

  const footer = (
    <>
      {hasStockIssue(lines) && (
        <Banner
          tone="danger"
          message={t('checkout.stockChanged')}
          action={{
            label: t('checkout.reviewCart'),
            onPress: () => navigation.popTo('Cart', { storeId: cart.store.id }),
          }}
        />
      )}
      {refusal && (
        <RefusalBanner error={refusal} amountCents={quote.totalCents} />
      )}
      {checkout.isAddressMissing ? (
        <Button
          label={t('checkout.address.add')}
          onPress={() => navigation.navigate('DeliveryAddress')}
        />
      ) : (
        <Button
          label={t('checkout.pay', { amount: formatMoney(quote.totalCents) })}
          loading={confirmation.isPending}
          disabled={!isOnline || hasStockIssue(lines) || refusal !== null}
          onPress={checkout.openConfirmation}
        />
      )}
    </>
  );

  return (
    <>
      <Screen scrollable header={header} footer={footer}>
        {lines.map((line) => (
          <ItemRow key={line.productId} item={line} imageSize={IMAGE_SIZE}>
            <LineNotices line={line} />
          </ItemRow>
        ))}
        <AddressRow
          address={deliveryAddress}
          isRequired={quote.requiresAddress}
        />
        <PaymentOptions {...payment} />
        <TotalsCard
          totals={quote}
          discountPercent={quote.store.discountPercent}
        />
        <View style={styles.protection}>
          <Icon name="shield-checkmark-outline" color="success" />
          <Text variant="small" color="textSecondary" style={styles.text}>
            {t('checkout.protection')}
          </Text>
        </View>
      </Screen>
      <PaymentSheet
        confirmation={confirmation}
        title={t('checkout.confirmTitle', { storeName: quote.store.name })}
        description={t('checkout.confirmDescription')}
        amountCents={confirmedTotalCents}
        confirmLabel={t('checkout.pay', {
          amount: formatMoney(confirmedTotalCents),
        })}
      >
        <DetailList
          rows={[
            { label: t('checkout.payWith'), value: getPaymentName(card) },
            {
              label: t('checkout.address.deliverTo'),
              value: deliveryAddress && formatAddress(deliveryAddress),
            },
          ]}
        />
      </PaymentSheet>
    </>
  );
}

const styles = StyleSheet.create({
  protection: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
