import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/form-field';
import type { ApiForm } from '@/hooks/use-api-form';
import type { Schemas } from '@/services/api/types';

import { currentPasswordInputProps, verbatimInputProps } from './input-props';

export function CredentialFields({
  getFieldProps,
}: Pick<ApiForm<Schemas['SigninRequest']>, 'getFieldProps'>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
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
        {...currentPasswordInputProps}
        label={t('auth.fields.password')}
      />
    </>
  );
}
