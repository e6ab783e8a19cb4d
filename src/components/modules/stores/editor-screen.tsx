import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { DiscardGuard } from '@/components/common/discard-guard';
import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import type { EditorForm } from '@/hooks/stores/use-editor-form';

interface Props<Values> {
  form: EditorForm<Values>;
  title: string;
  submitLabel: string;
  children: ReactNode;
}

export function EditorScreen<Values>({
  form,
  title,
  submitLabel,
  children,
}: Props<Values>): ReactElement {
  return (
    <FormikProvider value={form.formik}>
      <FormScreen
        header={<Header title={title} />}
        submitLabel={submitLabel}
        submitting={form.formik.isSubmitting}
        error={form.error}
        onSubmit={form.submit}
      >
        {children}
      </FormScreen>
      <DiscardGuard enabled={form.hasUnsavedChanges} />
    </FormikProvider>
  );
}
