import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCarts } from '@/hooks/stores/use-shopping';
import { countUnits } from '@/services/stores/carts';
import type { Cart } from '@/state/shopping-store';

/** Opens the only cart, or else the list of carts. */
export function CartsIconButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const carts = useCarts();

  function openCarts(): void {
    const [cart, ...otherCarts] = carts;

    if (cart && otherCarts.length === 0) {
      navigation.navigate('Cart', { storeId: cart.store.id }, { pop: true });
    } else {
      navigation.navigate('Carts', undefined, { pop: true });
    }
  }

  return (
    <IconButton
      icon="bag-outline"
      label={t('checkout.cart.title')}
      badgeCount={countUnits(carts.flatMap((cart) => cart.items))}
      onPress={openCarts}
    />
  );
}

export function ViewCartButton({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      label={t('checkout.cart.view', { unitCount: countUnits(cart.items) })}
      onPress={() =>
        navigation.navigate('Cart', { storeId: cart.store.id }, { pop: true })
      }
    />
  );
}
