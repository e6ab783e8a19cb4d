import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { HistoryTransfer } from '@/services/devices/history-transfers';

export function TransferProgress({
  transfer: { transferredCount, totalCount },
}: {
  transfer: HistoryTransfer;
}): ReactElement {
  const { t } = useTranslation();
  const progress = Math.min(1, transferredCount / totalCount);
  const title = t('devices.transfer.title');

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Text variant="small" weight="bold" style={styles.title}>
          {title}
        </Text>
        <Text variant="small" weight="bold" color="primaryText">
          {Math.floor(progress * 100)}%
        </Text>
      </View>
      <ProgressBar progress={progress} label={title} />
      <Text variant="caption" color="textSecondary">
        {t('devices.transfer.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
