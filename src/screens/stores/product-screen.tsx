import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { CartsIconButton } from '@/components/modules/stores/cart/cart-buttons';
import { ProductActions } from '@/components/modules/stores/catalog/product-actions';
import { ProductGallery } from '@/components/modules/stores/catalog/product-gallery';
import { ProductInfo } from '@/components/modules/stores/catalog/product-info';
import { LoadingRegion } from '@/components/modules/stores/loading-region';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { UnavailableState } from '@/components/modules/stores/unavailable-state';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/config/theme';
import { useProduct } from '@/hooks/stores/use-catalog';
import { createStyles } from '@/hooks/use-theme';
import type { ScreenProps } from '@/navigation/routes';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const query = useProduct(route.params.productId);
  const header = <Header trailing={<CartsIconButton />} />;

  const skeleton = (
    <LoadingRegion>
      <Skeleton height={320} radius={radii.card} />
      <Skeleton width="60%" height={20} />
      <Skeleton width="35%" height={28} />
      <Skeleton />
      <Skeleton width="80%" />
    </LoadingRegion>
  );

  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={skeleton}
      notFoundState={<UnavailableState subject="product" />}
    >
      {(detail) => (
        <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
          <View style={[styles.floatingHeader, { top: insets.top }]}>
            {header}
          </View>
          <ScrollView>
            <ProductGallery product={detail.product} />
            <ProductInfo {...detail} />
          </ScrollView>
          <OfflineBanner />
          <View style={styles.footer}>
            <ProductActions {...detail} />
          </View>
        </View>
      )}
    </QueryScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingHeader: { position: 'absolute', right: 0, left: 0, zIndex: 1 },
  footer: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
}));
