import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { CartContent } from '@/components/modules/stores/cart/cart-content';
import { UnavailableState } from '@/components/modules/stores/unavailable-state';
import { useCart } from '@/hooks/stores/use-shopping';
import type { ScreenProps } from '@/navigation/routes';

export function CartScreen({ route }: ScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation();
  const cart = useCart(route.params.storeId);

  const header = (
    <>
      <Header title={t('checkout.cart.title')} />
      <OfflineBanner message={t('checkout.offline')} />
    </>
  );

  return cart ? (
    <CartContent cart={cart} header={header} />
  ) : (
    <Screen header={header}>
      <UnavailableState subject="cart" />
    </Screen>
  );
}
