import {
  useFormik,
  type FormikConfig,
  type FormikProps,
  type FormikValues,
} from 'formik';
import { useState } from 'react';

import type {
  TextInputHandle,
  TextInputProps,
} from '@/components/ui/text-input';
import { getErrorMessage } from '@/i18n/error-message';
import { hasErrorCode } from '@/services/api/api-error';

type FieldName<Values> = keyof Values & string;

interface Options<Values> {
  /** The order of the keys is the focus order. */
  initialValues: Values;
  validationSchema: FormikConfig<Values>['validationSchema'];
  onSubmit: (values: Values) => Promise<unknown>;
  /** Returns the field that an error of `onSubmit` belongs to. `invalid_field` needs no entry. */
  getErrorField?: (error: unknown) => FieldName<Values> | undefined;
}

export interface ApiForm<Values> {
  formik: FormikProps<Values>;
  /** The text of a submit error that belongs to no field. */
  error: string | undefined;
  submit: () => void;
  /** Returns the `FormField` props that make the return key move to the next field, or submit. */
  getFieldProps: (name: FieldName<Values>) => TextInputProps & { name: string };
}

/** A Formik form that submits once at a time, shows the request's error and focuses the first invalid field. */
export function useApiForm<Values extends FormikValues>({
  initialValues,
  validationSchema,
  onSubmit,
  getErrorField,
}: Options<Values>): ApiForm<Values> {
  const [inputs] = useState(() => new Map<string, TextInputHandle | null>());
  const [error, setError] = useState<string>();
  const fieldNames = Object.keys(initialValues);

  function focusField(name: string | undefined): void {
    if (name !== undefined) {
      inputs.get(name)?.focus();
    }
  }

  function findRejectedField(submitError: unknown): string | undefined {
    return hasErrorCode(submitError, 'invalid_field')
      ? fieldNames.find((name) => name === submitError.details.field)
      : undefined;
  }

  const formik = useFormik({
    initialValues,
    validationSchema,
    onSubmit: async (values, { setFieldError }) => {
      try {
        await onSubmit(values);
      } catch (submitError) {
        const field =
          getErrorField?.(submitError) ?? findRejectedField(submitError);

        if (field === undefined) {
          setError(getErrorMessage(submitError));
        } else {
          setFieldError(field, getErrorMessage(submitError));
          focusField(field);
        }
      }
    },
  });

  async function focusFirstInvalidField(): Promise<void> {
    const errors = await formik.validateForm();

    focusField(fieldNames.find((name) => name in errors));
  }

  function submit(): void {
    if (!formik.isSubmitting) {
      setError(undefined);
      void focusFirstInvalidField();
      void formik.submitForm();
    }
  }

  function getFieldProps(name: string): TextInputProps & { name: string } {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];

    return {
      name,
      ref: (input) => {
        inputs.set(name, input);
      },
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: nextName ? () => focusField(nextName) : submit,
    };
  }

  return { formik, error, submit, getFieldProps };
}
