import type { ReactElement } from 'react';

import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { Screen } from '@/components/common/screen';
import { ProductForm } from '@/components/modules/stores/my-store/product-form';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { useProduct } from '@/hooks/stores/use-catalog';
import type { ScreenProps } from '@/navigation/routes';

export function NewProductScreen(): ReactElement {
  return <ProductForm />;
}

export function EditProductScreen({
  route,
}: ScreenProps<'EditProduct'>): ReactElement {
  const query = useProduct(route.params.productId);

  // The form keeps its first values, so it must not start from a cached copy that is being refreshed.
  if (query.isFetching && !query.isFetchedAfterMount) {
    return (
      <Screen header={<Header />}>
        <ListSkeleton />
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} header={<Header />}>
      {({ product }) => <ProductForm product={product} />}
    </QueryScreen>
  );
}
