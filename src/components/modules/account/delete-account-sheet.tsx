import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { currentPasswordInputProps } from '@/components/modules/auth/input-props';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import {
  type DeletionRefusal,
  useDeleteAccountForm,
} from '@/hooks/account/use-delete-account-form';

interface Props {
  onRefusal(refusal: DeletionRefusal): void;
  onClose(): void;
}

export function DeleteAccountSheet({
  onRefusal,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formik, error, submit, getFieldProps } =
    useDeleteAccountForm(onRefusal);

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('account.deletion.confirmTitle')}
      description={t('account.deletion.confirmDescription')}
      confirmLabel={t('account.deletion.confirm')}
      loading={formik.isSubmitting}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormikProvider value={formik}>
        <FormField
          {...getFieldProps('password')}
          {...currentPasswordInputProps}
          label={t('auth.fields.password')}
        />
      </FormikProvider>
    </ConfirmSheet>
  );
}
