import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Skeleton } from '@/components/ui/skeleton';
import { radii } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useQuote } from '@/hooks/stores/use-catalog';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/i18n/error-message';
import { hasErrorCode } from '@/services/api/api-error';
import {
  getCartLines,
  hasStockIssue,
  toAvailableItems,
} from '@/services/stores/cart-lines';
import type { Cart } from '@/state/shopping-store';

import { CartLineRow } from './cart-line-row';
import { CartStoreRow } from './cart-store-row';
import { TotalsCard } from './totals-card';

const TOTALS_HEIGHT = 132;

export function CartContent({
  cart,
  header,
}: {
  cart: Cart;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { carts } = useAccount().stores;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {
    data: quote,
    error,
    isPending,
    isPlaceholderData,
    refetch,
  } = useQuote(cart);
  const storeId = cart.store.id;
  const lines = getCartLines(cart, quote);
  const isStoreClosed = hasErrorCode(error, 'not_found');

  const footer = (
    <>
      {isStoreClosed && (
        <Banner
          tone="danger"
          message={t('checkout.cart.storeClosed')}
          action={{
            label: t('checkout.cart.clear'),
            onPress: () => carts.setItems(storeId, []),
          }}
        />
      )}
      {error && isOnline && !isStoreClosed && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {hasStockIssue(lines) && (
        <Banner
          message={t('checkout.cart.stockChanged')}
          action={{
            label: t('checkout.cart.update'),
            onPress: () => carts.setItems(storeId, toAvailableItems(lines)),
          }}
        />
      )}
      <Button
        label={t('checkout.cart.checkOut')}
        disabled={!isOnline || isStoreClosed || hasStockIssue(lines)}
        onPress={() => navigation.navigate('Checkout', { storeId })}
      />
    </>
  );

  return (
    <Screen scrollable header={header} footer={footer}>
      <ListGroup>
        <CartStoreRow
          cart={cart}
          onPress={() =>
            navigation.navigate('Store', { storeId }, { pop: true })
          }
        />
      </ListGroup>
      {lines.map((line) => (
        <CartLineRow
          key={line.productId}
          line={line}
          onQuantityChange={(quantity) =>
            carts.setQuantity(storeId, line.productId, quantity)
          }
        />
      ))}
      {quote && (
        <TotalsCard
          totals={quote}
          discountPercent={quote.store.discountPercent}
          isStale={isPlaceholderData}
        />
      )}
      {isPending && isOnline && (
        <Skeleton height={TOTALS_HEIGHT} radius={radii.card} />
      )}
    </Screen>
  );
}
