import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/config/theme';

const BUBBLES = [
  { width: '55%', height: 38, alignSelf: 'flex-start' },
  { width: '70%', height: 60, alignSelf: 'flex-start' },
  { width: '45%', height: 38, alignSelf: 'flex-end' },
  { width: '60%', height: 150, alignSelf: 'flex-start' },
  { width: '65%', height: 60, alignSelf: 'flex-end' },
  { width: '35%', height: 38, alignSelf: 'flex-end' },
] as const;

export function TimelineSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      {BUBBLES.map(({ width, height, alignSelf }) => (
        <Skeleton
          key={width}
          width={width}
          height={height}
          radius={radii.card}
          style={{ alignSelf }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.md,
  },
});
