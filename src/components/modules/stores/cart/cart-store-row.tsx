import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { RowText } from '@/components/ui/row-text';
import { spacing } from '@/config/theme';
import { countUnits } from '@/services/stores/carts';
import type { Cart } from '@/state/shopping-store';

import { StoreLogo } from '../store-logo';

export function CartStoreRow({
  cart,
  onPress,
}: {
  cart: Cart;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      <StoreLogo store={cart.store} />
      <RowText
        weight="bold"
        title={cart.store.name}
        description={t('stores.itemCount', { count: countUnits(cart.items) })}
      />
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
