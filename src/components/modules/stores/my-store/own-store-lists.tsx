import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import {
  useOwnProducts,
  useOwnStoreOrders,
} from '@/hooks/stores/use-own-store';
import type { OwnStore, StoreOrderFilter } from '@/services/stores/types';

import { FilterChips } from '../filter-chips';
import { OrderRow } from '../orders/order-row';
import { OwnProductRow } from './own-product-row';

const FILTERS: StoreOrderFilter[] = [
  'to_ship',
  'refund_requested',
  'shipped',
  'done',
];

interface Props {
  ownStore: OwnStore;
  header: ReactElement;
}

export function OwnOrderList({ ownStore, header }: Props): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StoreOrderFilter>();
  const query = useOwnStoreOrders(filter);
  const counts: Partial<Record<StoreOrderFilter, number>> = {
    to_ship: ownStore.ordersToShipCount,
    refund_requested: ownStore.refundRequestCount,
  };
  const options = FILTERS.map((value) => {
    const name = t(`myStore.filters.${value}`);

    return { value, label: counts[value] ? `${name} ${counts[value]}` : name };
  });

  return (
    <PagedList
      query={query}
      getKey={(order) => order.id}
      renderRow={(order) => <OrderRow order={order} />}
      header={
        <>
          {header}
          <FilterChips options={options} value={filter} onChange={setFilter} />
        </>
      }
      emptyState={
        <EmptyState
          icon="receipt-outline"
          accentIcon={filter ? 'checkmark' : 'time'}
          title={t(
            filter ? 'myStore.orders.noMatches' : 'myStore.orders.emptyTitle',
          )}
          description={t('myStore.orders.emptyDescription')}
        />
      }
    />
  );
}

export function OwnProductList({ ownStore, header }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useOwnProducts();

  return (
    <PagedList
      query={query}
      getKey={(product) => product.id}
      renderRow={(product) => (
        <OwnProductRow
          product={product}
          isEditable={ownStore.status === 'approved'}
        />
      )}
      header={header}
      emptyState={
        <EmptyState
          icon="cube-outline"
          accentIcon="add"
          title={t('myStore.products.emptyTitle')}
          description={t('myStore.products.emptyDescription')}
        />
      }
    />
  );
}
