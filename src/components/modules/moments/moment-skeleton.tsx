import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/config/theme';

const MEDIA_HEIGHT = 290;

export function MomentSkeleton({
  cardCount,
}: {
  cardCount: number;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {range(cardCount).map((index) => (
        <View key={index} style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={40} height={40} />
            <View style={styles.name}>
              <Skeleton width={130} />
              <Skeleton width={70} height={10} />
            </View>
          </View>
          <Skeleton height={MEDIA_HEIGHT} radius={radii.card} />
          <Skeleton width="75%" />
          <View style={styles.row}>
            <Skeleton width={60} height={34} />
            <Skeleton width={60} height={34} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.xl,
    overflow: 'hidden',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { gap: spacing.sm },
});
