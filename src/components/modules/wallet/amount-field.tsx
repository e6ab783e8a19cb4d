import { useField } from 'formik';
import type { ComponentProps, ReactElement } from 'react';

import { FormField } from '@/components/common/form-field';
import { Text } from '@/components/ui/text';
import { formatAmountInput, normalizeAmountInput } from '@/i18n/format-money';
import { CURRENCY_SYMBOL, stripCurrencySymbol } from '@/utils/money';

/** A `FormField` for an amount in reais. Validate it with `createAmountSchema`. */
export function AmountField(
  props: ComponentProps<typeof FormField>,
): ReactElement {
  const [field, , helpers] = useField<string>(props.name);

  return (
    <FormField
      inputMode="decimal"
      autoComplete="off"
      placeholder={formatAmountInput(0)}
      leading={
        <Text weight="bold" color="textSecondary">
          {CURRENCY_SYMBOL}
        </Text>
      }
      onChangeText={(text) => void helpers.setValue(stripCurrencySymbol(text))}
      onBlur={() =>
        void helpers.setValue(normalizeAmountInput(field.value), false)
      }
      {...props}
    />
  );
}
