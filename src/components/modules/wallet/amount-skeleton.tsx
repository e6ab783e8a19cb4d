import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/config/theme';

/** Stands for a screen with an avatar, an amount and a card of details. */
export function AmountSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      <Skeleton width={64} height={64} />
      <Skeleton width={120} />
      <Skeleton width={200} height={40} radius={radii.input} />
      <Skeleton height={160} radius={radii.card} style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, padding: spacing.gutter },
  card: { marginTop: spacing.lg },
});
