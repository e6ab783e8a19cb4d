import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/avatar';
import { AmountRow } from '@/components/modules/wallet/amount-row';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { formatListTimestamp } from '@/i18n/format-date';
import { formatMoney } from '@/i18n/format-money';
import { countUnits } from '@/services/stores/carts';
import { cacheOrder } from '@/services/stores/store-queries';
import type { Order } from '@/services/stores/types';

import { StoreImage } from '../store-image';
import { getStatusPill } from './order-text';

const IMAGE_SIZE = 56;

/** Shows the buyer to the owner, and the store to the buyer. */
export function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { buyer, items } = order;
  const isOwner = order.role === 'owner';
  const itemCount = t('stores.itemCount', { count: countUnits(items) });

  function openOrder(): void {
    cacheOrder(account, order);
    navigation.navigate('Order', { orderId: order.id });
  }

  return (
    <AmountRow
      leading={
        isOwner ? (
          <Avatar
            id={buyer.id}
            name={buyer.displayName}
            photoUrl={buyer.avatarUrl}
          />
        ) : (
          <StoreImage url={items[0]?.thumbnailUrl} size={IMAGE_SIZE} />
        )
      }
      title={isOwner ? buyer.displayName : order.store.name}
      isVerified={isOwner && buyer.isVerified}
      description={`${itemCount} · ${formatListTimestamp(order.createdAt)}`}
      onPress={openOrder}
    >
      <Text variant="label">{formatMoney(order.totalCents)}</Text>
      <Pill {...getStatusPill(order)} />
    </AmountRow>
  );
}
