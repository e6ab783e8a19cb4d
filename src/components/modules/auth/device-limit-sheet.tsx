import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDeviceIcon } from '@/components/modules/account/device-icon';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { formatDayLabel } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';

interface Props {
  devices: Schemas['Device'][];
  selectedDeviceId: string | undefined;
  isSubmitting: boolean;
  error: string | undefined;
  onSelect: (deviceId: string) => void;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeviceLimitSheet({
  devices,
  selectedDeviceId,
  isSubmitting,
  error,
  onSelect,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      visible
      title={t('auth.deviceLimit.title')}
      description={t('auth.deviceLimit.description')}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={error} />
          <Button
            label={t('auth.deviceLimit.confirm')}
            disabled={selectedDeviceId === undefined}
            loading={isSubmitting}
            onPress={onConfirm}
          />
        </>
      }
    >
      <View role="radiogroup">
        {devices.map((device) => (
          <OptionRow
            key={device.id}
            icon={getDeviceIcon(device)}
            title={device.name}
            description={t('auth.deviceLimit.lastUsed', {
              day: formatDayLabel(device.lastSeenAt),
            })}
            selected={device.id === selectedDeviceId}
            onPress={() => onSelect(device.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
