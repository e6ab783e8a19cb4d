import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/modules/wallet/amount-row';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { formatMoney } from '@/i18n/format-money';
import type { Product } from '@/services/stores/types';

import { StockPill } from '../stock-pill';
import { StoreImage } from '../store-image';

const IMAGE_SIZE = 56;

interface Props {
  product: Product;
  isEditable: boolean;
}

export function OwnProductRow({ product, isEditable }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function editProduct(): void {
    navigation.navigate('EditProduct', { productId: product.id });
  }

  return (
    <AmountRow
      leading={
        <StoreImage url={product.photos[0]?.thumbnailUrl} size={IMAGE_SIZE} />
      }
      title={product.title}
      description={t('stores.inStock', { count: product.stock })}
      onPress={isEditable ? editProduct : undefined}
    >
      <Text variant="label">{formatMoney(product.priceCents)}</Text>
      {product.isActive ? (
        <StockPill stock={product.stock} />
      ) : (
        <Pill label={t('myStore.product.hidden')} />
      )}
    </AmountRow>
  );
}
