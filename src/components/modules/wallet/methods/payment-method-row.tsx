import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { showErrorToast } from '@/components/ui/toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePaymentMethodAction } from '@/hooks/wallet/use-payment-methods';
import { getErrorMessage } from '@/i18n/error-message';
import type { PaymentMethod } from '@/services/wallet/types';

import { getPaymentMethodName, METHOD_ICONS } from './payment-method-text';

export function PaymentMethodRow({
  method,
}: {
  method: PaymentMethod;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const defaultChange = usePaymentMethodAction('makeDefault');
  const removal = usePaymentMethodAction('remove');
  const [openSheet, setOpenSheet] = useState<'actions' | 'remove'>();
  const name = getPaymentMethodName(method);

  const makeDefaultAction: SheetAction = {
    label: t('paymentMethods.makeDefault'),
    icon: 'star-outline',
    onPress: () => defaultChange.mutate(method.id, { onError: showErrorToast }),
  };
  const removeAction: SheetAction = {
    label: t('common.remove'),
    icon: 'trash-outline',
    destructive: true,
    onPress() {
      removal.reset();
      setOpenSheet('remove');
    },
  };

  return (
    <>
      <ListRow
        icon={METHOD_ICONS[method.type]}
        title={name}
        description={t(`paymentMethods.${method.type}.kind`)}
        trailing={
          <>
            {method.isDefault && (
              <Pill tone="primary" label={t('paymentMethods.default')} />
            )}
            <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />
          </>
        }
        disabled={!isOnline}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        visible={openSheet === 'actions'}
        title={name}
        actions={
          method.isDefault ? [removeAction] : [makeDefaultAction, removeAction]
        }
        onClose={() => setOpenSheet(undefined)}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'remove'}
        title={t('paymentMethods.removeTitle', { name })}
        description={t('paymentMethods.removeDescription')}
        confirmLabel={t('common.remove')}
        loading={removal.isPending}
        error={removal.error ? getErrorMessage(removal.error) : undefined}
        onConfirm={() => removal.mutate(method.id)}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
