import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { FormScreen } from '@/components/common/form-screen';
import { newPasswordInputProps } from '@/components/modules/auth/input-props';
import { ResetHeader } from '@/components/modules/auth/reset-header';
import { ResetResult } from '@/components/modules/auth/reset-result';
import { useResetPasswordForm } from '@/hooks/auth/use-reset-password-form';
import type { ScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { formik, error, submit, getFieldProps, status } = useResetPasswordForm(
    route.params?.token,
  );

  if (status !== 'editing') {
    return <ResetResult status={status} />;
  }

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<ResetHeader />}
        title={t('auth.resetPassword.title')}
        description={t('auth.resetPassword.description')}
        submitLabel={t('auth.resetPassword.submit')}
        submitting={formik.isSubmitting}
        error={error}
        onSubmit={submit}
      >
        <FormField
          {...getFieldProps('password')}
          {...newPasswordInputProps}
          label={t('auth.fields.newPassword')}
          hint={t('auth.fields.passwordHint')}
          autoFocus
        />
      </FormScreen>
    </FormikProvider>
  );
}
