import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useRemoveDevice } from '@/hooks/account/use-devices';
import { getErrorMessage } from '@/i18n/error-message';
import type { Schemas } from '@/services/api/types';

interface Props {
  device: Schemas['Device'];
  onClose: () => void;
}

export function RemoveDeviceSheet({ device, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveDevice();

  function handleRemoval(): void {
    showToast(t('devices.removed'));
    onClose();
  }

  return (
    <ConfirmSheet
      destructive
      visible
      title={t('devices.removeTitle', { name: device.name })}
      description={t(
        device.platform === 'desktop'
          ? 'devices.removeDesktopDescription'
          : 'devices.removePhoneDescription',
      )}
      confirmLabel={t('common.remove')}
      loading={removal.isPending}
      error={removal.error ? getErrorMessage(removal.error) : undefined}
      onConfirm={() => removal.mutate(device.id, { onSuccess: handleRemoval })}
      onClose={onClose}
    />
  );
}
