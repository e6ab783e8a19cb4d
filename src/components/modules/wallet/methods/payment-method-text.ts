import type { IconName } from '@/components/ui/icon';
import { i18n } from '@/i18n/i18n';
import type { PaymentMethod, PaymentMethodType } from '@/services/wallet/types';

export const METHOD_ICONS: Record<PaymentMethodType, IconName> = {
  card: 'card-outline',
  bank_account: 'business-outline',
};

export function getPaymentMethodName({
  label,
  last4,
}: Pick<PaymentMethod, 'label' | 'last4'>): string {
  return i18n.t('paymentMethods.name', { label, last4 });
}
