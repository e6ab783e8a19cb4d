import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { CheckoutForm } from '@/components/modules/stores/checkout/checkout-form';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { UnavailableState } from '@/components/modules/stores/unavailable-state';
import { useQuote } from '@/hooks/stores/use-catalog';
import { useCart } from '@/hooks/stores/use-shopping';
import type { ScreenProps } from '@/navigation/routes';
import type { Cart } from '@/state/shopping-store';

function QuotedCheckout({
  cart,
  header,
}: {
  cart: Cart;
  header: ReactElement;
}): ReactElement {
  const query = useQuote(cart);

  return (
    <QueryScreen
      query={query}
      header={header}
      notFoundState={<UnavailableState subject="store" />}
    >
      {(quote) => <CheckoutForm cart={cart} quote={quote} header={header} />}
    </QueryScreen>
  );
}

export function CheckoutScreen({
  route,
}: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  // Paying empties the stored cart before this screen closes.
  const [cart] = useState(useCart(route.params.storeId));

  const header = (
    <>
      <Header title={t('checkout.title')} />
      <OfflineBanner message={t('checkout.offline')} />
    </>
  );

  return cart ? (
    <QuotedCheckout cart={cart} header={header} />
  ) : (
    <Screen header={header}>
      <UnavailableState subject="cart" />
    </Screen>
  );
}
