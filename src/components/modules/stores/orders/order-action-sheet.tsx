import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Sheet } from '@/components/ui/sheet';
import { useOrderAction } from '@/hooks/stores/use-orders';
import { useApiForm } from '@/hooks/use-api-form';
import { formatMoney } from '@/i18n/format-money';
import { orderReasonSchema } from '@/schema/stores';
import { requiresReason } from '@/services/stores/order-actions';
import type { Order, OrderAction } from '@/services/stores/types';

import { getOrderPaymentName, getTextContext } from './order-text';

interface Props {
  order: Order;
  action: OrderAction;
  confirmLabel: string;
  onClose: () => void;
}

export function OrderActionSheet({
  order,
  action,
  confirmLabel,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useOrderAction(order.id);
  const form = useApiForm({
    initialValues: { reason: '' },
    validationSchema: requiresReason(action) ? orderReasonSchema : undefined,
    async onSubmit({ reason }) {
      await runAction(action, reason.trim());
      onClose();
    },
  });
  const descriptionKey =
    action === 'cancel' || action === 'deliver'
      ? (`orders.actions.${action}.${order.role}` as const)
      : (`orders.actions.${action}.description` as const);

  return (
    <Sheet
      visible
      title={t(`orders.actions.${action}.title`, getTextContext(order))}
      description={t(descriptionKey, {
        amount: formatMoney(order.totalCents),
        method: getOrderPaymentName(order),
      })}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={form.error} />
          <Button
            variant={action === 'cancel' ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={form.formik.isSubmitting}
            onPress={form.submit}
          />
          <Button
            variant="text"
            label={t('common.notNow')}
            disabled={form.formik.isSubmitting}
            onPress={onClose}
          />
        </>
      }
    >
      {requiresReason(action) && (
        <FormikProvider value={form.formik}>
          <FormField
            multiline
            name="reason"
            label={t(`orders.actions.${action}.reason`)}
          />
        </FormikProvider>
      )}
    </Sheet>
  );
}
