import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { SEARCH_DELAY_MS } from '@/config/stores';
import { useAccount } from '@/hooks/app/use-account';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { type PagedQuery, usePagedQuery } from '@/hooks/use-paged-query';
import { unwrapResponse } from '@/services/api/client';
import { toRequestItems } from '@/services/stores/carts';
import { storeQueryKeys } from '@/services/stores/store-queries';
import type {
  CheckoutQuote,
  Product,
  ProductDetail,
  Store,
  StoreCategory,
} from '@/services/stores/types';
import type { Cart } from '@/state/shopping-store';

/** The unfiltered directory is readable offline. */
export function useStoreDirectory(
  searchText: string,
  category: StoreCategory | undefined,
): PagedQuery<Store> {
  const { api } = useAccount();
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  return usePagedQuery({
    queryKey: [...storeQueryKeys.catalog, 'directory', { query, category }],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/stores', {
          params: { query: { query, category, cursor } },
          signal,
        }),
      ),
    isPersisted: query === '' && category === undefined,
    keepsPreviousItems: true,
  });
}

export function useStoreProfile(storeId: string): UseQueryResult<Store> {
  const { api } = useAccount();

  return useQuery({
    queryKey: [...storeQueryKeys.catalog, 'store', storeId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/stores/{storeId}', { params: { path: { storeId } }, signal }),
      ),
  });
}

export function useStoreProducts(storeId: string): PagedQuery<Product> {
  const { api } = useAccount();

  return usePagedQuery({
    queryKey: [...storeQueryKeys.catalog, 'products', storeId],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/stores/{storeId}/products', {
          params: { path: { storeId }, query: { cursor } },
          signal,
        }),
      ),
  });
}

export function useProduct(productId: string): UseQueryResult<ProductDetail> {
  const { api } = useAccount();

  return useQuery({
    queryKey: [...storeQueryKeys.catalog, 'product', productId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/products/{productId}', {
          params: { path: { productId } },
          signal,
        }),
      ),
    staleTime: 0,
  });
}

/** The current prices, stock and totals of `cart`. After a change, the previous quote is the placeholder. */
export function useQuote(cart: Cart): UseQueryResult<CheckoutQuote> {
  const { api } = useAccount();
  const body = { storeId: cart.store.id, items: toRequestItems(cart) };

  return useQuery({
    queryKey: [...storeQueryKeys.catalog, 'quote', body],
    queryFn: ({ signal }) =>
      unwrapResponse(api.POST('/checkout/quote', { body, signal })),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
