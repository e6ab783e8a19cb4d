import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { getErrorMessage } from '@/i18n/error-message';

interface Props {
  deviceName: string;
  isApproving: boolean;
  error: Error | null;
  onApprove: (transferHistory: boolean) => void;
  onClose: () => void;
}

export function ApproveLinkSheet({
  deviceName,
  isApproving,
  error,
  onApprove,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [transferHistory, setTransferHistory] = useState(true);

  return (
    <ConfirmSheet
      visible
      title={t('devices.link.confirmTitle', { name: deviceName })}
      description={t('devices.link.confirmDescription')}
      confirmLabel={t('devices.link.confirm')}
      loading={isApproving}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => onApprove(transferHistory)}
      onClose={onClose}
    >
      <Banner icon="shield-outline" message={t('devices.link.scamWarning')} />
      <ListGroup>
        <SwitchRow
          title={t('devices.link.transferTitle')}
          description={t('devices.link.transferDescription')}
          value={transferHistory}
          disabled={isApproving}
          onValueChange={setTransferHistory}
        />
      </ListGroup>
    </ConfirmSheet>
  );
}
