import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/common/discard-guard';
import { FormScreen } from '@/components/common/form-screen';
import { useAccount } from '@/hooks/app/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { useIsOnline } from '@/hooks/use-is-online';
import { useBalanceHint } from '@/hooks/wallet/use-balance-hint';
import { usePaymentConfirmation } from '@/hooks/wallet/use-payment-confirmation';
import { useReceiptNavigation } from '@/hooks/wallet/use-receipt-navigation';
import { useSpendingRefusal } from '@/hooks/wallet/use-spending-refusal';
import { formatMoney, toCents } from '@/i18n/format-money';
import { transferSchema } from '@/schema/wallet';
import { sendTransfer } from '@/services/wallet/money-requests';
import type { User } from '@/services/wallet/types';

import { DetailList } from './detail-list';
import { LargeAmountField } from './large-amount-field';
import { NoteField } from './note-field';
import { PaymentSheet } from './payment-sheet';
import { RefusalBanner } from './refusal-banner';
import { UserIdentity } from './user-identity';

interface Props {
  header: ReactElement;
  recipient: User;
}

export function TransferForm({ header, recipient }: Props): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const balanceHint = useBalanceHint();
  const { replaceWithResult } = useReceiptNavigation();

  const { formik, submit, getFieldProps } = useApiForm({
    initialValues: { amount: '', note: '' },
    validationSchema: transferSchema,
    async onSubmit(): Promise<void> {
      if (!refusal) {
        confirmation.open();
      }
    },
  });
  const amountCents = toCents(formik.values.amount);
  const note = formik.values.note.trim() || undefined;

  const confirmation = usePaymentConfirmation({
    send: () =>
      sendTransfer(account, { recipientId: recipient.id, amountCents, note }),
    onSuccess: replaceWithResult,
  });
  const refusal = useSpendingRefusal(amountCents, confirmation);

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={header}
        notice={
          refusal && <RefusalBanner error={refusal} amountCents={amountCents} />
        }
        submitLabel={t('common.continue')}
        submitDisabled={!isOnline || refusal !== null}
        onSubmit={submit}
      >
        <UserIdentity user={recipient} />
        <LargeAmountField
          {...getFieldProps('amount')}
          autoFocus
          label={t('amount.label')}
          hint={balanceHint}
        />
        <NoteField
          {...getFieldProps('note')}
          label={t('wallet.transfer.addNote')}
        />
      </FormScreen>
      <PaymentSheet
        confirmation={confirmation}
        title={t('wallet.transfer.confirmTitle')}
        description={t('wallet.transfer.confirmDescription')}
        amountCents={amountCents}
        confirmLabel={t('wallet.transfer.confirm', {
          amount: formatMoney(amountCents),
        })}
      >
        <DetailList
          user={recipient}
          rows={[
            { label: t('wallet.details.from'), value: t('wallet.ownBalance') },
            { label: t('wallet.details.note'), value: note },
          ]}
        />
      </PaymentSheet>
      <DiscardGuard enabled={note !== undefined && !confirmation.isSuccess} />
    </FormikProvider>
  );
}
