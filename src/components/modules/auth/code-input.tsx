import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import {
  COMPACT_MAX_FONT_SCALE,
  fontFamilies,
  radii,
  spacing,
} from '@/config/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { CODE_LENGTH } from '@/schema/account';

interface Props {
  value: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
  invalid: boolean;
}

export function CodeInput({
  value,
  onChange,
  onSubmit,
  invalid,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<OtpInputRef>(null);

  // OtpInput has no `value` property.
  useEffect(() => {
    inputRef.current?.setValue(value);
  }, [value]);

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={CODE_LENGTH}
      hideStick
      focusColor={colors.primaryText}
      textProps={{ maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE }}
      textInputProps={{
        'aria-label': t('auth.fields.code'),
        // The default length limit and handler would reject a pasted "481 902".
        maxLength: undefined,
        onChangeText: (text) =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH)),
        onSubmitEditing: onSubmit,
        caretHidden: true,
        style: styles.hiddenInput,
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: invalid ? styles.invalidCell : styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => {
  const cell = {
    flex: 1,
    height: 62,
    borderWidth: 2,
    borderRadius: radii.input,
  };

  return {
    row: { gap: spacing.sm },
    cell: {
      ...cell,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    invalidCell: {
      ...cell,
      borderColor: colors.dangerSurface,
      backgroundColor: colors.dangerSurface,
    },
    focusedCell: { backgroundColor: colors.background },
    digit: { fontFamily: fontFamilies.bold, fontSize: 26, color: colors.text },
    // Screen readers skip an input whose opacity is 0.
    hiddenInput: {
      opacity: 0.02,
      color: 'transparent',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
});
