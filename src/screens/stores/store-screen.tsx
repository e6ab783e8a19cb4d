import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import {
  CartsIconButton,
  ViewCartButton,
} from '@/components/modules/stores/cart/cart-buttons';
import {
  PRODUCT_COLUMN_COUNT,
  ProductTile,
  ProductTilesSkeleton,
} from '@/components/modules/stores/catalog/product-tile';
import { StoreSummary } from '@/components/modules/stores/catalog/store-summary';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { UnavailableState } from '@/components/modules/stores/unavailable-state';
import { useStoreProducts, useStoreProfile } from '@/hooks/stores/use-catalog';
import { useCart } from '@/hooks/stores/use-shopping';
import type { ScreenProps } from '@/navigation/routes';

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeQuery = useStoreProfile(storeId);
  const productsQuery = useStoreProducts(storeId);
  const cart = useCart(storeId);

  const header = (
    <>
      <Header trailing={<CartsIconButton />} />
      <OfflineBanner />
    </>
  );

  return (
    <QueryScreen
      query={storeQuery}
      header={header}
      notFoundState={<UnavailableState subject="store" />}
      skeleton={
        <>
          <ListSkeleton rowCount={1} avatarSize={72} />
          <ProductTilesSkeleton />
        </>
      }
    >
      {(store) => (
        <Screen header={header} footer={cart && <ViewCartButton cart={cart} />}>
          <PagedList
            query={productsQuery}
            columnCount={PRODUCT_COLUMN_COUNT}
            getKey={(product) => product.id}
            renderRow={(product, index) => (
              <ProductTile product={product} index={index} />
            )}
            header={<StoreSummary store={store} />}
            skeleton={<ProductTilesSkeleton />}
            emptyState={
              <EmptyState
                icon="cube-outline"
                accentIcon="time"
                title={t('stores.noProducts.title')}
                description={t('stores.noProducts.description')}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
