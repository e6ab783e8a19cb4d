import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { formatMoney } from '@/i18n/format-money';
import type { CartItem } from '@/state/shopping-store';

import { StoreImage } from '../store-image';

interface Props {
  item: CartItem;
  imageSize: number;
  /** Shown under the quantity. */
  children?: ReactNode;
}

/** An item of a checkout or an order, with its amount before the discount. */
export function ItemRow({ item, imageSize, children }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <StoreImage url={item.thumbnailUrl} size={imageSize} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="small" color="textSecondary">
          {item.quantity} × {formatMoney(item.unitPriceCents)}
        </Text>
        {children}
      </View>
      <Text variant="label">
        {formatMoney(item.quantity * item.unitPriceCents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
