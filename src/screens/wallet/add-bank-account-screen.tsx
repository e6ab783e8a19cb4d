import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { BankField } from '@/components/modules/wallet/methods/bank-field';
import { PaymentMethodForm } from '@/components/modules/wallet/methods/payment-method-form';
import { useBankAccountForm } from '@/hooks/wallet/use-payment-method-forms';

/** A check digit can be X, which a numeric keypad does not have. */
const CHECK_DIGIT_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function AddBankAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useBankAccountForm();

  return (
    <PaymentMethodForm type="bank_account" form={form}>
      <BankField name="bankCode" />
      <FormField
        {...form.getFieldProps('branch')}
        {...CHECK_DIGIT_INPUT_PROPS}
        label={t('paymentMethods.branch')}
        placeholder="0001"
      />
      <FormField
        {...form.getFieldProps('accountNumber')}
        {...CHECK_DIGIT_INPUT_PROPS}
        label={t('paymentMethods.accountNumber')}
        placeholder="12345-6"
      />
      <FormField
        {...form.getFieldProps('holderName')}
        label={t('paymentMethods.bank_account.holderName')}
        autoCapitalize="words"
        autoComplete="name"
      />
    </PaymentMethodForm>
  );
}
