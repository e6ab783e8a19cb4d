import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { type ApiForm, useApiForm } from '@/hooks/use-api-form';
import { changePasswordSchema } from '@/schema/account';
import { hasErrorCode } from '@/services/api/api-error';

const initialValues = { currentPassword: '', password: '' };

export function useChangePasswordForm(): ApiForm<typeof initialValues> {
  const { t } = useTranslation();
  const { api } = useAccount();
  const navigation = useAppNavigation();

  return useApiForm({
    initialValues,
    validationSchema: changePasswordSchema,
    async onSubmit(body) {
      await api.PUT('/me/password', { body });
      showToast(t('account.changePassword.saved'));
      navigation.goBack();
    },
    getErrorField: (error) =>
      hasErrorCode(error, 'wrong_password') ? 'currentPassword' : undefined,
  });
}
