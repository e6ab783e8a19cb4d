import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { MAX_CART_ITEM_COUNT } from '@/config/stores';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCart } from '@/hooks/stores/use-shopping';
import { getCartQuantity, getMaxQuantity } from '@/services/stores/carts';
import type { ProductDetail } from '@/services/stores/types';

import { ViewCartButton } from '../cart/cart-buttons';
import { QuantityStepper } from '../quantity-stepper';

export function ProductActions({
  product,
  store,
}: ProductDetail): ReactElement {
  const { t } = useTranslation();
  const { platform, stores, userId } = useAccount();
  const navigation = useAppNavigation();
  const cart = useCart(store.id);
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const cartQuantity = getCartQuantity(cart, product.id);
  const maxQuantity = getMaxQuantity(product);

  if (store.owner.id === userId) {
    return (
      <Button
        variant="secondary"
        label={t('myStore.product.editTitle')}
        onPress={() =>
          navigation.navigate('EditProduct', { productId: product.id })
        }
      />
    );
  }

  if (maxQuantity === 0) {
    return (
      <Button
        disabled
        label={t('stores.outOfStock')}
        onPress={() => undefined}
      />
    );
  }

  const isInCart = cart !== undefined && cartQuantity > 0;
  const quantity = isInCart
    ? cartQuantity
    : Math.min(chosenQuantity, maxQuantity);

  function changeQuantity(newQuantity: number): void {
    if (isInCart) {
      stores.carts.setQuantity(store.id, product.id, newQuantity);
    } else {
      setChosenQuantity(newQuantity);
    }
  }

  function addToCart(): void {
    if (stores.carts.addProduct({ product, store }, quantity)) {
      platform.haptics.play('light');
    } else {
      showToast(
        t('checkout.cart.full', { maxCount: MAX_CART_ITEM_COUNT }),
        'danger',
      );
    }
  }

  return (
    <View style={styles.row}>
      <QuantityStepper
        title={product.title}
        quantity={quantity}
        minQuantity={isInCart ? 0 : 1}
        maxQuantity={maxQuantity}
        onChange={changeQuantity}
      />
      <View style={styles.button}>
        {isInCart ? (
          <ViewCartButton cart={cart} />
        ) : (
          <Button label={t('stores.product.addToCart')} onPress={addToCart} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
