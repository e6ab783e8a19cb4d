import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { MessageOrderButton } from '@/components/modules/stores/message-button';
import { OrderActions } from '@/components/modules/stores/orders/order-actions';
import { OrderSummary } from '@/components/modules/stores/orders/order-summary';
import { QueryScreen } from '@/components/modules/stores/query-screen';
import { useOrder } from '@/hooks/stores/use-orders';
import type { ScreenProps } from '@/navigation/routes';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);

  return (
    <QueryScreen
      query={query}
      header={<Header />}
      skeleton={<ListSkeleton rowCount={5} avatarSize={24} />}
    >
      {(order) => (
        <Screen
          scrollable
          header={
            <>
              <Header
                title={t('orders.number', { number: order.number })}
                trailing={<MessageOrderButton order={order} />}
              />
              <OfflineBanner />
            </>
          }
          footer={<OrderActions order={order} />}
        >
          <OrderSummary order={order} />
        </Screen>
      )}
    </QueryScreen>
  );
}
