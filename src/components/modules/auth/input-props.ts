import type { TextInputProps } from 'react-native';

export const verbatimInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

export const emailInputProps = {
  ...verbatimInputProps,
  inputMode: 'email',
  autoComplete: 'email',
} satisfies TextInputProps;

export const newPasswordInputProps = {
  ...verbatimInputProps,
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies TextInputProps;

export const currentPasswordInputProps = {
  ...verbatimInputProps,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;
