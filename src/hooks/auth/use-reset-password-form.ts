import { useState } from 'react';

import { useAppServices } from '@/hooks/app/use-app-services';
import { useApiForm, type ApiForm } from '@/hooks/use-api-form';
import { resetPasswordSchema } from '@/schema/account';
import { hasErrorCode } from '@/services/api/api-error';

type ResetStatus = 'editing' | 'done' | 'expired';

interface ResetPasswordForm extends ApiForm<{ password: string }> {
  status: ResetStatus;
}

export function useResetPasswordForm(token = ''): ResetPasswordForm {
  const { publicApi } = useAppServices();
  const [status, setStatus] = useState<ResetStatus>(
    token ? 'editing' : 'expired',
  );

  const form = useApiForm({
    initialValues: { password: '' },
    validationSchema: resetPasswordSchema,
    onSubmit: async ({ password }) => {
      try {
        await publicApi.POST('/auth/reset/confirm', {
          body: { token, password },
        });
        setStatus('done');
      } catch (error) {
        if (!hasErrorCode(error, 'reset_link_expired')) {
          throw error;
        }
        setStatus('expired');
      }
    },
  });

  return { ...form, status };
}
