import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailList } from '@/components/modules/wallet/detail-list';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { formatDate } from '@/i18n/format-date';
import type { Order } from '@/services/stores/types';

import { ItemRow } from '../cart/item-row';
import { TotalsCard } from '../cart/totals-card';
import { formatAddress } from '../store-text';
import { getOrderSubtitle, getOrderTitle } from './order-text';
import { OrderTimeline } from './order-timeline';
import { RefundRequestCard } from './refund-request-card';

const IMAGE_SIZE = 52;

export function OrderSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { deliveryAddress, refundRequest, releaseDueAt, role } = order;
  const refundDeadline = order.allowedActions.includes('request_refund')
    ? releaseDueAt
    : null;

  return (
    <>
      <View aria-live="polite" style={styles.heading}>
        <Text role="heading" variant="title">
          {getOrderTitle(order)}
        </Text>
        <Text color="textSecondary">{getOrderSubtitle(order)}</Text>
      </View>
      {refundRequest && (
        <RefundRequestCard request={refundRequest} role={role} />
      )}
      <OrderTimeline order={order} />
      <TotalsCard totals={order} discountPercent={order.discountPercent}>
        {order.items.map((item) => (
          <ItemRow key={item.productId} item={item} imageSize={IMAGE_SIZE} />
        ))}
      </TotalsCard>
      <DetailList
        user={role === 'owner' ? order.buyer : null}
        rows={[
          { label: t('orders.store'), value: order.store.name },
          {
            label: t('checkout.address.deliverTo'),
            value: deliveryAddress && formatAddress(deliveryAddress),
          },
          {
            label: t('orders.refundDeadline'),
            value: refundDeadline && formatDate(refundDeadline),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
