import { useField, useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

interface Props extends TextFieldProps {
  name: string;
}

/** A `TextField` bound to the enclosing Formik form. */
export function FormField({
  name,
  onBlur,
  ...fieldProps
}: Props): ReactElement {
  const { submitCount } = useFormikContext();
  const [field, meta, helpers] = useField<string>(name);
  // An empty field is reported only after a submit, so moving between fields raises no error.
  const isErrorVisible =
    meta.touched && (submitCount > 0 || field.value !== '');

  return (
    <TextField
      value={field.value}
      error={isErrorVisible ? meta.error : undefined}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={(event) => {
        // Validating here would erase an error that the server reported for this value.
        void helpers.setTouched(true, false);
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
