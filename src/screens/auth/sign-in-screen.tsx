import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import { DeviceLimitSheet } from '@/components/modules/auth/device-limit-sheet';
import { verbatimInputProps } from '@/components/modules/auth/input-props';
import { Link } from '@/components/ui/link';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useSignInForm } from '@/hooks/auth/use-sign-in-form';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formik, error, submit, getFieldProps, deviceChoice } =
    useSignInForm();

  function openForgotPassword(): void {
    const { identifier } = formik.values;

    navigation.navigate('ForgotPassword', {
      email: identifier.includes('@') ? identifier : undefined,
    });
  }

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<Header />}
        title={t('auth.signIn.title')}
        description={t('auth.signIn.description')}
        submitLabel={t('auth.signIn.submit')}
        submitting={formik.isSubmitting}
        error={deviceChoice ? undefined : error}
        onSubmit={submit}
      >
        <FormField
          {...getFieldProps('identifier')}
          {...verbatimInputProps}
          label={t('auth.fields.identifier')}
          inputMode="email"
          autoComplete="username"
          autoFocus
        />
        <FormField
          {...getFieldProps('password')}
          {...verbatimInputProps}
          label={t('auth.fields.password')}
          autoComplete="current-password"
          secureTextEntry
        />
        <Link
          label={t('auth.signIn.forgotPassword')}
          onPress={openForgotPassword}
        />
      </FormScreen>
      {deviceChoice && (
        <DeviceLimitSheet
          {...deviceChoice}
          isSubmitting={formik.isSubmitting}
          error={error}
          onConfirm={submit}
        />
      )}
    </FormikProvider>
  );
}
