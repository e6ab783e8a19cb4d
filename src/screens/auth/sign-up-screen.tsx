import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/common/discard-guard';
import { FormField } from '@/components/common/form-field';
import { FormScreen } from '@/components/common/form-screen';
import {
  emailInputProps,
  newPasswordInputProps,
  verbatimInputProps,
} from '@/components/modules/auth/input-props';
import { LegalNotice } from '@/components/modules/auth/legal-notice';
import { SignUpHeader } from '@/components/modules/auth/sign-up-header';
import { useSignUpForm } from '@/hooks/auth/use-sign-up-form';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { formik, error, submit, getFieldProps } = useSignUpForm();

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<SignUpHeader step="details" />}
        title={t('auth.signUp.title')}
        description={t('auth.signUp.description')}
        submitLabel={t('common.continue')}
        submitting={formik.isSubmitting}
        error={error}
        onSubmit={submit}
      >
        <FormField
          {...getFieldProps('displayName')}
          label={t('auth.fields.optionalDisplayName')}
          placeholder={t('auth.fields.displayNamePlaceholder')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormField
          {...getFieldProps('username')}
          {...verbatimInputProps}
          label={t('auth.fields.username')}
          placeholder={t('auth.fields.usernamePlaceholder')}
          autoComplete="off"
        />
        <FormField
          {...getFieldProps('phone')}
          label={t('auth.fields.phone')}
          placeholder={t('auth.fields.phonePlaceholder')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormField
          {...getFieldProps('email')}
          {...emailInputProps}
          label={t('auth.fields.email')}
          placeholder={t('auth.fields.emailPlaceholder')}
        />
        <FormField
          {...getFieldProps('password')}
          {...newPasswordInputProps}
          label={t('auth.fields.password')}
          hint={t('auth.fields.passwordHint')}
        />
        <LegalNotice />
      </FormScreen>
      <DiscardGuard enabled={formik.dirty} />
    </FormikProvider>
  );
}
