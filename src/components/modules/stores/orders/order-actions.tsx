import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Order, OrderAction } from '@/services/stores/types';

import { OrderActionSheet } from './order-action-sheet';
import { getTextContext } from './order-text';

/** In display order. */
const PRIMARY_ACTIONS: OrderAction[] = ['accept_refund', 'ship', 'deliver'];
const SECONDARY_ACTIONS: OrderAction[] = [
  'reject_refund',
  'request_refund',
  'cancel',
];

/** One button for each action that the server allows, each with its confirmation. */
export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openAction, setOpenAction] = useState<OrderAction>();
  const actions = [...PRIMARY_ACTIONS, ...SECONDARY_ACTIONS].filter((action) =>
    order.allowedActions.includes(action),
  );
  const primaryAction = actions.find((action) =>
    PRIMARY_ACTIONS.includes(action),
  );

  function getLabel(action: OrderAction): string {
    return action === 'deliver' && order.role === 'buyer'
      ? t('orders.received', getTextContext(order))
      : t(`orders.actions.${action}.label`, getTextContext(order));
  }

  return (
    <>
      {actions.map((action) => (
        <Button
          key={action}
          variant={action === primaryAction ? 'primary' : 'text'}
          label={getLabel(action)}
          disabled={!isOnline}
          onPress={() => setOpenAction(action)}
        />
      ))}
      {openAction && actions.includes(openAction) && (
        <OrderActionSheet
          order={order}
          action={openAction}
          confirmLabel={getLabel(openAction)}
          onClose={() => setOpenAction(undefined)}
        />
      )}
    </>
  );
}
