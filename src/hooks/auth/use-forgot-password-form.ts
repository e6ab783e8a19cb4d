import { useState } from 'react';

import { useAppServices } from '@/hooks/app/use-app-services';
import { useApiForm, type ApiForm } from '@/hooks/use-api-form';
import { forgotPasswordSchema } from '@/schema/account';

interface ForgotPasswordForm extends ApiForm<{ email: string }> {
  /** The address for which a link was requested. */
  submittedEmail: string | undefined;
}

export function useForgotPasswordForm(initialEmail = ''): ForgotPasswordForm {
  const { publicApi } = useAppServices();
  const [submittedEmail, setSubmittedEmail] = useState<string>();

  const form = useApiForm({
    initialValues: { email: initialEmail },
    validationSchema: forgotPasswordSchema,
    onSubmit: async (values) => {
      const body = forgotPasswordSchema.cast(values);

      await publicApi.POST('/auth/reset', { body });
      setSubmittedEmail(body.email);
    },
  });

  return { ...form, submittedEmail };
}
