import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { Pressable } from '@/components/ui/pressable';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { Store } from '@/services/stores/types';

import { DiscountPill } from '../discount-pill';
import { LoadingRegion } from '../loading-region';
import { StoreImage } from '../store-image';
import { StoreLogo } from '../store-logo';
import { describeStore } from '../store-text';

const COVER_HEIGHT = 196;
const SKELETON_CARD_COUNT = 3;

export function StoreCard({ store }: { store: Store }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Pressable
      onPress={() => navigation.navigate('Store', { storeId: store.id })}
      style={styles.card}
    >
      <StoreImage url={store.coverUrl ?? store.logoUrl} style={styles.cover} />
      <View style={styles.caption}>
        <StoreLogo store={store} size={40} />
        <View style={styles.text}>
          <UserName name={store.name} verified={store.owner.isVerified} />
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {describeStore(store)}
          </Text>
        </View>
      </View>
      <View style={styles.discount}>
        <DiscountPill percent={store.discountPercent} tone="primary" />
      </View>
    </Pressable>
  );
}

export function StoreCardsSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCard}>
          <Skeleton height={COVER_HEIGHT} radius={radii.card} />
          <Skeleton width="45%" />
          <Skeleton width="30%" height={12} />
        </View>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    marginHorizontal: spacing.gutter,
  },
  cover: { height: COVER_HEIGHT, borderRadius: radii.card },
  discount: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  skeletonCard: { gap: 10, marginBottom: spacing.sm },
});
