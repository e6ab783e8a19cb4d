import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import {
  type PaymentConfirmation,
  usePaymentConfirmation,
} from '@/hooks/wallet/use-payment-confirmation';
import { hasErrorCode } from '@/services/api/api-error';
import { placeOrder } from '@/services/stores/place-order';
import { invalidateCatalog } from '@/services/stores/store-queries';
import type {
  CheckoutQuote,
  DeliveryAddress,
  Order,
} from '@/services/stores/types';
import type { IdempotentResponse } from '@/services/wallet/idempotent-requests';
import type { PaymentMethod } from '@/services/wallet/types';
import type { Cart } from '@/state/shopping-store';

import { useDeliveryAddress } from './use-shopping';

interface Checkout {
  confirmation: PaymentConfirmation;
  /** The total on the confirmation sheet. A refreshed quote never changes it unannounced. */
  confirmedTotalCents: number;
  deliveryAddress: DeliveryAddress | undefined;
  isAddressMissing: boolean;
  openConfirmation: () => void;
}

/** Without a `card`, the wallet balance pays. */
export function useCheckout(
  cart: Cart,
  quote: CheckoutQuote,
  card: PaymentMethod | undefined,
): Checkout {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const savedAddress = useDeliveryAddress() ?? undefined;
  const [confirmedTotalCents, setConfirmedTotalCents] = useState(0);
  const deliveryAddress = quote.requiresAddress ? savedAddress : undefined;

  async function send(): Promise<IdempotentResponse<Order>> {
    try {
      return await placeOrder(account, {
        cart,
        deliveryAddress,
        expectedTotalCents: confirmedTotalCents,
        paymentMethodId: card?.id,
      });
    } catch (error) {
      if (hasErrorCode(error, 'total_changed')) {
        setConfirmedTotalCents(error.details.totalCents ?? confirmedTotalCents);
      }
      invalidateCatalog(account);
      throw error;
    }
  }

  const confirmation = usePaymentConfirmation({
    send,
    onSuccess({ result: order, isRetry }) {
      // Back from the order leads to the directory, not to a paid checkout.
      navigation.popTo('Tabs', { screen: 'Stores' });
      navigation.navigate('Order', { orderId: order.id });

      if (isRetry) {
        showToast(t('checkout.orderedOnce'));
      } else if (order.status === 'paid') {
        showToast(t('checkout.paid'));
      }
    },
  });
  const isOutOfStock = hasErrorCode(confirmation.error, 'out_of_stock');

  return {
    // The screen shows which item ran out, so the sheet does not cover it.
    confirmation: {
      ...confirmation,
      isOpen: confirmation.isOpen && !isOutOfStock,
    },
    confirmedTotalCents,
    deliveryAddress,
    isAddressMissing: quote.requiresAddress && !deliveryAddress,
    openConfirmation() {
      setConfirmedTotalCents(quote.totalCents);
      confirmation.open();
    },
  };
}
