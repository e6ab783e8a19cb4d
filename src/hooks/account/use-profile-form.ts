import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useApiForm, type ApiForm } from '@/hooks/use-api-form';
import { profileSchema } from '@/schema/account';
import {
  setCurrentUser,
  type CurrentUser,
} from '@/services/account/current-user';
import { unwrapResponse } from '@/services/api/client';

interface ProfileForm extends ApiForm<{ displayName: string }> {
  hasUnsavedChanges: boolean;
}

export function useProfileForm(user: CurrentUser): ProfileForm {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);

  const form = useApiForm({
    initialValues: { displayName: user.displayName },
    validationSchema: profileSchema,
    onSubmit: async (values) => {
      const savedUser = await unwrapResponse(
        api.PATCH('/me', { body: profileSchema.cast(values) }),
      );

      setCurrentUser(queryClient, savedUser);
      showToast(t('account.profileSaved'));
      setIsSaved(true);
    },
  });

  // Navigates after the render that disables the screen's DiscardGuard.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Tabs', { screen: 'Me' });
    }
  }, [isSaved, navigation]);

  return { ...form, hasUnsavedChanges: form.formik.dirty && !isSaved };
}
