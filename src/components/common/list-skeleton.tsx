import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { sizes, spacing } from '@/config/theme';

interface Props {
  rowCount?: number;
  avatarSize?: number;
}

export function ListSkeleton({
  rowCount = 7,
  avatarSize = sizes.touchTarget,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={avatarSize} height={avatarSize} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '45%' : '35%'} />
            <Skeleton width={index % 3 === 0 ? '80%' : '65%'} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
  },
  lines: { flex: 1, gap: spacing.sm },
});
