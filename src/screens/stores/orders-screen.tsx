import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { OrderRow } from '@/components/modules/stores/orders/order-row';
import { UnavailableState } from '@/components/modules/stores/unavailable-state';
import { usePurchases } from '@/hooks/stores/use-orders';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePurchases();

  return (
    <Screen header={<Header title={t('orders.title')} />}>
      <OfflineBanner />
      <PagedList
        query={query}
        getKey={(order) => order.id}
        renderRow={(order) => <OrderRow order={order} />}
        emptyState={<UnavailableState subject="orders" />}
      />
    </Screen>
  );
}
