import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import { CredentialFields } from '@/components/modules/auth/credential-fields';
import { DeviceLimitSheet } from '@/components/modules/auth/device-limit-sheet';
import { Button } from '@/components/ui/button';
import { Link } from '@/components/ui/link';
import { useOpenServiceLink } from '@/hooks/account/use-open-service-link';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useSignInForm } from '@/hooks/auth/use-sign-in-form';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formik, error, submit, getFieldProps, deviceChoice, isSuspended } =
    useSignInForm();
  const openLink = useOpenServiceLink();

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
        secondaryAction={
          isSuspended && (
            <Button
              variant="text"
              label={t('account.links.supportUrl')}
              onPress={() => openLink('supportUrl')}
            />
          )
        }
        onSubmit={submit}
      >
        <CredentialFields getFieldProps={getFieldProps} />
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
