import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { useRemoveDevice } from '@/hooks/account/use-devices';
import {
  useAcknowledgeDevice,
  useNewDevice,
} from '@/hooks/account/use-new-device';
import { formatDateTime } from '@/i18n/format-date';

import { getDeviceIcon } from './device-icon';

/** Renders nothing unless the account has a device that the user has not reviewed. */
export function NewDeviceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const device = useNewDevice();
  const acknowledgement = useAcknowledgeDevice();
  const removal = useRemoveDevice();
  const [reviewedDeviceId, setReviewedDeviceId] = useState<string>();

  if (!device) {
    return null;
  }

  const footer = (
    <>
      <Button
        label={t('account.newDevice.acknowledge')}
        disabled={removal.isPending}
        onPress={() =>
          acknowledgement.mutate(device.id, { onError: showErrorToast })
        }
      />
      <Button
        variant="dangerSecondary"
        label={t('account.newDevice.remove')}
        loading={removal.isPending}
        onPress={() =>
          removal.mutate(device.id, {
            onSuccess: () => showToast(t('account.newDevice.removed')),
            onError: showErrorToast,
          })
        }
      />
    </>
  );

  return (
    <>
      <Banner
        tone="primary"
        icon={getDeviceIcon(device)}
        message={t('account.newDevice.notice', { name: device.name })}
        action={{
          label: t('account.newDevice.review'),
          onPress: () => setReviewedDeviceId(device.id),
        }}
        style={styles.banner}
      />
      <Sheet
        visible={reviewedDeviceId === device.id}
        title={t('account.newDevice.title')}
        description={t('account.newDevice.description')}
        footer={footer}
        onClose={() => setReviewedDeviceId(undefined)}
      >
        <ListGroup>
          <ListRow
            icon={getDeviceIcon(device)}
            title={device.name}
            description={formatDateTime(device.createdAt)}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
