import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { formatMoney } from '@/i18n/format-money';
import type { Product } from '@/services/stores/types';

interface Props {
  product: Product;
  variant: 'label' | 'title';
  children?: ReactNode;
}

/** The price in the app, beside the struck-out full price if the store has a discount. */
export function ProductPrice({
  product,
  variant,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const fullPrice = formatMoney(product.priceCents);

  return (
    <View style={styles.row}>
      <Text variant={variant}>{formatMoney(product.discountedPriceCents)}</Text>
      {product.discountedPriceCents < product.priceCents && (
        <Text
          variant="small"
          color="textSecondary"
          aria-label={t('stores.fullPrice', { amount: fullPrice })}
          style={styles.fullPrice}
        >
          {fullPrice}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  fullPrice: { textDecorationLine: 'line-through' },
});
