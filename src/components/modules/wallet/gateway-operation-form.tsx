import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/common/form-screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useIsOnline } from '@/hooks/use-is-online';
import { useBalanceHint } from '@/hooks/wallet/use-balance-hint';
import { usePaymentConfirmation } from '@/hooks/wallet/use-payment-confirmation';
import { usePaymentMethodChoice } from '@/hooks/wallet/use-payment-method-choice';
import { useReceiptNavigation } from '@/hooks/wallet/use-receipt-navigation';
import { useSpendingRefusal } from '@/hooks/wallet/use-spending-refusal';
import { formatAmountInput, formatMoney, toCents } from '@/i18n/format-money';
import { gatewayOperationSchemas } from '@/schema/wallet';
import { ApiError } from '@/services/api/api-error';
import {
  type GatewayOperation,
  sendGatewayOperation,
} from '@/services/wallet/money-requests';

import { AmountSuggestions } from './amount-suggestions';
import { DetailList } from './detail-list';
import { LargeAmountField } from './large-amount-field';
import { PaymentMethodPicker } from './methods/payment-method-picker';
import { getPaymentMethodName } from './methods/payment-method-text';
import { PaymentSheet } from './payment-sheet';
import { RefusalBanner } from './refusal-banner';
import { WalletHeader } from './wallet-header';

interface Props {
  operation: GatewayOperation;
  initialCents?: number;
}

/** Moves money from a payment method to the wallet, or from the wallet to a bank account. */
export function GatewayOperationForm({
  operation,
  initialCents,
}: Props): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const balanceHint = useBalanceHint();
  const { replaceWithResult } = useReceiptNavigation();
  const isTopup = operation === 'topup';
  const choice = usePaymentMethodChoice(
    isTopup ? ['card', 'bank_account'] : ['bank_account'],
  );
  const method = choice.selectedMethod;

  const { formik, submit, getFieldProps } = useApiForm({
    initialValues: {
      amount: initialCents ? formatAmountInput(initialCents) : '',
    },
    validationSchema: gatewayOperationSchemas[operation],
    async onSubmit(): Promise<void> {
      if (!method) {
        choice.addMethod(isTopup ? 'card' : 'bank_account');
      } else if (!refusal) {
        confirmation.open();
      }
    },
  });
  const amountCents = toCents(formik.values.amount);

  const confirmation = usePaymentConfirmation({
    async send() {
      if (!method) {
        throw new ApiError({
          code: 'payment_method_unavailable',
          message: 'The selected payment method was removed',
        });
      }

      return sendGatewayOperation(account, operation, {
        paymentMethodId: method.id,
        amountCents,
      });
    },
    onSuccess: replaceWithResult,
  });
  const refusal = useSpendingRefusal(isTopup ? 0 : amountCents, confirmation);

  const methodName = method && getPaymentMethodName(method);
  const walletName = t('wallet.ownBalance');

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<WalletHeader title={t(`wallet.${operation}.title`)} />}
        notice={
          refusal && <RefusalBanner error={refusal} amountCents={amountCents} />
        }
        submitLabel={t('common.continue')}
        submitDisabled={!isOnline || !choice.query.data || refusal !== null}
        onSubmit={submit}
      >
        <LargeAmountField
          {...getFieldProps('amount')}
          label={t('amount.label')}
          hint={balanceHint}
        />
        <AmountSuggestions
          operation={operation}
          onSelect={(cents) =>
            void formik.setFieldValue('amount', formatAmountInput(cents))
          }
        />
        <View style={styles.methods}>
          <Text role="heading" variant="label">
            {t(`wallet.${operation}.method`)}
          </Text>
          <PaymentMethodPicker choice={choice} />
        </View>
      </FormScreen>
      <PaymentSheet
        confirmation={confirmation}
        title={t(`wallet.${operation}.confirmTitle`)}
        description={t(`wallet.${operation}.confirmDescription`)}
        amountCents={amountCents}
        confirmLabel={t(`wallet.${operation}.confirm`, {
          amount: formatMoney(amountCents),
        })}
      >
        <DetailList
          rows={[
            {
              label: t('wallet.details.from'),
              value: isTopup ? methodName : walletName,
            },
            {
              label: t('wallet.details.to'),
              value: isTopup ? walletName : methodName,
            },
          ]}
        />
      </PaymentSheet>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  methods: { gap: spacing.sm, marginTop: spacing.sm },
});
