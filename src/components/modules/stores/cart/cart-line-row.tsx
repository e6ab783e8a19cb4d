import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { formatMoney } from '@/i18n/format-money';
import type { CartLine } from '@/services/stores/cart-lines';

import { QuantityStepper } from '../quantity-stepper';
import { StoreImage } from '../store-image';
import { LineNotices } from './line-notices';

const IMAGE_SIZE = 80;

interface Props {
  line: CartLine;
  onQuantityChange: (quantity: number) => void;
}

export function CartLineRow({ line, onQuantityChange }: Props): ReactElement {
  const navigation = useAppNavigation();

  return (
    <View style={styles.row}>
      <Pressable
        aria-label={line.title}
        onPress={() =>
          navigation.navigate('Product', { productId: line.productId })
        }
      >
        <StoreImage
          url={line.thumbnailUrl}
          size={IMAGE_SIZE}
          style={line.maxQuantity === 0 && styles.unavailable}
        />
      </Pressable>
      <View style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {line.title}
        </Text>
        <LineNotices line={line} />
        <View style={styles.amountRow}>
          <Text weight="semibold">
            {formatMoney(line.quantity * line.unitPriceCents)}
          </Text>
          <QuantityStepper
            title={line.title}
            quantity={line.quantity}
            minQuantity={0}
            maxQuantity={line.maxQuantity}
            onChange={onQuantityChange}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  unavailable: { opacity: 0.4 },
  details: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: IMAGE_SIZE,
    gap: 2,
  },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
