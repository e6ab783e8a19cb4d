import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TransferProgress } from '@/components/modules/devices/transfer-progress';
import { radii, spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useRunningTransfer } from '@/hooks/devices/use-running-transfer';
import { createStyles } from '@/hooks/use-theme';

/** Renders nothing unless a phone is transferring its history to this desktop. */
export function TransferNotice(): ReactElement | null {
  const styles = useStyles();
  const transfer = useRunningTransfer(useAccount().deviceId);

  if (!transfer) {
    return null;
  }

  return (
    <View style={styles.card}>
      <TransferProgress transfer={transfer} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    margin: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
