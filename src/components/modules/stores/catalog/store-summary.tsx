import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { Store } from '@/services/stores/types';
import { formatTaxId, getTaxIdType } from '@/utils/tax-id';

import { DiscountPill } from '../discount-pill';
import { MessageStoreButton } from '../message-button';
import { StoreLogo } from '../store-logo';
import { describeStore } from '../store-text';

const LOGO_SIZE = 80;

/** The top of a store's page. */
export function StoreSummary({ store }: { store: Store }): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <StoreLogo store={store} size={LOGO_SIZE} />
        <View style={styles.text}>
          <UserName
            name={store.name}
            verified={store.owner.isVerified}
            variant="heading"
          />
          <Text variant="small" color="textSecondary">
            {describeStore(store)}
          </Text>
          <Text selectable variant="caption" color="textSecondary">
            {getTaxIdType(store.taxId)} {formatTaxId(store.taxId)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <MessageStoreButton hasLabel store={store} />
        <DiscountPill percent={store.discountPercent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
});
