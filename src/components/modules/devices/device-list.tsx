import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { useAccount } from '@/hooks/app/use-account';
import type { Schemas } from '@/services/api/types';

import { DeviceRow } from './device-row';
import { RemoveDeviceSheet } from './remove-device-sheet';

export function DeviceList({
  devices,
}: {
  devices: Schemas['Device'][];
}): ReactElement {
  const { t } = useTranslation();
  const { deviceId } = useAccount();
  const [removedDevice, setRemovedDevice] = useState<Schemas['Device']>();
  const [ownDevices, otherDevices] = partition(
    devices,
    ({ id }) => id === deviceId,
  );

  return (
    <>
      <ListGroup title={t('devices.thisDevice')}>
        {ownDevices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </ListGroup>
      {otherDevices.length > 0 && (
        <ListGroup
          title={t('devices.otherDevices')}
          footer={t('devices.footer')}
        >
          {otherDevices.map((device) => (
            <DeviceRow
              key={device.id}
              device={device}
              onRemove={() => setRemovedDevice(device)}
            />
          ))}
        </ListGroup>
      )}
      {removedDevice && (
        <RemoveDeviceSheet
          device={removedDevice}
          onClose={() => setRemovedDevice(undefined)}
        />
      )}
    </>
  );
}
