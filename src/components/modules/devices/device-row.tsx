import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDeviceIcon } from '@/components/modules/account/device-icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconCircle } from '@/components/ui/icon-circle';
import { RowText } from '@/components/ui/row-text';
import { spacing } from '@/config/theme';
import { useRunningTransfer } from '@/hooks/devices/use-running-transfer';
import { formatTimeAgo } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';

import { TransferProgress } from './transfer-progress';

interface Props {
  device: Schemas['Device'];
  /** Omitted for the device in use, which signs out instead. */
  onRemove?: () => void;
}

export function DeviceRow({ device, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const transfer = useRunningTransfer(device.id);
  const isActive = !onRemove;
  const lastActivity = t(
    device.status === 'signed_out' ? 'devices.signedOut' : 'devices.lastActive',
    { time: formatTimeAgo(device.lastSeenAt) },
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconCircle
          icon={getDeviceIcon(device)}
          tone={isActive ? 'success' : 'primary'}
        />
        <RowText
          title={device.name}
          description={isActive ? t('devices.activeNow') : lastActivity}
        />
        {onRemove && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('devices.removeLabel', { name: device.name })}
            onPress={onRemove}
          />
        )}
      </View>
      {transfer && <TransferProgress transfer={transfer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
