import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { typography } from '@/config/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { IsInBottomSheetContext } from './sheet-context';

export type TextInputHandle = Pick<NativeTextInput, 'focus' | 'blur'>;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

/** A themed input without a label or frame. */
export function TextInput({
  ref,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  const isInBottomSheet = useContext(IsInBottomSheetContext);
  // BottomSheetTextInput raises the sheet above the keyboard, but throws on blur on the web.
  const Input =
    isInBottomSheet && Platform.OS !== 'web'
      ? BottomSheetTextInput
      : NativeTextInput;

  useImperativeHandle(
    ref,
    () => ({
      focus: () => inputRef.current?.focus(),
      blur: () => inputRef.current?.blur(),
    }),
    [],
  );

  return (
    <Input
      ref={(input: TextInputHandle | null | undefined) => {
        inputRef.current = input ?? null;
      }}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primaryText}
      selectionColor={Platform.select({ ios: colors.primaryText })}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No lineHeight: on iOS it misaligns the text of a single-line input.
  input: {
    minWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
