import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import {
  currentPasswordInputProps,
  newPasswordInputProps,
} from '@/components/modules/auth/input-props';
import { useChangePasswordForm } from '@/hooks/account/use-change-password-form';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { formik, error, submit, getFieldProps } = useChangePasswordForm();

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<Header title={t('account.changePassword.title')} />}
        description={t('account.changePassword.description')}
        submitLabel={t('account.changePassword.submit')}
        submitting={formik.isSubmitting}
        error={error}
        onSubmit={submit}
      >
        <FormField
          {...getFieldProps('currentPassword')}
          {...currentPasswordInputProps}
          label={t('account.changePassword.currentPassword')}
          autoFocus
        />
        <FormField
          {...getFieldProps('password')}
          {...newPasswordInputProps}
          label={t('auth.fields.newPassword')}
          hint={t('auth.fields.passwordHint')}
        />
      </FormScreen>
    </FormikProvider>
  );
}
