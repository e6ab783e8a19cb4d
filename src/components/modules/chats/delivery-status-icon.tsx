import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import type { ColorName } from '@/config/theme';
import type { DeliveryStatus } from '@/services/messaging/view-models';

const statusIcons: Record<DeliveryStatus, IconName> = {
  sending: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

interface Props {
  status: DeliveryStatus;
  /** Selects the colors for an own bubble or a photo overlay. */
  isOnPrimary?: boolean;
}

function getStatusColor({ status, isOnPrimary }: Props): ColorName {
  if (isOnPrimary) {
    return status === 'read' ? 'onPrimaryRead' : 'onPrimaryMuted';
  }

  if (status === 'failed') {
    return 'danger';
  }

  return status === 'read' ? 'verified' : 'textSecondary';
}

export function DeliveryStatusIcon(props: Props): ReactElement {
  return (
    <Icon
      name={statusIcons[props.status]}
      size={props.isOnPrimary ? 15 : 17}
      color={getStatusColor(props)}
    />
  );
}
