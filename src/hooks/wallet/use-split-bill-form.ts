import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { type ApiForm, useApiForm } from '@/hooks/use-api-form';
import { toCents } from '@/i18n/format-money';
import { splitBillSchema } from '@/schema/wallet';
import { createSplitBill } from '@/services/wallet/money-requests';
import type { User } from '@/services/wallet/types';
import { invalidateSplitBill } from '@/services/wallet/wallet-queries';

import {
  type PaymentConfirmation,
  usePaymentConfirmation,
} from './use-payment-confirmation';
import { type SplitShares, useSplitShares } from './use-split-shares';

export interface SplitBillDraft {
  creator: User;
  initialParticipants: User[];
  conversationId?: string;
}

interface SplitBillForm {
  form: ApiForm<{ total: string; title: string }>;
  totalCents: number;
  participants: User[];
  setParticipants: (participants: User[]) => void;
  splitShares: SplitShares;
  confirmation: PaymentConfirmation;
}

export function useSplitBillForm({
  creator,
  initialParticipants,
  conversationId,
}: SplitBillDraft): SplitBillForm {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const [participants, setParticipants] = useState(initialParticipants);

  const form = useApiForm({
    initialValues: { total: '', title: '' },
    validationSchema: splitBillSchema,
    async onSubmit(): Promise<void> {
      if (splitShares.isValid) {
        confirmation.open();
      }
    },
  });
  const totalCents = toCents(form.formik.values.total);
  const splitShares = useSplitShares(totalCents, [creator, ...participants]);

  const confirmation = usePaymentConfirmation({
    send: () =>
      createSplitBill(account, {
        title: form.formik.values.title.trim() || undefined,
        totalCents,
        conversationId,
        participantIds: participants.map(({ id }) => id),
        customShares:
          splitShares.mode === 'custom'
            ? splitShares.shares.map(({ user, amountCents }) => ({
                userId: user.id,
                amountCents,
              }))
            : undefined,
      }),
    onSuccess({ result: { id }, isRetry }) {
      invalidateSplitBill(account, id);
      navigation.replace('SplitBill', { splitBillId: id });

      if (isRetry) {
        showToast(t('splitBills.form.retried'), 'neutral');
      }
    },
  });

  return {
    form,
    totalCents,
    participants,
    setParticipants,
    splitShares,
    confirmation,
  };
}
