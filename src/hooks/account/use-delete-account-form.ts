import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { useAppServices } from '@/hooks/app/use-app-services';
import { type ApiForm, useApiForm } from '@/hooks/use-api-form';
import { deleteAccountSchema } from '@/schema/account';
import { ApiError, hasErrorCode } from '@/services/api/api-error';

const REFUSAL_CODES = [
  'balance_remaining',
  'transaction_pending',
  'order_unsettled',
] as const;

/** Why money keeps an account from being deleted. */
export interface DeletionRefusal {
  code: (typeof REFUSAL_CODES)[number];
  balanceCents: number;
}

const initialValues = { password: '' };

function toRefusal(error: unknown): DeletionRefusal | undefined {
  if (!(error instanceof ApiError)) {
    return undefined;
  }
  const code = REFUSAL_CODES.find((candidate) => candidate === error.code);

  return code && { code, balanceCents: error.details.availableCents ?? 0 };
}

export function useDeleteAccountForm(
  onRefusal: (refusal: DeletionRefusal) => void,
): ApiForm<typeof initialValues> {
  const { t } = useTranslation();
  const { api, userId } = useAccount();
  const { session } = useAppServices();

  async function deleteAccount(body: typeof initialValues): Promise<void> {
    try {
      await api.POST('/me/deletion', { body });
    } catch (error) {
      const refusal = toRefusal(error);
      if (!refusal) {
        throw error;
      }
      return onRefusal(refusal);
    }

    await session.forgetAccount(userId);
    showToast(t('account.deletion.done'));
  }

  return useApiForm({
    initialValues,
    validationSchema: deleteAccountSchema,
    onSubmit: deleteAccount,
    getErrorField: (error) =>
      hasErrorCode(error, 'wrong_password') ? 'password' : undefined,
  });
}
