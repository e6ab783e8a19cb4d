import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/app/use-account';
import { useRunningTransfer } from '@/hooks/devices/use-running-transfer';

import { TimelineNotice } from './timeline-notice';

export function MissingHistoryNotice(): ReactElement {
  const { t } = useTranslation();
  const { deviceId, platform } = useAccount();
  const transfer = useRunningTransfer(deviceId);
  const desktopKey = transfer
    ? 'desktop.transferringHistory'
    : 'desktop.missingHistory';

  return (
    <TimelineNotice icon="time-outline">
      {t(
        platform.device.type === 'desktop'
          ? desktopKey
          : 'conversation.missingHistory',
      )}
    </TimelineNotice>
  );
}
