import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { FormField } from '@/components/common/form-field';
import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import { Screen } from '@/components/common/screen';
import { emailInputProps } from '@/components/modules/auth/input-props';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useForgotPasswordForm } from '@/hooks/auth/use-forgot-password-form';
import type { ScreenProps } from '@/navigation/routes';

export function ForgotPasswordScreen({
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formik, error, submit, getFieldProps, submittedEmail } =
    useForgotPasswordForm(route.params?.email);

  if (submittedEmail !== undefined) {
    return (
      <Screen
        header={<Header />}
        footer={
          <Button
            label={t('auth.forgotPassword.backToSignIn')}
            onPress={() => navigation.popTo('SignIn')}
          />
        }
      >
        <EmptyState
          icon="mail-outline"
          accentIcon="paper-plane"
          title={t('auth.forgotPassword.sentTitle')}
          description={t('auth.forgotPassword.sentDescription', {
            email: submittedEmail,
          })}
        />
      </Screen>
    );
  }

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<Header />}
        title={t('auth.forgotPassword.title')}
        description={t('auth.forgotPassword.description')}
        submitLabel={t('auth.forgotPassword.submit')}
        submitting={formik.isSubmitting}
        error={error}
        onSubmit={submit}
      >
        <FormField
          {...getFieldProps('email')}
          {...emailInputProps}
          label={t('auth.fields.email')}
          placeholder={t('auth.fields.emailPlaceholder')}
          autoFocus
        />
      </FormScreen>
    </FormikProvider>
  );
}
