import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { FieldMessage } from './field-message';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

const BORDER_WIDTH = 2;

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="small" weight="bold">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primaryText,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minHeight: sizes.button - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  leading: { marginLeft: spacing.lg - BORDER_WIDTH, marginRight: -spacing.sm },
  trailing: { paddingRight: spacing.md },
}));
