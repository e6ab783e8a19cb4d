import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { Product } from '@/services/stores/types';

import { LoadingRegion } from '../loading-region';
import { StockPill } from '../stock-pill';
import { StoreImage } from '../store-image';
import { ProductPrice } from './product-price';

export const PRODUCT_COLUMN_COUNT = 2;

const SKELETON_TILE_COUNT = 4;

interface Props {
  product: Product;
  index: number;
}

export function ProductTile({ product, index }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [photo] = product.photos;

  return (
    <Pressable
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      style={[
        styles.tile,
        index % PRODUCT_COLUMN_COUNT === 0
          ? styles.firstColumn
          : styles.lastColumn,
      ]}
    >
      <StoreImage url={photo?.thumbnailUrl} style={styles.photo} />
      <Text variant="small" weight="semibold" numberOfLines={2}>
        {product.title}
      </Text>
      <ProductPrice product={product} variant="label" />
      <View style={styles.stock}>
        <StockPill stock={product.stock} />
      </View>
    </Pressable>
  );
}

export function ProductTilesSkeleton(): ReactElement {
  return (
    <LoadingRegion style={styles.skeletonGrid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonTile}>
          <Skeleton height={168} radius={radii.card} />
          <Skeleton width="80%" height={12} />
          <Skeleton width="45%" />
        </View>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, marginBottom: spacing.gutter },
  firstColumn: { marginLeft: spacing.gutter, marginRight: spacing.md / 2 },
  lastColumn: { marginLeft: spacing.md / 2, marginRight: spacing.gutter },
  photo: { aspectRatio: 1, marginBottom: 6, borderRadius: radii.card },
  stock: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonTile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
