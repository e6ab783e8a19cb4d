import { useField, useFormikContext } from 'formik';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import type {
  TextInputHandle,
  TextInputProps,
} from '@/components/ui/text-input';
import { COMPACT_MAX_FONT_SCALE, fontFamilies } from '@/config/theme';
import { formatAmountInput, normalizeAmountInput } from '@/i18n/format-money';
import { getLanguage } from '@/i18n/i18n';
import { getCurrencyPrefix, stripCurrencySymbol } from '@/utils/money';

import { AutoWidthInput } from './auto-width-input';

const LARGE_FONT_SIZE = 48;
const COMPACT_FONT_SIZE = 34;
const MAX_LARGE_TEXT_LENGTH = 8;

interface Props extends TextInputProps {
  name: string;
  label: string;
  hint?: string;
}

/** The amount at the top of a payment form, bound to the enclosing Formik form. */
export function LargeAmountField({
  name,
  label,
  hint,
  ref,
  ...inputProps
}: Props): ReactElement {
  const { submitCount } = useFormikContext();
  const [{ value }, meta, helpers] = useField<string>(name);
  const inputRef = useRef<TextInputHandle>(null);
  const isErrorVisible = submitCount > 0 || (meta.touched && value !== '');
  const fontSize =
    value.length > MAX_LARGE_TEXT_LENGTH ? COMPACT_FONT_SIZE : LARGE_FONT_SIZE;

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
  }));

  function handleBlur(): void {
    void helpers.setValue(normalizeAmountInput(value), false);
    void helpers.setTouched(true, false);
  }

  return (
    <View style={styles.field}>
      <Text variant="small" color="textSecondary" align="center">
        {label}
      </Text>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.amount}
      >
        <Text
          aria-hidden
          weight="bold"
          color={value === '' ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {getCurrencyPrefix(getLanguage())}
        </Text>
        <AutoWidthInput
          ref={inputRef}
          aria-label={label}
          font={{ fontFamily: fontFamilies.bold, fontSize }}
          inputMode="decimal"
          autoComplete="off"
          placeholder={formatAmountInput(0)}
          value={value}
          onChangeText={(text) =>
            void helpers.setValue(stripCurrencySymbol(text))
          }
          onBlur={handleBlur}
          {...inputProps}
        />
      </Pressable>
      <FieldMessage
        centered
        error={isErrorVisible ? meta.error : undefined}
        hint={hint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  amount: {
    minHeight: LARGE_FONT_SIZE * 1.25,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
