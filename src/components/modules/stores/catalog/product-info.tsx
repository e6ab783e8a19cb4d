import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { Pill } from '@/components/ui/pill';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { LOW_STOCK_COUNT } from '@/config/stores';
import { radii, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { createStyles } from '@/hooks/use-theme';
import type { ProductDetail } from '@/services/stores/types';

import { DiscountPill } from '../discount-pill';
import { MessageStoreButton } from '../message-button';
import { StockPill } from '../stock-pill';
import { StoreLogo } from '../store-logo';
import { describeStore } from '../store-text';
import { ProductPrice } from './product-price';

export function ProductInfo({ product, store }: ProductDetail): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <View style={styles.info}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {product.title}
        </Text>
        <ProductPrice product={product} variant="title">
          <DiscountPill percent={store.discountPercent} />
        </ProductPrice>
      </View>
      {product.description !== '' && (
        <Text selectable color="textSecondary">
          {product.description}
        </Text>
      )}
      <View style={styles.pills}>
        <StockPill stock={product.stock} />
        {product.stock > LOW_STOCK_COUNT && (
          <Pill label={t('stores.inStock', { count: product.stock })} />
        )}
        {product.isService && <Pill label={t('stores.product.service')} />}
      </View>
      <View style={styles.storeCard}>
        <Pressable
          onPress={() =>
            navigation.navigate('Store', { storeId: store.id }, { pop: true })
          }
          style={styles.storeLink}
        >
          <StoreLogo store={store} />
          <View style={styles.storeText}>
            <UserName name={store.name} verified={store.owner.isVerified} />
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {describeStore(store)}
            </Text>
          </View>
        </Pressable>
        <MessageStoreButton store={store} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  info: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  heading: { gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  storeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  storeLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  storeText: { flex: 1 },
}));
