import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { Screen } from '@/components/common/screen';
import { CartStoreRow } from '@/components/modules/stores/cart/cart-store-row';
import { UnavailableState } from '@/components/modules/stores/unavailable-state';
import { ListGroup } from '@/components/ui/list-group';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCarts } from '@/hooks/stores/use-shopping';

export function CartsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const carts = useCarts();

  return (
    <Screen
      scrollable={carts.length > 0}
      header={<Header title={t('checkout.cart.listTitle')} />}
    >
      {carts.length === 0 ? (
        <UnavailableState subject="cart" />
      ) : (
        <ListGroup footer={t('checkout.cart.listHint')}>
          {carts.map((cart) => (
            <CartStoreRow
              key={cart.store.id}
              cart={cart}
              onPress={() =>
                navigation.navigate('Cart', { storeId: cart.store.id })
              }
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
