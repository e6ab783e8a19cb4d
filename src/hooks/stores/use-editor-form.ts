import type { FormikValues } from 'formik';
import { useEffect, useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { type ApiForm, useApiForm } from '@/hooks/use-api-form';

type Options<Values extends FormikValues> = Parameters<
  typeof useApiForm<Values>
>[0] & {
  successMessage?: string;
};

export interface EditorForm<Values> extends ApiForm<Values> {
  hasUnsavedChanges: boolean;
}

/** An `ApiForm` whose screen closes once it is saved. */
export function useEditorForm<Values extends FormikValues>({
  onSubmit,
  successMessage,
  ...options
}: Options<Values>): EditorForm<Values> {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useApiForm({
    ...options,
    async onSubmit(values) {
      await onSubmit(values);
      setIsSaved(true);

      if (successMessage) {
        showToast(successMessage);
      }
    },
  });

  // The discard guard is off only after the render in which `isSaved` is true.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return { ...form, hasUnsavedChanges: form.formik.dirty && !isSaved };
}
